import type {Run} from '../runs/run';
import {BEST_EFFORTS, type BestEffort} from './bestEfforts';

export interface EffortRecord {
  effort: BestEffort;
  durationS: number;
  run: Run;
}

/**
 * `current`: still the runner's fastest. `former`: the fastest when it was run, and beaten since.
 */
export type RecordStatus = 'current' | 'former' | 'none';

/** The fastest time for each distance that any run reached. The earlier run keeps a tied record. */
export function listRecords(runsNewestFirst: Run[]): EffortRecord[] {
  const records: EffortRecord[] = [];
  for (const run of runsNewestFirst) {
    for (let index = 0; index < run.bestEffortsS.length; index++) {
      const durationS = run.bestEffortsS[index];
      const effort = BEST_EFFORTS[index];
      if (effort && durationS && durationS <= (records[index]?.durationS ?? Infinity)) {
        records[index] = {effort, durationS, run};
      }
    }
  }
  return records;
}

/** The efforts of `run`, each with the runner's present record for its distance. */
export function listRunEfforts(run: Run, runsNewestFirst: Run[]) {
  const records = listRecords(runsNewestFirst);
  const recordsThen = listRecords(
    runsNewestFirst.filter(other => other.startedAt <= run.startedAt),
  );

  function getStatus(index: number): RecordStatus {
    if (records[index]?.run.id === run.id) {
      return 'current';
    }
    return recordsThen[index]?.run.id === run.id ? 'former' : 'none';
  }

  return BEST_EFFORTS.flatMap((effort, index) => {
    const durationS = run.bestEffortsS[index];
    if (durationS === undefined) {
      return [];
    }
    const recordS = records[index]?.durationS ?? durationS;
    return {effort, durationS, recordS, status: getStatus(index)};
  });
}
