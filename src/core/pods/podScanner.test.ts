import {flushPromises} from '../../../dev/standIns/simulatedClock';
import {createTestCore} from '../../../dev/testing/createTestCore';
import {pairTestPod} from '../../../dev/testing/pairTestPod';

async function startTestScan({permission = 'granted', adapterState = 'on'} = {}) {
  const core = await createTestCore();
  const {bluetooth, permissions} = core.services;
  permissions.statuses.bluetooth = permission;
  bluetooth.setAdapterState(adapterState);
  bluetooth.addPod({id: 'A', rssiDbm: -48});
  core.podLink.startScan();
  await flushPromises();
  return {core, ...core.services, getPodStatus: () => core.getState().podStatus};
}

describe('scan', () => {
  it('lists the pods in range with their signal strength', async () => {
    const {bluetooth, getPodStatus} = await startTestScan();

    bluetooth.addPod({id: 'B', rssiDbm: -86});
    bluetooth.addPod({id: 'C', isInRange: false});

    expect(getPodStatus().nearbyPods).toEqual([
      {id: 'A', name: 'Instep A', rssiDbm: -48},
      {id: 'B', name: 'Instep B', rssiDbm: -86},
    ]);
  });

  it('updates a signal at most once a second', async () => {
    const {bluetooth, clock, getPodStatus} = await startTestScan();
    await clock.advanceTime(1000);

    bluetooth.updatePod('A', {rssiDbm: -60});
    bluetooth.updatePod('A', {rssiDbm: -70});

    expect(getPodStatus().nearbyPods[0].rssiDbm).toBe(-60);
  });

  it('ends after 15 s and keeps its results', async () => {
    const {bluetooth, clock, getPodStatus} = await startTestScan();

    await clock.advanceTime(15_000);

    expect(bluetooth.isScanning()).toBe(false);
    expect(getPodStatus()).toMatchObject({scanPhase: 'finished', nearbyPods: [{id: 'A'}]});
  });

  it('reports why it failed', async () => {
    const {bluetooth, getPodStatus} = await startTestScan();

    bluetooth.failScan('locationOff');

    expect(getPodStatus().scanPhase).toBe('locationOff');
  });

  it('stops in the background', async () => {
    const {appState, bluetooth} = await startTestScan();

    appState.setForeground(false);

    expect(bluetooth.isScanning()).toBe(false);
  });

  it('starts by itself when Bluetooth is switched on', async () => {
    const {bluetooth} = await startTestScan({adapterState: 'off'});

    bluetooth.setAdapterState('on');

    expect(bluetooth.isScanning()).toBe(true);
  });
});

describe('Bluetooth permission', () => {
  it('leaves Bluetooth alone at launch while no pod is paired', async () => {
    const core = await createTestCore();

    expect(core.services.bluetooth.isAdapterInUse()).toBe(false);
    expect(core.getState().podStatus.permission).toBeNull();
  });

  it('shows no prompt until the user asks for it', async () => {
    const {bluetooth, permissions} = await startTestScan({permission: 'requestable'});

    expect(permissions.statuses.bluetooth).toBe('requestable');
    expect(bluetooth.isAdapterInUse()).toBe(false);
  });

  it('starts the waiting scan once the prompt is accepted', async () => {
    const {core, bluetooth} = await startTestScan({permission: 'requestable'});

    await core.podLink.requestPermission();

    expect(bluetooth.isScanning()).toBe(true);
  });

  it('notices a permission granted in Settings on return to the foreground', async () => {
    const {appState, permissions, getPodStatus} = await startTestScan({permission: 'blocked'});
    appState.setForeground(false);
    permissions.statuses.bluetooth = 'granted';

    appState.setForeground(true);
    await flushPromises();

    expect(getPodStatus()).toMatchObject({bluetooth: 'on', scanPhase: 'scanning'});
  });

  it('disconnects the pods when the permission was withdrawn', async () => {
    const core = await createTestCore();
    const {appState, bluetooth, permissions} = core.services;
    await pairTestPod(core, {id: 'A'});
    appState.setForeground(false);
    permissions.statuses.bluetooth = 'blocked';

    appState.setForeground(true);
    await flushPromises();

    expect(core.getState().podStatus.bluetooth).toBe('denied');
    expect(bluetooth.isConnected('A')).toBe(false);
  });
});
