import {randomUUID} from 'node:crypto';
import {inMemoryPersistence} from 'firebase/auth';
import {createFirebaseServices} from '../../src/services/firebase/firebaseServices';
import {getPortOffset} from '../portOffset';
import {getPorts} from '../ports';
import {createEmulatorClient} from './emulatorProject';
import {fetchLatestCode} from './inboxClient';

export {getAdminAuth, getAdminFirestore} from './adminClient';

const ports = getPorts(getPortOffset());

/** Tests share the emulators, so each uses its own account. */
export function createUniqueEmail() {
  return `runner-${randomUUID().slice(0, 8)}@example.com`;
}

/** One phone's Firebase SDK objects and services, signed out. */
export function createTestClient() {
  const appName = randomUUID();
  const client = createEmulatorClient({ports, persistence: inMemoryPersistence, appName});
  return {...client, ...createFirebaseServices(client)};
}

/** Signs in with an emailed code. Passing the same `email` again gives a second phone. */
export async function createSignedInClient(email = createUniqueEmail()) {
  const client = createTestClient();
  const target = {channel: 'email', address: email} as const;
  await client.accountApi.requestCode(target);
  const result = await client.accountApi.signInWithCode(
    target,
    await fetchLatestCode(ports, email),
  );
  if (result.status !== 'signedIn') {
    throw new Error(`Sign-in of ${email} ended with status ${result.status}`);
  }
  return {...client, email, userId: result.userId};
}
