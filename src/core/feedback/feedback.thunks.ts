import type {FeedbackCategory} from '../../domain/feedback/feedback';
import type {Pod} from '../../domain/pods/pod';
import {selectUserId} from '../account/account.slice';
import type {AppThunk} from '../core';
import {selectPairedPods} from '../pods/pods.slice';
import {feedbackQueued, feedbackRemoved, type FeedbackItem} from './feedback.slice';

/** The rules refuse longer values, and a pod or phone can report any text. */
const MAX_VERSION_LENGTH = 80;

export interface FeedbackDraft {
  category: FeedbackCategory;
  text: string;
  /** The picker's temporary file. */
  screenshotUri: string | null;
  runId: string | null;
}

function truncateVersion(text: string) {
  return text.slice(0, MAX_VERSION_LENGTH);
}

function formatFirmwareVersions(pods: Pod[]) {
  return pods.map(pod => truncateVersion(`${pod.side} ${pod.firmware ?? 'unknown'}`)).join(', ');
}

/** Rejects, and queues nothing, if the screenshot cannot be stored. */
export function submitFeedback(draft: FeedbackDraft): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services, saveState}) => {
    const {device, media} = services;
    const userId = selectUserId(getState());
    const screenshot = draft.screenshotUri ? await media.store.put(draft.screenshotUri) : null;
    dispatch(
      feedbackQueued({
        id: services.createUuid(),
        userId,
        category: draft.category,
        text: draft.text.trim(),
        runId: draft.runId,
        screenshotLocal: screenshot?.url ?? null,
        status: 'queued',
        hasFailed: false,
        createdAt: services.clock.getWallTimeMs(),
        platform: device.platform,
        osVersion: truncateVersion(device.osVersion),
        deviceModel: truncateVersion(device.model),
        appVersion: device.appVersion,
        buildNumber: device.buildNumber,
        firmwareVersions: formatFirmwareVersions(selectPairedPods(getState())),
      }),
    );
    // The item is queued either way: the store shows a failed write and retries it.
    await saveState().catch(() => undefined);
  };
}

/** Rejects, and keeps the items, if a screenshot cannot be removed. */
export function removeFeedback(items: FeedbackItem[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services}) => {
    for (const {screenshotLocal} of items) {
      if (screenshotLocal !== null) {
        await services.media.store.remove(screenshotLocal);
      }
    }
    dispatch(feedbackRemoved(items.map(({id}) => id)));
  };
}

export function removeAccountFeedback(options: {
  userId: string;
  keepQueued: boolean;
}): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const items = getState().feedback.items.filter(
      ({userId, status}) => userId === options.userId && (status === 'sent' || !options.keepQueued),
    );
    return dispatch(removeFeedback(items));
  };
}
