import {useEffect, useState} from 'react';
import type {RunFigures} from '../domain/analysis/runFigures';
import type {Run} from '../domain/runs/run';
import {useCore} from './useCore';

/** Reads the figures of `runs`, which must be memoized. */
export function useRunFigures(runs: Run[]) {
  const {summaryStore, services} = useCore();
  const [figuresById, setFiguresById] = useState(new Map<string, RunFigures | null>());
  const [hasFailed, setHasFailed] = useState(false);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    summaryStore.readFigures(runs).then(
      figuresList => {
        if (isCurrent) {
          setFiguresById(new Map(runs.map(({id}, index) => [id, figuresList[index] ?? null])));
          setHasFailed(false);
        }
      },
      error => {
        services.crashReporter.recordError(error, 'run-figures');
        if (isCurrent) {
          setHasFailed(true);
        }
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [summaryStore, services, runs, retryCount]);

  // A row that only changes its sync state keeps its figures on screen while they are read again.
  const isLoaded = runs.every(({id}) => figuresById.has(id));
  return {
    status: hasFailed ? 'error' : isLoaded ? 'ready' : 'loading',
    /** Leaves out the runs whose figures are still in the cloud. */
    listFigures: (someRuns: Run[]) => someRuns.flatMap(({id}) => figuresById.get(id) ?? []),
    retry() {
      setHasFailed(false);
      setRetryCount(count => count + 1);
    },
  } as const;
}
