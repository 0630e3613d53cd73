import {initializeApp} from 'firebase/app';
import {initializeAuth, type Persistence} from 'firebase/auth';
import {getFirestore, setLogLevel} from 'firebase/firestore/lite';
import {getFunctions} from 'firebase/functions';
import type {FirebaseConfig} from './firebaseConfig';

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
    functions: getFunctions(app),
  };
}

export type FirebaseClient = ReturnType<typeof createFirebaseClient>;
