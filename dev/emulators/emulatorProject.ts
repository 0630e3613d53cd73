import {connectAuthEmulator, type Persistence} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore/lite';
import {connectFunctionsEmulator} from 'firebase/functions';
import {createFirebaseClient} from '../../src/services/firebase/firebaseClient';
import {LOOPBACK_HOST, type Ports} from '../ports';

/** The `demo-` prefix keeps the CLI and the SDKs away from any real project. */
export const EMULATOR_PROJECT_ID = 'demo-instep';

const EMULATOR_CONFIG = {projectId: EMULATOR_PROJECT_ID, apiKey: 'demo-key', appId: 'demo-app'};

interface EmulatorClientOptions {
  ports: Ports;
  persistence: Persistence;
  host?: string;
  /** Needed where one process holds several clients. */
  appName?: string;
}

/** The app's own Firebase client, connected to the emulators. */
export function createEmulatorClient(options: EmulatorClientOptions) {
  const {ports, persistence, host = LOOPBACK_HOST, appName} = options;
  const client = createFirebaseClient(EMULATOR_CONFIG, persistence, appName);
  connectAuthEmulator(client.auth, `http://${host}:${ports.auth}`, {disableWarnings: true});
  connectFirestoreEmulator(client.firestore, host, ports.firestore);
  connectFunctionsEmulator(client.functions, host, ports.functions);
  return client;
}
