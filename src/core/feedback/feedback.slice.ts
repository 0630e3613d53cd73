import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {FeedbackReport} from '../../services/firebase/feedback';
import {signedIn} from '../account/account.slice';

export interface FeedbackItem extends Omit<FeedbackReport, 'userId' | 'hasScreenshot'> {
  /** Null for a guest's item, which goes to the account that signs in next. */
  userId: string | null;
  /** A `MediaStore` URL. The image never leaves the phone. */
  screenshotLocal: string | null;
  status: 'queued' | 'sent';
  hasFailed: boolean;
}

export interface FeedbackState {
  /** Newest first. */
  items: FeedbackItem[];
}

const initialState: FeedbackState = {items: []};

export const feedbackSlice = createSlice({
  name: 'feedback',
  initialState,
  reducers: {
    feedbackQueued(state, action: PayloadAction<FeedbackItem>) {
      state.items.unshift(action.payload);
    },
    feedbackAttempted(state, {payload}: PayloadAction<{id: string; isSent: boolean}>) {
      const item = state.items.find(({id}) => id === payload.id);
      if (item?.status === 'queued') {
        item.status = payload.isSent ? 'sent' : 'queued';
        item.hasFailed = !payload.isSent;
      }
    },
    feedbackRetryRequested(state) {
      for (const item of state.items) {
        item.hasFailed = false;
      }
    },
    feedbackRemoved(state, action: PayloadAction<string[]>) {
      state.items = state.items.filter(({id}) => !action.payload.includes(id));
    },
  },
  extraReducers: builder =>
    builder.addCase(signedIn, (state, action) => {
      for (const item of state.items) {
        item.userId ??= action.payload.userId;
      }
    }),
});

export const {feedbackQueued, feedbackAttempted, feedbackRetryRequested, feedbackRemoved} =
  feedbackSlice.actions;
