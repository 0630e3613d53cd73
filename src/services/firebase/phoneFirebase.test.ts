/**
 * The `react-native` condition selects the Auth build that a phone bundles.
 *
 * @jest-environment-options {"customExportConditions": ["react-native", "browser", "require"]}
 */
import {deleteApp, getApp} from 'firebase/app';
import {createMemoryStorage} from '../../../dev/standIns/memoryStorage';

// Under that condition Firestore is an ES module, which this Jest project cannot load.
jest.doMock('firebase/firestore/lite', () => ({getFirestore: () => ({}), setLogLevel: () => {}}));
const {createPhoneFirebaseServices} = jest.requireActual('./phoneFirebase');

const CONFIG = {projectId: 'demo-instep', apiKey: 'key', appId: 'app'};
const STORED_USER = {
  uid: 'stored-user',
  emailVerified: true,
  isAnonymous: false,
  stsTokenManager: {refreshToken: 'refresh', accessToken: 'expired', expirationTime: 1},
};

// The SDK leaves its request timeout running after a failed request.
jest.useFakeTimers();
const fetchOffline = jest.spyOn(globalThis, 'fetch');

beforeEach(() => fetchOffline.mockReset().mockRejectedValue(new TypeError('Network failed')));
afterEach(() => deleteApp(getApp()));

function readSession({accountApi}) {
  return new Promise(resolve => accountApi.subscribeToSession(resolve));
}

test("restores the session from the app's storage while offline", async () => {
  const rows = new Map([['firebase:authUser:key:[DEFAULT]', JSON.stringify(STORED_USER)]]);

  const services = createPhoneFirebaseServices(CONFIG, createMemoryStorage(rows));

  expect(await readSession(services)).toBe('stored-user');
});

test('starts without settings, sends no request and reports sign-in as unavailable', async () => {
  const emptyConfig = {projectId: '', apiKey: '', appId: ''};

  const services = createPhoneFirebaseServices(emptyConfig, createMemoryStorage());

  expect(await readSession(services)).toBeNull();
  expect(services.accountApi.isAvailable).toBe(false);
  expect(fetchOffline).not.toHaveBeenCalled();
});
