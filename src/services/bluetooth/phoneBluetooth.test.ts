import {encodeGaitPacket} from '../../../dev/standIns/packetEncoders';
import {flushPromises} from '../../../dev/standIns/simulatedClock';
import {createTestCore} from '../../../dev/testing/createTestCore';
import {createFakeBlePlx} from '../../../dev/testing/fakeBlePlx';
import {
  BATTERY_LEVEL,
  MEASUREMENTS,
  POD_SERVICE_UUIDS,
  RUNNER_PROFILE,
} from '../../domain/pods/protocol';
import {createPhoneBluetooth} from './phoneBluetooth';

const MEASUREMENT_UUID = MEASUREMENTS.gait.characteristicUuid;

function createSubject(serviceUuids = POD_SERVICE_UUIDS) {
  const ble = createFakeBlePlx('A', serviceUuids);
  const bluetooth = createPhoneBluetooth(ble.library);
  const onDisconnect = jest.fn();
  const connect = (timeoutMs = 3000) => bluetooth.connect('A', {timeoutMs, onDisconnect});
  return {ble, bluetooth, connect, onDisconnect};
}

describe('manager', () => {
  it('is not constructed before Bluetooth is used', () => {
    expect(createSubject().ble.managerOptions).toEqual([]);
  });

  it('is constructed once, with both state restoration options', async () => {
    const {ble, bluetooth, connect} = createSubject();

    bluetooth.subscribeToAdapterState(jest.fn());
    await connect();

    expect(ble.managerOptions).toEqual([
      {restoreStateIdentifier: 'instep-pods', restoreStateFunction: expect.any(Function)},
    ]);
  });

  it('reports the current adapter state and each change', async () => {
    const {ble, bluetooth} = createSubject();
    const states = [];
    bluetooth.subscribeToAdapterState(state => states.push(state));
    await flushPromises();

    ['Resetting', 'PoweredOff', 'Unauthorized', 'Unsupported'].forEach(ble.setState);

    expect(states).toEqual(['on', 'off', 'off', 'denied', 'unsupported']);
  });

  it.each([
    ['keeps a restored connection that the app claims', true],
    ['releases a restored connection that the app does not claim', false],
  ])('%s', async (_name, isClaimed) => {
    const {ble, bluetooth, connect} = createSubject();
    ble.state = 'Unknown';
    bluetooth.subscribeToAdapterState(state => state === 'on' && isClaimed && connect(null));
    await flushPromises();
    ble.restoreConnection();

    ble.setState('PoweredOn');
    await flushPromises();

    expect(ble.isConnected).toBe(isClaimed);
  });
});

describe('scan', () => {
  it('passes the service UUIDs and an options object', () => {
    const {ble, bluetooth} = createSubject();

    bluetooth.startScan(POD_SERVICE_UUIDS, jest.fn(), jest.fn());

    expect(ble.scanArguments).toEqual([POD_SERVICE_UUIDS, {allowDuplicates: true, scanMode: 2}]);
  });

  it('prefers the advertised name and drops an unavailable signal', () => {
    const {ble, bluetooth} = createSubject();
    const onAdvertisement = jest.fn();
    bluetooth.startScan(POD_SERVICE_UUIDS, onAdvertisement, jest.fn());

    ble.sendAdvertisement({id: 'A', name: 'Cached', localName: 'Instep 7C21', rssi: 127});

    expect(onAdvertisement.mock.calls).toEqual([
      [{deviceId: 'A', name: 'Instep 7C21', rssiDbm: null}],
    ]);
  });

  it.each([
    [601, 'locationOff'],
    [600, 'failed'],
  ])('maps error code %d to %s', (errorCode, failure) => {
    const {ble, bluetooth} = createSubject();
    const onFailure = jest.fn();
    bluetooth.startScan(POD_SERVICE_UUIDS, jest.fn(), onFailure);

    ble.failScan(errorCode);

    expect(onFailure.mock.calls).toEqual([[failure]]);
  });

  it('stops', () => {
    const {ble, bluetooth} = createSubject();
    const stopScan = bluetooth.startScan(POD_SERVICE_UUIDS, jest.fn(), jest.fn());

    stopScan();

    expect(ble.scanArguments).toBeNull();
  });
});

describe('connection', () => {
  it.each([
    [3000, {timeout: 3000}],
    [null, {autoConnect: true}],
  ])('maps timeoutMs %p to the options %j', async (timeoutMs, options) => {
    const {ble, connect} = createSubject();

    await connect(timeoutMs);

    expect(ble.connectOptions).toEqual([options]);
  });

  it.each([
    [247, 185],
    [40, 40],
    [null, 23],
  ])('with a peripheral limit of %p has an MTU of %d', async (maxMtu, expectedMtu) => {
    const {ble, connect} = createSubject();
    ble.maxMtu = maxMtu;

    expect((await connect()).mtu).toBe(expectedMtu);
  });

  it('reads and writes bytes', async () => {
    const connection = await createSubject().connect();

    await connection.writeCharacteristic(RUNNER_PROFILE, Uint8Array.of(0, 200, 255));

    expect(await connection.readCharacteristic(RUNNER_PROFILE)).toEqual(Uint8Array.of(0, 200, 255));
  });

  it('reports a failed attempt as a rejection and not as a disconnection', async () => {
    const {ble, connect, onDisconnect} = createSubject();
    ble.setInRange(false);
    const attempt = connect();
    await flushPromises();

    ble.failAttempt();

    await expect(attempt).rejects.toMatchObject({errorCode: 201});
    expect(onDisconnect).not.toHaveBeenCalled();
  });

  it('reports a lost connection once and releases its subscriptions', async () => {
    const {ble, connect, onDisconnect} = createSubject();
    (await connect()).monitorCharacteristic(MEASUREMENTS.gait, jest.fn());

    ble.setInRange(false);
    await flushPromises();

    expect(onDisconnect).toHaveBeenCalledTimes(1);
    expect(ble.getSubscriptionCount()).toBe(0);
  });

  it('reports nothing when the app itself disconnects', async () => {
    const {bluetooth, connect, onDisconnect} = createSubject();
    const onError = jest.fn();
    (await connect()).monitorCharacteristic(MEASUREMENTS.gait, jest.fn(), onError);

    await bluetooth.disconnect('A');
    await flushPromises();

    expect(onDisconnect).not.toHaveBeenCalled();
    expect(onError).not.toHaveBeenCalled();
  });

  it('leaves no connection when it is cancelled before the native attempt starts', async () => {
    const {ble, bluetooth, connect} = createSubject();
    const attempt = connect();

    void bluetooth.disconnect('A');

    await expect(attempt).rejects.toThrow('cancelled');
    expect(ble.isConnected).toBe(false);
  });
});

describe('under the pod link', () => {
  async function pairThroughLibrary(serviceUuids = POD_SERVICE_UUIDS) {
    const {ble, bluetooth} = createSubject(serviceUuids);
    ble.values.set(BATTERY_LEVEL.characteristicUuid, btoa('\x40'));
    const core = await createTestCore({bluetooth});
    core.podLink.startScan();
    await flushPromises();
    const result = await core.podLink.pairPod({id: 'A', name: 'A', side: 'single'});
    const speedsMps = [];
    core.podLink.subscribeToReadings(({reading}) => speedsMps.push(reading.speedMps));
    return {ble, core, result, speedsMps};
  }

  it('pairs a pod', async () => {
    const {core} = await pairThroughLibrary();

    expect(core.getState().pods.paired).toMatchObject([{profile: 'gait', batteryPct: 64}]);
  });

  it('refuses a device without a measurement service', async () => {
    const {ble, result} = await pairThroughLibrary([BATTERY_LEVEL.serviceUuid]);

    expect(result).toBe('unsupported');
    expect(ble.isConnected).toBe(false);
  });

  it('discovers and subscribes again after a dropout', async () => {
    const {ble, speedsMps} = await pairThroughLibrary();
    ble.setInRange(false);
    await flushPromises();
    ble.setInRange(true);
    await flushPromises();

    ble.sendNotification(MEASUREMENT_UUID, encodeGaitPacket({speedMps: 3}));

    expect(speedsMps).toEqual([3]);
  });

  it('reconnects when the measurement monitor fails', async () => {
    const {ble, speedsMps} = await pairThroughLibrary();
    ble.failMonitor(MEASUREMENT_UUID);
    await flushPromises();

    ble.sendNotification(MEASUREMENT_UUID, encodeGaitPacket({speedMps: 3}));

    expect(ble.connectOptions).toHaveLength(2);
    expect(speedsMps).toEqual([3]);
  });
});
