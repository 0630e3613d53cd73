import type {Clock} from '../../services/clock/clock';
import type {Unsubscribe} from '../../utils/emitter';
import {createTaskQueue} from '../../utils/taskQueue';

const RETRY_DELAY_MS = 5000;

interface StateWriterOptions {
  clock: Clock;
  writeValues(values: Record<string, string>): Promise<void>;
  onSuccess(): void;
  onFailure(error: unknown): void;
}

/** Keeps the newest unsaved value of each key until a write of it succeeds. */
export function createStateWriter({clock, writeValues, onSuccess, onFailure}: StateWriterOptions) {
  const unsavedValues = new Map<string, string>();
  const enqueueTask = createTaskQueue();
  let cancelRetry: Unsubscribe | undefined;

  async function writeUnsavedValues() {
    cancelRetry?.();
    try {
      const entries = [...unsavedValues];
      if (entries.length > 0) {
        await writeValues(Object.fromEntries(entries));
      }
      for (const [key, value] of entries) {
        if (unsavedValues.get(key) === value) {
          unsavedValues.delete(key);
        }
      }
      onSuccess();
    } catch (error) {
      onFailure(error);
      cancelRetry = clock.startTimer(flushInBackground, RETRY_DELAY_MS);
      throw error;
    }
  }

  /** Resolves once every value set so far is stored, and rejects if a write fails. */
  function flushValues() {
    return enqueueTask(writeUnsavedValues);
  }

  function flushInBackground() {
    // `onFailure` has reported the error and a retry is scheduled.
    flushValues().catch(() => undefined);
  }

  function setValues(values: Record<string, string>) {
    Object.entries(values).forEach(([key, value]) => unsavedValues.set(key, value));
    flushInBackground();
  }

  return {setValues, flushValues};
}
