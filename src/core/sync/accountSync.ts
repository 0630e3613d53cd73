import type {SavedWorkout} from '../../domain/workouts/workout';
import {ServerUnavailableError} from '../../services/firebase/sync';
import {remoteCalibrationsMerged} from '../pods/pods.slice';
import {cloudProfileReceived} from '../profile/profile.slice';
import {cloudWorkoutsReceived} from '../workouts/workouts.slice';
import {pullPages, pullRuns} from './runPull';
import type {SyncSession} from './syncSession';

/** Runs every task, unless the server is unavailable, and then rejects with the last error. */
async function runAllTasks(tasks: (() => Promise<unknown>)[]) {
  const errors: unknown[] = [];
  for (const task of tasks) {
    try {
      await task();
    } catch (error) {
      errors.push(error);
      if (error instanceof ServerUnavailableError) {
        break;
      }
    }
  }
  if (errors.length > 0) {
    throw errors.at(-1);
  }
}

async function syncProfile({userId, getState, dispatch, sendRequest}: SyncSession) {
  const {unsyncedChanges, updatedAt} = getState().profile;
  if (Object.keys(unsyncedChanges).length > 0) {
    await sendRequest(api => api.writeProfile(userId, {...unsyncedChanges, updatedAt}));
  }
  const profile = await sendRequest(api => api.readProfile(userId));
  dispatch(cloudProfileReceived({profile, sentUpdatedAt: updatedAt}));
}

/** An account has only a few pods, so all are compared and no cursor is needed. */
async function syncCalibrations({userId, getState, dispatch, sendRequest}: SyncSession) {
  const cloudCalibrations = await sendRequest(api => api.listCalibrations(userId));
  dispatch(remoteCalibrationsMerged(cloudCalibrations));
  const cloudTimes = new Map(cloudCalibrations.map(row => [row.serialNumber, row.updatedAt]));
  await runAllTasks(
    Object.values(getState().pods.calibrations)
      .filter(({serialNumber, updatedAt}) => updatedAt > (cloudTimes.get(serialNumber) ?? -1))
      .map(calibration => () => sendRequest(api => api.writeCalibration(userId, calibration))),
  );
}

async function uploadWorkout({userId, dispatch, sendRequest}: SyncSession, saved: SavedWorkout) {
  const {userId: _ownerId, deleted, isSynced, ...workout} = saved;
  if (deleted) {
    await sendRequest(api => api.deleteWorkout(userId, workout.id));
    dispatch(cloudWorkoutsReceived({userId, rows: [], deletedIds: [workout.id]}));
  } else {
    const changes = await sendRequest(api => api.writeWorkout(userId, workout));
    dispatch(cloudWorkoutsReceived({userId, ...changes}));
  }
}

function pullWorkouts(session: SyncSession) {
  const {userId, getState, dispatch} = session;
  return pullPages(
    session,
    getState().workouts.cursors[userId] ?? null,
    (api, cursor) => api.listWorkoutChanges(userId, cursor),
    ({rows, deletedIds, cursor}) =>
      dispatch(cloudWorkoutsReceived({userId, rows, deletedIds, cursor})),
  );
}

function syncWorkouts(session: SyncSession) {
  const uploads = Object.values(session.getState().workouts.entities)
    .filter(workout => workout.userId === session.userId && !workout.isSynced)
    .map(workout => () => uploadWorkout(session, workout));
  return runAllTasks([...uploads, () => pullWorkouts(session)]);
}

/** Everything in a pass except the upload of runs. A part that fails does not stop the others. */
export function syncAccount(session: SyncSession) {
  const steps = [syncProfile, pullRuns, syncCalibrations, syncWorkouts];
  return runAllTasks(steps.map(step => () => step(session)));
}
