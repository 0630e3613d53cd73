import {getReactNativePersistence} from 'firebase/auth';
import type {KeyValueStorage} from '../storage/storage';
import {createFirebaseClient} from './firebaseClient';
import type {FirebaseConfig} from './firebaseConfig';
import {createFirebaseServices, type FirebaseServices} from './firebaseServices';

/** The SDK refuses empty settings. Nobody can sign in with these, so they are never sent. */
const UNCONFIGURED_PROJECT: FirebaseConfig = {projectId: 'none', apiKey: 'none', appId: 'none'};

/** Keeps the sign-in in the app's own storage. */
export function createAuthPersistence(storage: KeyValueStorage) {
  return getReactNativePersistence({
    getItem: async key => (await storage.getMany([key]))[key] ?? null,
    setItem: (key, value) => storage.setMany({[key]: value}),
    removeItem: key => storage.removeMany([key]),
  });
}

export function createPhoneFirebaseServices(
  config: FirebaseConfig,
  storage: KeyValueStorage,
): FirebaseServices {
  const isAvailable = Object.values(config).every(setting => setting !== '');
  const services = createFirebaseServices(
    createFirebaseClient(
      isAvailable ? config : UNCONFIGURED_PROJECT,
      createAuthPersistence(storage),
    ),
  );
  return {...services, accountApi: {...services.accountApi, isAvailable}};
}
