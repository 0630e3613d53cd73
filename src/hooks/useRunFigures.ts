import {useEffect, useEffectEvent, useState} from 'react';
import type {RunFigures} from '../domain/analysis/runFigures';
import type {Run} from '../domain/runs/run';
import {useCore} from './useCore';

export function useRunFigures(runs: Run[]) {
  const {summaryStore, services} = useCore();
  const [figuresById, setFiguresById] = useState(new Map<string, RunFigures | null>());
  const [hasFailed, setHasFailed] = useState(false);
  const [retryCount, setRetryCount] = useState(0);

  const readFigures = useEffectEvent(async () => {
    const figuresList = await summaryStore.readFigures(runs);
    return new Map(runs.map(({id}, index) => [id, figuresList[index] ?? null]));
  });
  // A sync or an edit replaces `runs` many times without changing any figures.
  const cacheKey = runs.map(run => `${run.id}:${run.distanceScale}:${run.isDownloaded}`).join();

  useEffect(() => {
    let isCurrent = true;
    readFigures().then(
      figures => {
        if (isCurrent) {
          setFiguresById(figures);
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
  }, [services, cacheKey, retryCount]);

  // A run that finishes its download keeps the others' figures on screen while they are read again.
  const isLoaded = runs.every(({id}) => figuresById.has(id));
  return {
    status: hasFailed ? 'error' : isLoaded ? 'ready' : 'loading',
    /** Leaves out the runs whose figures are still in the cloud. */
    listFigures: (someRuns: Run[]) => someRuns.flatMap(({id}) => figuresById.get(id) ?? []),
    retryLoad() {
      setHasFailed(false);
      setRetryCount(count => count + 1);
    },
  } as const;
}
