import {createSlice} from '@reduxjs/toolkit';

export interface AccountState {
  /** Null for a guest. */
  userId: string | null;
}

const initialState: AccountState = {userId: null};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {},
  selectors: {selectUserId: state => state.userId},
});

export const {selectUserId} = accountSlice.selectors;
