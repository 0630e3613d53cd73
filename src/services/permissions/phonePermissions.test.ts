import {createPhonePermissions} from './phonePermissions';

const IOS = {OS: 'ios', Version: '18.0'};
const ANDROID_16 = {OS: 'android', Version: 36};

/** A permission is `denied`, the library's word for requestable, until a prompt is answered. */
function createPhone(platform, {answer = 'granted', accuracy = 'full', stored = {}} = {}) {
  const promptedNames = [];
  const readStatuses = names =>
    Object.fromEntries(names.map(name => [name, stored[name] ?? 'denied']));
  const library = {
    checkMultiple: async names => readStatuses(names),
    async requestMultiple(names) {
      promptedNames.push(...names.map(name => name.split('.').at(-1)));
      names.forEach(name => (stored[name] = answer));
      return readStatuses(names);
    },
    checkNotifications: async () => ({status: 'denied'}),
    requestNotifications: async () => ({status: answer}),
    requestLocationAccuracy: async () => accuracy,
  };
  return {library, promptedNames, permissions: createPhonePermissions(library, {}, platform)};
}

test.each([
  ['bluetooth', 30, ['ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION']],
  ['bluetooth', 31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
  ['photos', 28, ['WRITE_EXTERNAL_STORAGE']],
  ['photos', 29, []],
])('%s on API level %i prompts for %j', async (name, apiLevel, expectedNames) => {
  const {permissions, promptedNames} = createPhone({OS: 'android', Version: apiLevel});

  expect(await permissions.requestPermission(name)).toBe('granted');
  expect(promptedNames).toEqual(expectedNames);
});

test.each([
  ['granted', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
])('the answer %s becomes %s', async (answer, expectedStatus) => {
  const {permissions} = createPhone(ANDROID_16, {answer});

  expect(await permissions.requestPermission('notifications')).toBe(expectedStatus);
});

test('an approximate location on Android is not enough', async () => {
  const stored = {'android.permission.ACCESS_COARSE_LOCATION': 'granted'};
  const {permissions} = createPhone(ANDROID_16, {stored});

  expect(await permissions.checkPermission('location')).toBe('requestable');
});

test('an approximate location on iOS is not enough', async () => {
  const {permissions} = createPhone(IOS, {accuracy: 'reduced'});

  expect(await permissions.requestPermission('location')).toBe('requestable');
});

test('missing Bluetooth hardware is not reported as a refusal', async () => {
  const {permissions} = createPhone(IOS, {stored: {'ios.permission.BLUETOOTH': 'unavailable'}});

  expect(await permissions.checkPermission('bluetooth')).toBe('granted');
});

test('a refusal on iOS is seen while Bluetooth is off', async () => {
  const {permissions, library} = createPhone(IOS, {answer: 'blocked'});
  const {requestMultiple} = library;
  library.requestMultiple = async names => {
    await requestMultiple(names);
    return {'ios.permission.BLUETOOTH': 'unavailable'};
  };

  expect(await permissions.requestPermission('bluetooth')).toBe('blocked');
});
