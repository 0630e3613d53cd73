import {useCallback, useEffect, useRef, useState} from 'react';
import type {TaskControl} from '../core/share/fileTask';
import {useCore} from './useCore';

export type TaskState =
  {status: 'idle'} | {status: 'running'; percent: number} | {status: 'failed'; error: unknown};

const IDLE: TaskState = {status: 'idle'};

/**
 * Runs one long task at a time, and cancels it when the component unmounts. A failure becomes the
 * state, and is reported under `errorContext`.
 */
export function useCancellableTask(errorContext: string) {
  const {crashReporter} = useCore().services;
  const [state, setState] = useState<TaskState>(IDLE);
  const activeController = useRef<AbortController | null>(null);

  /** Also clears a failure. */
  const cancelTask = useCallback(() => {
    activeController.current?.abort();
    activeController.current = null;
    setState(IDLE);
  }, []);

  useEffect(() => cancelTask, [cancelTask]);

  /** Does nothing while a task is running, so a double tap is harmless. */
  async function startTask(task: (control: TaskControl) => Promise<void>) {
    if (activeController.current) {
      return;
    }
    const controller = new AbortController();
    const {signal} = controller;
    let shownPercent = -1;
    let finalState = IDLE;

    function onProgress(fraction: number) {
      const percent = Math.floor(fraction * 100);
      if (!signal.aborted && percent !== shownPercent) {
        shownPercent = percent;
        setState({status: 'running', percent});
      }
    }

    activeController.current = controller;
    onProgress(0);
    try {
      await task({signal, onProgress});
    } catch (error) {
      finalState = {status: 'failed', error};
      if (!signal.aborted) {
        crashReporter.recordError(error, errorContext);
      }
    }
    if (!signal.aborted) {
      activeController.current = null;
      setState(finalState);
    }
  }

  return {state, startTask, cancelTask};
}
