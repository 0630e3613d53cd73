import {createDeviceStandIns} from '../../../dev/standIns/deviceStandIns';
import {createSimulatedClock} from '../../../dev/standIns/simulatedClock';
import {createPhoneLocation} from './phoneLocation';

const FIX = {lat: 52.5, lon: 13.4, accuracyM: 4};

/** As on Android, a watch that starts while the location setting is off fails and stays dead. */
function createFakeGeolocation(clock) {
  const watches = new Map();
  const geolocation = {
    watches,
    isSettingOn: true,
    startCount: 0,
    setRNConfiguration: configuration => (geolocation.configuration = configuration),
    watchPosition(onPosition, onError) {
      const isAlive = geolocation.isSettingOn;
      watches.set(++geolocation.startCount, {onPosition, onError, isAlive});
      if (!isAlive) {
        void Promise.resolve().then(onError);
      }
      return geolocation.startCount;
    },
    clearWatch: watchId => watches.delete(watchId),
    sendError: () => watches.forEach(watch => watch.onError()),
    pauseUpdates: () => watches.forEach(watch => (watch.isAlive = false)),
    sendPosition(ageMs = 0) {
      const coords = {latitude: FIX.lat, longitude: FIX.lon, accuracy: FIX.accuracyM};
      const timestamp = clock.getWallTimeMs() - ageMs;
      watches.forEach(watch => watch.isAlive && watch.onPosition({coords, timestamp}));
    },
  };
  return geolocation;
}

function startWatch(platform, {isSettingOn = true, checkAlways = async () => 'denied'} = {}) {
  const clock = createSimulatedClock();
  const {appState} = createDeviceStandIns();
  const geolocation = Object.assign(createFakeGeolocation(clock), {isSettingOn});
  const location = createPhoneLocation(geolocation, checkAlways, {
    appState,
    clock,
    device: {platform},
  });
  const fixes = [];
  const stopWatch = location.watchPosition(fix => fixes.push(fix));
  return {clock, appState, geolocation, fixes, stopWatch};
}

test('iOS is configured for background updates', () => {
  const {geolocation} = startWatch('ios');

  expect(geolocation.configuration).toMatchObject({
    authorizationLevel: 'always',
    skipPermissionRequests: false,
  });
});

test('the cached position with which iOS starts is dropped', () => {
  const {geolocation, fixes} = startWatch('ios');

  geolocation.sendPosition(60_000);
  geolocation.sendPosition(200);

  expect(fixes).toEqual([FIX]);
});

test('an Android fix counts when the phone clock is wrong', () => {
  const {geolocation, fixes} = startWatch('android');

  geolocation.sendPosition(60_000);

  expect(fixes).toEqual([FIX]);
});

test('fixes arrive after the location setting is turned on', async () => {
  const {geolocation, fixes, clock} = startWatch('android', {isSettingOn: false});
  await clock.advanceTime(10_000);
  geolocation.isSettingOn = true;

  await clock.advanceTime(3000);
  geolocation.sendPosition();

  expect(fixes).toEqual([FIX]);
});

test('a return to the foreground restarts a dead watch without a timer', () => {
  const {geolocation, fixes, appState} = startWatch('android', {isSettingOn: false});
  geolocation.isSettingOn = true;

  appState.setForeground(true);
  geolocation.sendPosition();

  expect(fixes).toEqual([FIX]);
});

test('a watch that recovers by itself is not restarted', async () => {
  const {geolocation, clock} = startWatch('android');

  geolocation.sendError();
  geolocation.sendPosition();
  await clock.advanceTime(10_000);

  expect(geolocation.startCount).toBe(1);
});

test('a locked iPhone keeps its watch after an error', async () => {
  const {geolocation, clock, appState} = startWatch('ios');
  appState.setForeground(false);

  geolocation.sendError();
  await clock.advanceTime(10_000);

  expect([...geolocation.watches.keys()]).toEqual([1]);
});

test('a locked iPhone with "Always" resumes after iOS pauses its updates', async () => {
  const {geolocation, clock, appState, fixes} = startWatch('ios', {
    checkAlways: async () => 'granted',
  });
  appState.setForeground(false);

  geolocation.pauseUpdates();
  await clock.advanceTime(20_000);
  geolocation.sendPosition();

  expect(fixes).toEqual([FIX]);
});

test('a locked iPhone with "While Using" keeps its watch through a tunnel', async () => {
  const {geolocation, clock, appState} = startWatch('ios');
  appState.setForeground(false);

  await clock.advanceTime(120_000);

  expect([...geolocation.watches.keys()]).toEqual([1]);
});

test('each position on an iPhone postpones the restart', async () => {
  const {geolocation, clock} = startWatch('ios');

  await clock.advanceTime(15_000);
  geolocation.sendPosition();
  await clock.advanceTime(15_000);

  expect(geolocation.startCount).toBe(1);
});

test('a watch that is stopped during the permission check is not restarted', async () => {
  const {geolocation, clock, appState, stopWatch} = startWatch('ios', {
    async checkAlways() {
      stopWatch();
      return 'granted';
    },
  });
  appState.setForeground(false);

  await clock.advanceTime(20_000);

  expect(geolocation.watches.size).toBe(0);
});

test('a stopped watch is not restarted', async () => {
  const {geolocation, clock, appState, stopWatch} = startWatch('android');
  geolocation.sendError();

  stopWatch();
  appState.setForeground(true);
  await clock.advanceTime(10_000);

  expect(geolocation.watches.size).toBe(0);
});
