import {combineReducers} from '@reduxjs/toolkit';
import {accountSlice} from './account/account.slice';
import {appSlice} from './app/app.slice';
import {calibrationSlice} from './calibration/calibration.slice';
import {feedbackSlice} from './feedback/feedback.slice';
import {podsSlice} from './pods/pods.slice';
import {podStatusSlice} from './pods/podStatus.slice';
import {profileSlice} from './profile/profile.slice';
import {recordingSlice} from './recording/recording.slice';
import {runsSlice} from './runs/runs.slice';
import {settingsSlice} from './settings/settings.slice';
import type {Persistence} from './storage/persistence';
import {syncSlice} from './sync/sync.slice';
import {workoutsSlice} from './workouts/workouts.slice';

/** A change to a persisted slice's shape needs a new version and a migration. */
export function createRootReducer(persistSlice: Persistence['persistSlice']) {
  return combineReducers({
    app: appSlice.reducer,
    calibration: calibrationSlice.reducer,
    podStatus: podStatusSlice.reducer,
    recording: recordingSlice.reducer,
    sync: syncSlice.reducer,
    account: persistSlice('account', accountSlice.reducer, {version: 1}),
    feedback: persistSlice('feedback', feedbackSlice.reducer, {version: 1}),
    pods: persistSlice('pods', podsSlice.reducer, {version: 1}),
    profile: persistSlice('profile', profileSlice.reducer, {version: 1}),
    runs: persistSlice('runs', runsSlice.reducer, {version: 1, isSharded: true}),
    settings: persistSlice('settings', settingsSlice.reducer, {version: 1}),
    workouts: persistSlice('workouts', workoutsSlice.reducer, {version: 1}),
  });
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
