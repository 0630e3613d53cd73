import {createSelector} from '@reduxjs/toolkit';
import type {Run} from '../../domain/runs/run';
import {selectVisibleRuns} from './runs.selectors';

export interface HistoryMonth {
  /** Months since January of year 0, in the time zone of each run's start. */
  monthIndex: number;
  distanceM: number;
  /** Newest first. */
  runs: Run[];
}

export function getMonthIndex({startedAt, utcOffsetMin}: Pick<Run, 'startedAt' | 'utcOffsetMin'>) {
  const localStart = new Date(startedAt + utcOffsetMin * 60_000);
  return localStart.getUTCFullYear() * 12 + localStart.getUTCMonth();
}

/** Returns the newest month first. `runs` is sorted newest first. */
export function groupRunsByMonth(runs: Run[]): HistoryMonth[] {
  // After a change of time zone, one month's runs are not always adjacent in `runs`.
  const months = new Map<number, HistoryMonth>();
  for (const run of runs) {
    const monthIndex = getMonthIndex(run);
    const month = months.get(monthIndex) ?? {monthIndex, distanceM: 0, runs: []};
    month.distanceM += run.distanceM;
    month.runs.push(run);
    months.set(monthIndex, month);
  }
  return [...months.values()].sort((first, second) => second.monthIndex - first.monthIndex);
}

export const selectHistoryMonths = createSelector([selectVisibleRuns], groupRunsByMonth);
