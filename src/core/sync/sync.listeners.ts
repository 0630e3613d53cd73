import {isAnyOf} from '@reduxjs/toolkit';
import type {CoreContext} from '../core';
import {profileEdited} from '../profile/profile.slice';
import {selectHasActiveRun} from '../recording/recording.slice';
import {guestRunsAdopted, runEdited, runsAdded} from '../runs/runs.slice';
import {guestWorkoutsAdopted, workoutDeleted, workoutSaved} from '../workouts/workouts.slice';
import {selectOnlineUserId} from './sync.selectors';

interface SyncTriggers {
  /** The account, the network, or whether a run is being recorded has changed. */
  onAvailabilityChange(): void;
  onForeground(): void;
  onLocalChange(editedRunId?: string): void;
}

export function startSyncListeners(context: CoreContext, triggers: SyncTriggers) {
  const {watchState, startListening} = context;
  watchState(selectOnlineUserId, triggers.onAvailabilityChange);
  watchState(selectHasActiveRun, triggers.onAvailabilityChange);
  watchState(
    state => state.app.isForeground,
    isForeground => isForeground && triggers.onForeground(),
  );
  watchState(
    state => state.pods.calibrations,
    () => triggers.onLocalChange(),
  );
  startListening({
    actionCreator: runEdited,
    effect: action => triggers.onLocalChange(action.payload.id),
  });
  startListening({
    matcher: isAnyOf(
      runsAdded,
      guestRunsAdopted,
      profileEdited,
      workoutSaved,
      workoutDeleted,
      guestWorkoutsAdopted,
    ),
    effect: () => triggers.onLocalChange(),
  });
}
