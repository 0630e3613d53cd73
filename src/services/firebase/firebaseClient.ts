import {initializeApp} from 'firebase/app';
import {initializeAuth, type Persistence} from 'firebase/auth';
import {getFirestore, setLogLevel} from 'firebase/firestore/lite';
import {getFunctions} from 'firebase/functions';
import type {FirebaseConfig} from './firebaseConfig';

const FUNCTIONS_REGION = 'us-central1';

/** Makes no request until a user is signed in or asks for a code. */
export function createFirebaseClient(
  config: FirebaseConfig,
  persistence: Persistence,
  appName?: string,
) {
  // At its default level, Firestore logs the body of each failed request, which is personal data.
  setLogLevel('error');
  const app = initializeApp(config, appName);
  return {
    auth: initializeAuth(app, {persistence}),
    firestore: getFirestore(app),
    // Not the region alone: the SDK recognizes one by `new URL` throwing, which React Native's does
    // not, and would then send each call to a URL without a host.
    functions: getFunctions(
      app,
      `https://${FUNCTIONS_REGION}-${config.projectId}.cloudfunctions.net`,
    ),
  };
}

export type FirebaseClient = ReturnType<typeof createFirebaseClient>;
