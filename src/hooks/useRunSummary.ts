import {useEffect, useEffectEvent, useState} from 'react';
import type {Run} from '../domain/runs/run';
import type {RunSummary} from '../domain/summary/summary';
import {useAppSelector, useCore} from './useCore';

type SummaryState =
  | {status: 'ready'; summary: RunSummary}
  | {status: 'loading' | 'error' | 'notDownloaded'; summary?: undefined};

export type RunSummaryResult = SummaryState & {retryLoad(): void};

const LOADING: SummaryState = {status: 'loading'};

/**
 * Reads a run's summary, downloading the run first if necessary. `notDownloaded` means that the
 * download is waiting for a network connection.
 */
export function useRunSummary(run: Run | undefined): RunSummaryResult {
  const {summaryStore, syncEngine, services} = useCore();
  const isAwaitingNetwork = useAppSelector(state => !run?.isDownloaded && !state.app.isOnline);
  const [result, setResult] = useState<{runId: string; state: SummaryState} | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);

  const loadState = useEffectEvent(async (): Promise<SummaryState> => {
    if (!run) {
      return LOADING;
    }
    try {
      return {status: 'ready', summary: await summaryStore.readSummary(run)};
    } catch (error) {
      if (run.isDownloaded) {
        services.crashReporter.recordError(error, 'summary-read');
        return {status: 'error'};
      }
      if (isAwaitingNetwork) {
        return {status: 'notDownloaded'};
      }
      setResult(null);
      // A finished download changes `isDownloaded`, which reads the summary again.
      return syncEngine.downloadRun(run.id).then(
        () => LOADING,
        () => ({status: 'error'}),
      );
    }
  });

  const runId = run?.id;
  useEffect(() => {
    let isCurrent = true;
    void loadState().then(state => {
      if (isCurrent && runId !== undefined) {
        setResult({runId, state});
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [runId, run?.distanceScale, run?.isDownloaded, isAwaitingNetwork, attemptCount]);

  function retryLoad() {
    setResult(null);
    setAttemptCount(count => count + 1);
  }

  return {...(result && result.runId === runId ? result.state : LOADING), retryLoad};
}
