import {MIN_MOVING_SPEED_MPS} from '../../domain/gait/gaitFields';
import type {PodReading, PodReadingEvent} from '../../domain/pods/pod';
import {createEmitter, type Unsubscribe} from '../../utils/emitter';
import type {CoreContext} from '../core';
import {openPodSession, type PodSession} from './podSession';
import {
  connectionChanged,
  movementChanged,
  selectPodStatus,
  type PodStatus,
} from './podStatus.slice';

const RETRY_INTERVAL_MS = 3000;
const PAIRING_TIMEOUT_MS = 10_000;
/** A session shorter than this, and without a reading, counts as an immediate failure. */
const MIN_SESSION_DURATION_MS = 1000;
const MAX_IMMEDIATE_RETRY_COUNT = 2;

/**
 * Keeps one pod connected while enabled, with one session at a time.
 *
 * The retry interval is the attempt's own native timeout, so it needs no JS timer; in the
 * background the attempt has no timeout and stays pending. Only a series of immediate failures
 * leaves no attempt to wait on. The next one then starts 3 s later, from a JS timer or from
 * `retryIfDue`, whichever comes first.
 */
export function createPodConnection(
  context: CoreContext,
  podId: string,
  emitReading: (event: PodReadingEvent) => void,
) {
  const {services, dispatch, getState} = context;
  const {clock} = services;
  const sessionEnds = createEmitter();
  let session: PodSession | null = null;
  let delayedRetry: {dueAtMs: number; cancelTimer: Unsubscribe} | null = null;
  let immediateFailureCount = 0;
  let isEnabled = false;

  const getStatus = () => selectPodStatus(getState(), podId);

  function setConnection(connection: PodStatus['connection']) {
    if (getStatus().connection !== connection) {
      dispatch(connectionChanged({podId, connection}));
    }
  }

  function handleReading(reading: PodReading, isFirstOfConnection: boolean) {
    emitReading({podId, reading, isFirstOfConnection});
    const isMoving = (reading.speedMps ?? 0) >= MIN_MOVING_SPEED_MPS;
    if (getStatus().isMoving !== isMoving) {
      dispatch(movementChanged({podId, isMoving}));
    }
  }

  function openSession(timeoutMs: number | null) {
    const startedAtMs = clock.getMonotonicTimeMs();
    let hasReading = false;
    session = openPodSession(context, {
      podId,
      timeoutMs,
      onConnect: () => setConnection('connected'),
      onReading(reading, isFirstOfConnection) {
        hasReading = true;
        handleReading(reading, isFirstOfConnection);
      },
      onClose() {
        const isShort = clock.getMonotonicTimeMs() - startedAtMs < MIN_SESSION_DURATION_MS;
        immediateFailureCount = isShort && !hasReading ? immediateFailureCount + 1 : 0;
        session = null;
        scheduleRetry();
        sessionEnds.emit();
      },
    });
    const {result} = session;
    setConnection('connecting');
    return result;
  }

  function cancelDelayedRetry() {
    delayedRetry?.cancelTimer();
    delayedRetry = null;
  }

  function startAttempt() {
    cancelDelayedRetry();
    if (isEnabled && !session) {
      void openSession(getState().app.isForeground ? RETRY_INTERVAL_MS : null);
    }
  }

  function scheduleRetry() {
    if (isEnabled && immediateFailureCount > MAX_IMMEDIATE_RETRY_COUNT) {
      delayedRetry = {
        dueAtMs: clock.getMonotonicTimeMs() + RETRY_INTERVAL_MS,
        cancelTimer: clock.startTimer(startAttempt, RETRY_INTERVAL_MS),
      };
    } else {
      startAttempt();
    }
    setConnection(isEnabled ? 'connecting' : 'disconnected');
  }

  function waitForSessionEnd() {
    return new Promise<void>(resolve => {
      const unsubscribe = sessionEnds.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  return {
    /** One attempt, for a pod that is not paired. The connection stays until `setEnabled(false)`. */
    async connectOnce() {
      if (session) {
        await waitForSessionEnd();
      }
      return openSession(PAIRING_TIMEOUT_MS);
    },
    setEnabled(value: boolean) {
      if (value && isEnabled) {
        return;
      }
      isEnabled = value;
      immediateFailureCount = 0;
      if (isEnabled) {
        startAttempt();
      } else {
        cancelDelayedRetry();
        session?.closeSession();
        setConnection('disconnected');
      }
    },
    /** Lets any native event stand in for the retry timer, which may be stopped. */
    retryIfDue() {
      if (delayedRetry && clock.getMonotonicTimeMs() >= delayedRetry.dueAtMs) {
        startAttempt();
      }
    },
    /** Android serves a pending attempt slowly, so the foreground replaces it with a timed one. */
    replacePendingAttempt() {
      if (session?.timeoutMs === null && getStatus().connection === 'connecting') {
        session.closeSession();
      }
    },
    writeRunnerProfile: () => void session?.writeRunnerProfile(),
  };
}

export type PodConnection = ReturnType<typeof createPodConnection>;
