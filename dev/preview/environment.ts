import {createSimulator, type SimulatorState} from '../simulator/simulator';
import {createDeviceStandIns} from '../standIns/deviceStandIns';
import {createSimulatedBluetooth, type SimulatedBluetooth} from '../standIns/simulatedBluetooth';
import {createIndexedDbStorage} from './indexedDbStorage';
import {createPreviewClock} from './previewClock';

const SNAPSHOT_KEY = 'instep-preview-environment';

type DeviceStandIns = ReturnType<typeof createDeviceStandIns>;

/** What exists outside the app's process, and therefore survives a reload of the page. */
interface Snapshot {
  savedAtRealMs: number;
  wallTimeMs: number;
  /** Simulated time to add before the next launch. */
  downtimeMs: number;
  timeScale: number;
  simulatorState: SimulatorState;
  pods: ReturnType<SimulatedBluetooth['listPods']>;
  adapterState: ReturnType<SimulatedBluetooth['getAdapterState']>;
  permissionStatuses: DeviceStandIns['permissions']['statuses'];
  isOnline: boolean;
  storageFaults: ReturnType<typeof createIndexedDbStorage>['faults'];
}

function readSnapshot(): Snapshot | null {
  return JSON.parse(localStorage.getItem(SNAPSHOT_KEY) ?? 'null');
}

/** A frozen clock stays frozen while the page is closed; any other follows real time. */
function getTimeSinceSnapshotMs({downtimeMs, timeScale, savedAtRealMs}: Snapshot) {
  return downtimeMs + (timeScale > 0 ? Math.max(0, Date.now() - savedAtRealMs) : 0);
}

/** The Firebase SDK sends every request with `fetch`. */
function cutRequestsWhileOffline(network: DeviceStandIns['network']) {
  const fetchOnline = window.fetch.bind(window);
  window.fetch = (resource, options) => {
    const url = new URL(resource instanceof Request ? resource.url : resource, location.href);
    const isRemote = url.protocol.startsWith('http') && url.origin !== location.origin;
    return isRemote && !network.isOnline()
      ? Promise.reject(new TypeError('Failed to fetch'))
      : fetchOnline(resource, options);
  };
}

/** The simulated phone and runner. */
export function createEnvironment() {
  const snapshot = readSnapshot();
  const elapsedMs = snapshot ? getTimeSinceSnapshotMs(snapshot) : 0;
  const startTimeMs = snapshot ? snapshot.wallTimeMs + elapsedMs : Date.now();
  const clock = createPreviewClock(startTimeMs, snapshot?.timeScale ?? 1);
  const standIns = createDeviceStandIns();
  const storage = createIndexedDbStorage('instep-preview');
  const bluetooth = createSimulatedBluetooth(clock.startNativeTimer);
  const simulator = createSimulator({
    bluetooth,
    sendFix: standIns.location.sendFix,
    getTimeMs: clock.getElapsedMs,
    startTimer: clock.startNativeTimer,
    resumeFrom: snapshot ? {state: snapshot.simulatorState, elapsedMs} : undefined,
  });
  let downtimeMs = 0;

  function restoreSnapshot(saved: Snapshot) {
    saved.pods.forEach(bluetooth.addPod);
    bluetooth.setAdapterState(saved.adapterState);
    Object.assign(standIns.permissions.statuses, saved.permissionStatuses);
    standIns.network.setOnline(saved.isOnline);
    Object.assign(storage.faults, saved.storageFaults);
  }

  function saveSnapshot() {
    const saved: Snapshot = {
      savedAtRealMs: Date.now(),
      wallTimeMs: clock.getWallTimeMs(),
      downtimeMs,
      timeScale: clock.getTimeScale(),
      simulatorState: simulator.getState(),
      pods: bluetooth.listPods(),
      adapterState: bluetooth.getAdapterState(),
      permissionStatuses: standIns.permissions.statuses,
      isOnline: standIns.network.isOnline(),
      storageFaults: storage.faults,
    };
    localStorage.setItem(SNAPSHOT_KEY, JSON.stringify(saved));
  }

  /** Ends the app with no further write. The next page load is `downtimeS` later. */
  function killApp(downtimeS = 0) {
    storage.killProcess();
    downtimeMs = downtimeS * 1000;
  }

  /** Returns to a fresh install at the next page load. */
  async function eraseEverything() {
    storage.killProcess();
    window.removeEventListener('pagehide', saveSnapshot);
    localStorage.clear();
    await storage.clearRows();
  }

  /** In the background JS timers stop, as on a locked phone; packets and fixes go on. */
  function setForeground(isForeground: boolean) {
    clock.setTimersSuspended(!isForeground);
    standIns.appState.setForeground(isForeground);
  }

  if (snapshot) {
    restoreSnapshot(snapshot);
  }
  cutRequestsWhileOffline(standIns.network);
  window.addEventListener('pagehide', saveSnapshot);

  return {
    deviceServices: {...standIns, clock, storage, bluetooth},
    simulator,
    killApp,
    eraseEverything,
    setForeground,
  };
}
