import {getApps, initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {getPortOffset} from '../portOffset';
import {getPorts, LOOPBACK_HOST} from '../ports';
import {EMULATOR_PROJECT_ID} from './emulatorProject';
import {getOfflineEnvironment} from './startEmulators';

function getAdminApp() {
  const ports = getPorts(getPortOffset());
  // The Admin SDK takes its emulator addresses only from the environment.
  Object.assign(process.env, getOfflineEnvironment(ports), {
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
  });
  return getApps()[0] ?? initializeApp({projectId: EMULATOR_PROJECT_ID});
}

/** Reads and writes the emulator's documents regardless of the rules. */
export function getAdminFirestore() {
  return getFirestore(getAdminApp());
}

export function getAdminAuth() {
  return getAuth(getAdminApp());
}
