import {listAvailableSides} from '../../domain/pods/pairing';
import type {PodReadingEvent, PodSide} from '../../domain/pods/pod';
import {createEmitter, type Unsubscribe} from '../../utils/emitter';
import type {CoreContext} from '../core';
import {createBluetoothAccess} from './bluetoothAccess';
import {createPodConnection, type PodConnection} from './podConnection';
import {selectPodActivity, selectShouldConnectPods} from './pods.selectors';
import {podPaired, selectPairedPods} from './pods.slice';
import {changePods, type PodChangeResult} from './pods.thunks';
import {createPodScanner} from './podScanner';
import type {ConnectFailure} from './podSession';
import {pairingPodChanged} from './podStatus.slice';

export interface PairingRequest {
  id: string;
  name: string;
  side: PodSide;
}

/** `conflict`: the pod or its side is paired already, or another pairing is in progress. */
export type PairingResult = PodChangeResult | ConnectFailure | 'conflict';

export interface PodLink {
  /** Called once at launch, after stored state and any interrupted run are restored. */
  start(): void;
  subscribeToReadings(listener: (event: PodReadingEvent) => void): Unsubscribe;
  /** Shows the system prompt if it can still be shown. */
  requestPermission(): Promise<void>;
  /** Shows no prompt: the scan starts once the permission is granted and Bluetooth is on. */
  startScan(): void;
  stopScan(): void;
  pairPod(request: PairingRequest): Promise<PairingResult>;
}

export function createPodLink(context: CoreContext): PodLink {
  const {services, dispatch, getState, watchState} = context;
  const readings = createEmitter<PodReadingEvent>();
  const access = createBluetoothAccess(context);
  const scanner = createPodScanner(context);
  const connections = new Map<string, PodConnection>();

  const isPaired = (podId: string) => selectPairedPods(getState()).some(pod => pod.id === podId);

  function handleReading(event: PodReadingEvent) {
    readings.emit(event);
    connections.forEach(connection => connection.retryIfDue());
  }

  function getConnection(podId: string) {
    const connection = connections.get(podId) ?? createPodConnection(context, podId, handleReading);
    connections.set(podId, connection);
    return connection;
  }

  function updateConnections() {
    const pairedIds = selectPairedPods(getState()).map(pod => pod.id);
    for (const podId of new Set([...pairedIds, ...connections.keys()])) {
      if (podId !== getState().podStatus.pairingPodId) {
        getConnection(podId).setEnabled(isPaired(podId) && selectShouldConnectPods(getState()));
      }
    }
  }

  function checkPermissionIfNeeded() {
    const {pods, podStatus} = getState();
    if (pods.paired.length > 0 || podStatus.permission !== null) {
      void access.checkPermission();
    }
  }

  function handleForegroundChange(isForeground: boolean) {
    scanner.updateScan();
    if (isForeground) {
      // The user may have changed the permission in Settings.
      checkPermissionIfNeeded();
      connections.forEach(connection => connection.replacePendingAttempt());
    }
  }

  function writeRunnerProfiles() {
    connections.forEach(connection => connection.writeRunnerProfile());
  }

  function start() {
    watchState(
      state => state.pods.paired.length,
      () => {
        checkPermissionIfNeeded();
        updateConnections();
      },
    );
    watchState(selectShouldConnectPods, updateConnections);
    watchState(state => state.podStatus.pairingPodId, updateConnections);
    watchState(state => state.podStatus.bluetooth, scanner.updateScan);
    watchState(state => state.app.isForeground, handleForegroundChange);
    watchState(state => state.profile.weightKg, writeRunnerProfiles);
    watchState(state => state.profile.heightCm, writeRunnerProfiles);
    checkPermissionIfNeeded();
  }

  async function connectAndPair({id, name, side}: PairingRequest): Promise<PairingResult> {
    await access.checkPermission();
    if (getState().podStatus.bluetooth !== 'on') {
      return 'unreachable';
    }
    const details = await getConnection(id).connectOnce();
    if (typeof details === 'string') {
      return details;
    }
    const pairedAt = services.clock.getWallTimeMs();
    const pod = {id, name, side, ...details, calibrationFactor: 1, calibratedAt: null, pairedAt};
    return dispatch(changePods(podPaired(pod)));
  }

  async function pairPod(request: PairingRequest): Promise<PairingResult> {
    const state = getState();
    const activity = selectPodActivity(state);
    if (activity) {
      return activity;
    }
    const isSideAvailable = listAvailableSides(state.pods.paired).includes(request.side);
    if (!isSideAvailable || isPaired(request.id) || state.podStatus.pairingPodId !== null) {
      return 'conflict';
    }
    dispatch(pairingPodChanged(request.id));
    try {
      return await connectAndPair(request);
    } finally {
      dispatch(pairingPodChanged(null));
    }
  }

  return {
    start,
    subscribeToReadings: readings.subscribe,
    requestPermission: access.requestPermission,
    startScan() {
      scanner.requestScan();
      void access.checkPermission();
    },
    stopScan: scanner.stopScan,
    pairPod,
  };
}
