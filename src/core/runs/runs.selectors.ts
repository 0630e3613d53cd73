import {createSelector} from '@reduxjs/toolkit';
import type {Run} from '../../domain/runs/run';
import {selectUserId} from '../account/account.slice';
import type {RootState} from '../rootReducer';
import {runsAdapter} from './runs.slice';

const {selectAll} = runsAdapter.getSelectors((state: RootState) => state.runs);

/** Includes deleted runs and other accounts' runs. Newest first. */
export const selectStoredRuns = selectAll;

function isVisibleRun(run: Run, userId: string | null) {
  return !run.deleted && (run.userId === null || run.userId === userId);
}

/** Guest runs and the signed-in account's runs, newest first. */
export const selectVisibleRuns = createSelector([selectAll, selectUserId], (runs, userId) =>
  runs.filter(run => isVisibleRun(run, userId)),
);

export function selectVisibleRun(state: RootState, runId: string): Run | undefined {
  const run = state.runs.entities[runId];
  return run && isVisibleRun(run, selectUserId(state)) ? run : undefined;
}

export const selectGuestRunCount = createSelector(
  [selectAll],
  runs => runs.filter(run => run.userId === null).length,
);
