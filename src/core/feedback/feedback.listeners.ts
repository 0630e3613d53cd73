import type {Core} from '../core';
import {createRetrySchedule} from '../sync/retrySchedule';
import {selectOnlineUserId} from '../sync/sync.selectors';
import {createSyncSession, type SyncSession} from '../sync/syncSession';
import {selectQueuedFeedback, selectSentFeedback} from './feedback.selectors';
import {
  feedbackAttempted,
  feedbackQueued,
  feedbackRetryRequested,
  type FeedbackItem,
} from './feedback.slice';
import {removeFeedback} from './feedback.thunks';

const MAX_SENT_ITEM_COUNT = 5;

/** Sends the signed-in account's queued feedback, with the timeout and backoff that runs have. */
export function startFeedbackListeners(core: Core) {
  const {services, dispatch, getState, watchState, startListening} = core;
  const retries = createRetrySchedule(services.clock, sendDueItems);
  /** Items that are in flight, or have used all their retries. */
  const heldIds = new Set<string>();
  let session: SyncSession | null = null;

  async function sendItem(current: SyncSession, item: FeedbackItem) {
    const {screenshotLocal, status, hasFailed, ...fields} = item;
    const report = {...fields, userId: current.userId, hasScreenshot: screenshotLocal !== null};
    heldIds.add(item.id);
    try {
      await current.sendRequest(() => services.feedbackApi.sendFeedback(report));
      dispatch(feedbackAttempted({id: item.id, isSent: true}));
      await dispatch(removeFeedback(selectSentFeedback(getState()).slice(MAX_SENT_ITEM_COUNT)));
    } catch (error) {
      if (current.isCancelled()) {
        return;
      }
      current.reportError(error, 'feedback');
      dispatch(feedbackAttempted({id: item.id, isSent: false}));
      const hasRetryLeft = retries.recordFailures([item.id]).length === 0;
      if (hasRetryLeft) {
        heldIds.delete(item.id);
      }
    }
  }

  function sendDueItems() {
    for (const item of selectQueuedFeedback(getState())) {
      if (session && !heldIds.has(item.id) && !retries.isWaiting(item.id)) {
        void sendItem(session, item);
      }
    }
  }

  /** An abandoned request may still arrive; the server stores each ID only once. */
  function restartSending() {
    const userId = selectOnlineUserId(getState());
    session?.cancelSession();
    session = userId === null ? null : createSyncSession(core, userId);
    heldIds.clear();
    retries.resetAllRetries();
    sendDueItems();
  }

  watchState(selectOnlineUserId, restartSending);
  watchState(
    state => state.app.isForeground,
    isForeground => isForeground && restartSending(),
  );
  startListening({actionCreator: feedbackQueued, effect: sendDueItems});
  startListening({actionCreator: feedbackRetryRequested, effect: restartSending});
  restartSending();
}
