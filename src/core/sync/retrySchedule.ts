import type {Clock} from '../../services/clock/clock';
import type {Unsubscribe} from '../../utils/emitter';

const RETRY_DELAYS_MS = [5_000, 30_000, 300_000];

interface Retry {
  failureCount: number;
  isWaiting: boolean;
}

/** Tracks the backoff of each key, such as a run ID, and calls `onRetryDue` when a delay ends. */
export function createRetrySchedule(clock: Clock, onRetryDue: () => void) {
  const retries = new Map<string, Retry>();
  const timers = new Set<Unsubscribe>();

  function scheduleRetries(keys: string[], failureCount: number, delayMs: number) {
    // The keys share one entry and one timer, so that they are retried in the same pass.
    const retry = {failureCount, isWaiting: true};
    keys.forEach(key => retries.set(key, retry));
    const cancelTimer = clock.startTimer(() => {
      timers.delete(cancelTimer);
      retry.isWaiting = false;
      if (keys.some(key => retries.get(key) === retry)) {
        onRetryDue();
      }
    }, delayMs);
    timers.add(cancelTimer);
  }

  function isWaiting(key: string) {
    return retries.get(key)?.isWaiting ?? false;
  }

  /**
   * Returns the keys that have no retry left. An early attempt, as from Sync now, does not use one.
   */
  function recordFailures(keys: string[]): string[] {
    const dueKeys = keys.filter(key => !isWaiting(key));
    const failureCounts = dueKeys.map(key => retries.get(key)?.failureCount ?? 0);
    RETRY_DELAYS_MS.forEach((delayMs, failureCount) => {
      const retriedKeys = dueKeys.filter((_, index) => failureCounts[index] === failureCount);
      if (retriedKeys.length > 0) {
        scheduleRetries(retriedKeys, failureCount + 1, delayMs);
      }
    });
    return dueKeys.filter((_, index) => failureCounts[index] === RETRY_DELAYS_MS.length);
  }

  function resetRetry(key: string) {
    retries.delete(key);
  }

  function resetAllRetries() {
    timers.forEach(cancelTimer => cancelTimer());
    timers.clear();
    retries.clear();
  }

  return {isWaiting, recordFailures, resetRetry, resetAllRetries};
}

export type RetrySchedule = ReturnType<typeof createRetrySchedule>;
