import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {SignInTarget} from '../../domain/account/signInInput';

/**
 * `revoked`: the server ended the sign-in, and the user is asked to renew it. `signingOut`,
 * `deleting` (cloud data) and `deleted` (local data remains) are stored, so that the next launch
 * completes an interrupted operation.
 */
export type AccountStatus =
  'guest' | 'signedIn' | 'revoked' | 'signingOut' | 'deleting' | 'deleted';

export interface AccountState {
  /** The account whose data is shown. Null for a guest. */
  userId: string | null;
  target: SignInTarget | null;
  status: AccountStatus;
  /** The session ended before a confirmed deletion was complete, so the account still exists. */
  isDeletionAborted: boolean;
}

const initialState: AccountState = {
  userId: null,
  target: null,
  status: 'guest',
  isDeletionAborted: false,
};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    signedIn: (_, action: PayloadAction<{userId: string; target: SignInTarget}>): AccountState => ({
      ...initialState,
      ...action.payload,
      status: 'signedIn',
    }),
    accountStatusChanged(state, action: PayloadAction<Exclude<AccountStatus, 'guest'>>) {
      state.status = action.payload;
    },
    deletionAborted(state) {
      state.status = 'revoked';
      state.isDeletionAborted = true;
    },
    signedOut: () => initialState,
  },
  selectors: {
    selectUserId: state => state.userId,
    /** Null whenever no cloud call may be made. */
    selectSyncUserId: state => (state.status === 'signedIn' ? state.userId : null),
    /** The owner of new data. Null once the account is being removed, which would remove it too. */
    selectOwnerId: ({status, userId}) =>
      status === 'signedIn' || status === 'revoked' ? userId : null,
    selectAccountStatus: state => state.status,
    selectIsDeleting: ({status}) => status === 'deleting' || status === 'deleted',
    selectHasPendingOperation: ({status}) => ['signingOut', 'deleting', 'deleted'].includes(status),
  },
});

export const {signedIn, accountStatusChanged, deletionAborted, signedOut} = accountSlice.actions;
export const {
  selectUserId,
  selectSyncUserId,
  selectOwnerId,
  selectAccountStatus,
  selectIsDeleting,
  selectHasPendingOperation,
} = accountSlice.selectors;
