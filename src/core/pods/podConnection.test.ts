import {encodeGaitPacket} from '../../../dev/standIns/packetEncoders';
import {flushPromises} from '../../../dev/standIns/simulatedClock';
import {createTestCore, restartTestCore} from '../../../dev/testing/createTestCore';
import {pairTestPod} from '../../../dev/testing/pairTestPod';
import {profileEdited} from '../profile/profile.slice';

async function createPairedCore(options = {}) {
  const core = await createTestCore();
  await pairTestPod(core, {id: 'A', side: 'left', ...options});
  const events = [];
  core.podLink.subscribeToReadings(event => events.push(event));
  const getStatus = () => core.getState().podStatus.statuses.A;
  return {core, ...core.services, events, getStatus};
}

function lockScreenDuringRun(core) {
  core.recording.startRun({mode: 'indoor', workout: null, isLocationUsed: false});
  core.services.appState.setForeground(false);
  core.services.clock.setTimersSuspended(true);
}

function refuseConnections(bluetooth) {
  bluetooth.updatePod('A', {isInRange: false, isRefusingConnections: true});
  bluetooth.setInRange('A', true);
}

describe('readings', () => {
  it('marks the first reading of each connection', async () => {
    const {bluetooth, events} = await createPairedCore();

    bluetooth.sendReading('A', {speedMps: 3});
    bluetooth.sendReading('A', {speedMps: 3});
    bluetooth.setInRange('A', false);
    bluetooth.setInRange('A', true);
    await flushPromises();
    bluetooth.sendReading('A', {speedMps: 3});

    expect(events.map(event => event.isFirstOfConnection)).toEqual([true, false, true]);
  });

  it.each([
    [43, 'rsc', null],
    [44, 'gait', 250],
  ])('at an MTU of %d uses the %s profile', async (mtu, profile, contactMs) => {
    const {core, bluetooth, events} = await createPairedCore({mtu});

    bluetooth.sendReading('A', {speedMps: 3, contactMs: 250});

    expect(core.getState().pods.paired[0].profile).toBe(profile);
    expect(events[0].reading).toMatchObject({speedMps: 3, contactMs});
  });

  it('ignores and counts packets that it cannot decode', async () => {
    const {bluetooth, events, getStatus} = await createPairedCore();

    bluetooth.sendMeasurement('A', encodeGaitPacket({}).subarray(0, 20));
    bluetooth.sendMeasurement('A', new Uint8Array(41).fill(2));

    expect(events).toEqual([]);
    expect(getStatus().ignoredPacketCount).toBe(2);
  });

  it('dispatches only when the pod starts or stops moving', async () => {
    const {core, bluetooth, getStatus} = await createPairedCore();
    const movements = [];
    core.store.subscribe(() => movements.push(getStatus().isMoving));

    [0, 3, 3.1, 3.2, 0.4, 0].forEach(speedMps => bluetooth.sendReading('A', {speedMps}));

    expect(movements).toEqual([true, false]);
  });

  it('follows the battery level', async () => {
    const {core, bluetooth} = await createPairedCore();

    bluetooth.setBattery('A', 0);

    expect(core.getState().pods.paired[0].batteryPct).toBe(0);
  });
});

describe('runner profile', () => {
  const edit = profileEdited({changes: {weightKg: 68.4, heightCm: 175}, wallTimeMs: 1});

  it('is written when it changes', async () => {
    const {core, bluetooth} = await createPairedCore();

    core.dispatch(edit);

    expect(bluetooth.getRunnerProfile('A')).toEqual({weightKg: 68.4, heightCm: 175});
  });

  it('is written on each connection', async () => {
    const {core, bluetooth} = await createPairedCore();
    core.dispatch(edit);

    bluetooth.addPod({id: 'A'});
    await flushPromises();

    expect(bluetooth.getRunnerProfile('A')).toEqual({weightKg: 68.4, heightCm: 175});
  });
});

describe('reconnection', () => {
  it('connects a paired pod at launch', async () => {
    const {core} = await createPairedCore();

    const nextCore = await restartTestCore(core);
    nextCore.services.bluetooth.addPod({id: 'A'});
    await flushPromises();

    expect(nextCore.getState().podStatus.statuses.A.connection).toBe('connected');
  });

  it('retries every 3 s while JS timers are stopped', async () => {
    const {bluetooth, clock, getStatus} = await createPairedCore();
    clock.setTimersSuspended(true);

    bluetooth.setInRange('A', false);
    await clock.advanceTime(9000);

    expect(getStatus().connection).toBe('connecting');
    expect(bluetooth.getAttemptCount('A')).toBe(1 + 4);
  });

  it('slows to one attempt in 3 s when attempts fail at once', async () => {
    const {bluetooth, clock} = await createPairedCore();
    refuseConnections(bluetooth);
    await flushPromises();
    const attemptCount = bluetooth.getAttemptCount('A');

    await clock.advanceTime(30_000);

    expect(bluetooth.getAttemptCount('A')).toBe(attemptCount + 10);
  });

  it("retries on the other pod's packets when attempts fail at once and timers are stopped", async () => {
    const {core, bluetooth, clock, getStatus} = await createPairedCore();
    await pairTestPod(core, {id: 'B', side: 'right'});
    lockScreenDuringRun(core);
    refuseConnections(bluetooth);
    await clock.advanceTime(3000);
    bluetooth.updatePod('A', {isRefusingConnections: false});

    bluetooth.sendReading('B', {speedMps: 3});
    await flushPromises();

    expect(getStatus().connection).toBe('connected');
  });

  it('disconnects while Bluetooth is off, and makes no attempt', async () => {
    const {core, bluetooth, clock, getStatus} = await createPairedCore();

    bluetooth.setAdapterState('off');
    await clock.advanceTime(30_000);

    expect(core.getState().podStatus.bluetooth).toBe('off');
    expect(getStatus().connection).toBe('disconnected');
    expect(bluetooth.getAttemptCount('A')).toBe(1);
  });

  it('reconnects when Bluetooth is switched off and on again', async () => {
    const {bluetooth, getStatus} = await createPairedCore();

    bluetooth.setAdapterState('off');
    bluetooth.setAdapterState('on');
    await flushPromises();

    expect(getStatus().connection).toBe('connected');
    expect(bluetooth.getAttemptCount('A')).toBe(2);
  });
});

describe('background', () => {
  it('disconnects the pods when they are not in use', async () => {
    const {appState, bluetooth} = await createPairedCore();

    appState.setForeground(false);
    await flushPromises();

    expect(bluetooth.isConnected('A')).toBe(false);
  });

  it('reconnects in the foreground', async () => {
    const {appState, bluetooth} = await createPairedCore();
    appState.setForeground(false);

    appState.setForeground(true);
    await flushPromises();

    expect(bluetooth.isConnected('A')).toBe(true);
  });

  it('leaves one attempt pending after a dropout during a run', async () => {
    const {core, bluetooth, clock, getStatus} = await createPairedCore();
    lockScreenDuringRun(core);

    bluetooth.setInRange('A', false);
    await clock.advanceTime(600_000);
    bluetooth.setInRange('A', true);
    await flushPromises();

    expect(getStatus().connection).toBe('connected');
    expect(bluetooth.getAttemptCount('A')).toBe(2);
  });

  it('replaces a pending attempt with a timed one in the foreground', async () => {
    const {core, appState, bluetooth} = await createPairedCore();
    lockScreenDuringRun(core);
    bluetooth.setInRange('A', false);
    await flushPromises();

    appState.setForeground(true);
    await flushPromises();

    expect(bluetooth.getAttemptTimeoutMs('A')).toBe(3000);
  });
});
