import {Bytes, serverTimestamp, Timestamp} from 'firebase/firestore';
import {runCodec, workoutCodec} from '../../src/services/firebase/syncDocuments';
import {buildRun} from '../testing/builders';
import {buildIntervalWorkout} from '../testing/syncTestPhone';

export const OWNER_ID = 'owner';
const USER_PATH = `users/${OWNER_ID}`;

const syncFields = {updatedAt: 100, deleted: false, syncedAt: serverTimestamp()};

/** A valid document of each collection, all belonging to `OWNER_ID`. */
export const DOCUMENTS = {
  user: {
    path: USER_PATH,
    data: {authId: OWNER_ID, role: 'runner', plan: 'free', displayName: '', updatedAt: 100},
  },
  run: {path: `${USER_PATH}/runs/run-1`, data: {...runCodec.encodeRow(buildRun()), ...syncFields}},
  chunk: {
    path: `${USER_PATH}/runs/run-1/chunks/0`,
    data: {index: 0, bytes: Bytes.fromUint8Array(new Uint8Array(100))},
  },
  summary: {path: `${USER_PATH}/runs/run-1/summaries/current`, data: {text: '{}'}},
  tombstone: {path: `${USER_PATH}/tombstones/run-1`, data: {syncedAt: serverTimestamp()}},
  workout: {
    path: `${USER_PATH}/workouts/workout-1`,
    data: {...workoutCodec.encodeRow({...buildIntervalWorkout(), updatedAt: 100}), ...syncFields},
  },
  pod: {
    path: `${USER_PATH}/pods/serial-A1`,
    data: {serialNumber: 'A1', calibrationFactor: 1.02, calibratedAt: 50, updatedAt: 100},
  },
  feedback: {
    path: 'feedback/feedback-1',
    data: {
      userId: OWNER_ID,
      category: 'bug',
      text: 'The pace tile froze.',
      runId: null,
      hasScreenshot: false,
      platform: 'ios',
      osVersion: '26.1',
      deviceModel: 'iPhone 15',
      appVersion: '1.0.0',
      buildNumber: '1',
      firmwareVersions: '2.4.1',
      createdAt: Timestamp.fromMillis(100),
      receivedAt: serverTimestamp(),
    },
  },
  signInCode: {path: `signInCodes/${OWNER_ID}`, data: {attemptCount: 0}},
  rateLimit: {path: `rateLimits/${OWNER_ID}`, data: {requestCount: 0}},
  unknown: {path: `${USER_PATH}/unknown/document-1`, data: {text: ''}},
};
