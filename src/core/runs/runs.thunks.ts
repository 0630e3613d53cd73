import type {AppThunk} from '../core';
import {saveAndCleanUpRuns} from './runs.cleanup';
import {runEdited, type RunChanges} from './runs.slice';

/** Rejects if the change could not be stored yet; the write is then retried. */
export function editRun(id: string, changes: RunChanges): AppThunk<Promise<void>> {
  return (dispatch, _getState, core) => {
    dispatch(runEdited({id, changes, wallTimeMs: core.services.clock.getWallTimeMs()}));
    return saveAndCleanUpRuns(core);
  };
}

export function deleteRun(id: string): AppThunk<Promise<void>> {
  return editRun(id, {deleted: true});
}
