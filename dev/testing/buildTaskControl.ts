import type {TaskControl} from '../../src/core/share/fileTask';

/** For a task that is never cancelled and whose progress is ignored. */
export function buildTaskControl(): TaskControl {
  return {signal: new AbortController().signal, onProgress: () => {}};
}
