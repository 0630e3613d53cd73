import {createSelector} from '@reduxjs/toolkit';
import {selectUserId} from '../account/account.slice';
import type {RootState} from '../rootReducer';
import type {FeedbackItem} from './feedback.slice';

function createItemSelector(status: FeedbackItem['status']) {
  return createSelector(
    [(state: RootState) => state.feedback.items, selectUserId],
    (items, userId) => items.filter(item => item.userId === userId && item.status === status),
  );
}

export const selectQueuedFeedback = createItemSelector('queued');
export const selectSentFeedback = createItemSelector('sent');
