import type {PodReading} from '../../src/domain/pods/pod';
import {BATTERY_LEVEL, MEASUREMENTS} from '../../src/domain/pods/protocol';
import type {
  AdapterState,
  Bluetooth,
  BluetoothConnection,
  ConnectOptions,
  ScanFailure,
} from '../../src/services/bluetooth/bluetooth';
import {createEmitter, type Unsubscribe} from '../../src/utils/emitter';
import {encodeGaitPacket, encodeRscPacket} from './packetEncoders';
import {
  createSimulatedPod,
  type SimulatedPod,
  type SimulatedPodOptions,
  type SimulatedPodSettings,
} from './simulatedPod';

/** A pending attempt, or an established connection. */
interface Link extends ConnectOptions {
  isConnected: boolean;
  cancelTimeout?: Unsubscribe;
  resolve(connection: BluetoothConnection): void;
  reject(error: Error): void;
}

/** The phone's Bluetooth adapter and the pods around it. */
export function createSimulatedBluetooth(
  startNativeTimer: (callback: () => void, delayMs: number) => Unsubscribe,
) {
  const pods = new Map<string, SimulatedPod>();
  const links = new Map<string, Link>();
  const attemptCounts = new Map<string, number>();
  const adapterStates = createEmitter<AdapterState>();
  const advertisers = createEmitter<SimulatedPodSettings>();
  const scanFailures = createEmitter<ScanFailure>();
  let adapterState: AdapterState = 'on';

  function getPod(podId: string) {
    const pod = pods.get(podId);
    if (!pod) {
      throw new Error(`No simulated pod has podId ${podId}`);
    }
    return pod;
  }

  function endLink(podId: string, reason: string) {
    const link = links.get(podId);
    links.delete(podId);
    pods.get(podId)?.removeMonitors();
    link?.cancelTimeout?.();
    link?.reject(new Error(`Connection to ${podId} failed: ${reason}`));
    return link;
  }

  function loseLink(podId: string, reason: string) {
    const link = endLink(podId, reason);
    if (link?.isConnected) {
      link.onDisconnect();
    }
  }

  /** Lets a pod act on its settings: drop its connection, advertise or answer an attempt. */
  function refreshPod({settings, createConnection}: SimulatedPod) {
    const link = links.get(settings.id);
    if (!settings.isInRange || adapterState !== 'on') {
      if (link?.isConnected) {
        loseLink(settings.id, 'out of range');
      }
    } else if (!link) {
      advertisers.emit(settings);
    } else if (!link.isConnected && settings.isRefusingConnections) {
      endLink(settings.id, 'refused');
    } else if (!link.isConnected) {
      link.isConnected = true;
      link.cancelTimeout?.();
      link.resolve(createConnection(() => links.get(settings.id) === link));
    }
  }

  function updatePod(podId: string, changes: Partial<Omit<SimulatedPodSettings, 'id'>>) {
    const pod = getPod(podId);
    Object.assign(pod.settings, changes);
    if (typeof changes.batteryPct === 'number') {
      pod.sendNotification(BATTERY_LEVEL, Uint8Array.of(changes.batteryPct));
    }
    refreshPod(pod);
  }

  const bluetooth: Bluetooth = {
    subscribeToAdapterState(listener) {
      const unsubscribe = adapterStates.subscribe(listener);
      listener(adapterState);
      return unsubscribe;
    },
    startScan(_serviceUuids, onAdvertisement, onFailure) {
      const subscriptions = [
        scanFailures.subscribe(onFailure),
        advertisers.subscribe(({id, name, rssiDbm}) =>
          onAdvertisement({deviceId: id, name, rssiDbm}),
        ),
      ];
      void Promise.resolve().then(() => pods.forEach(refreshPod));
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
    connect(podId, options) {
      attemptCounts.set(podId, (attemptCounts.get(podId) ?? 0) + 1);
      return new Promise((resolve, reject) => {
        if (adapterState !== 'on') {
          throw new Error(`Adapter state is ${adapterState}`);
        }
        // As on Android, a second attempt ends the first.
        loseLink(podId, 'replaced');
        const link: Link = {...options, isConnected: false, resolve, reject};
        links.set(podId, link);
        if (options.timeoutMs !== null) {
          link.cancelTimeout = startNativeTimer(() => endLink(podId, 'timeout'), options.timeoutMs);
        }
        const pod = pods.get(podId);
        if (pod) {
          refreshPod(pod);
        }
      });
    },
    disconnect: async podId => void endLink(podId, 'cancelled'),
  };

  return {
    ...bluetooth,
    updatePod,
    /** A pending attempt to the same ID succeeds. Adding an ID again replaces that pod. */
    addPod(options: SimulatedPodOptions) {
      if (pods.has(options.id)) {
        updatePod(options.id, {isInRange: false});
      }
      pods.set(options.id, createSimulatedPod(options));
      refreshPod(getPod(options.id));
    },
    listPods: (): SimulatedPodSettings[] => [...pods.values()].map(pod => ({...pod.settings})),
    setInRange: (podId: string, isInRange: boolean) => updatePod(podId, {isInRange}),
    setBattery: (podId: string, batteryPct: number) => updatePod(podId, {batteryPct}),
    /** Delivers a packet of the pod's own profile synchronously. Lost unless subscribed. */
    sendMeasurement(podId: string, packet: Uint8Array) {
      const pod = getPod(podId);
      pod.sendNotification(MEASUREMENTS[pod.settings.profile], packet);
    },
    /** Encodes `reading` for the profile that the app is subscribed to, and sends it. */
    sendReading(podId: string, reading: Partial<PodReading>) {
      const pod = getPod(podId);
      if (pod.isMonitored(MEASUREMENTS.gait)) {
        pod.sendNotification(MEASUREMENTS.gait, encodeGaitPacket(reading));
      } else {
        pod.sendNotification(MEASUREMENTS.rsc, encodeRscPacket(reading));
      }
    },
    setAdapterState(state: AdapterState) {
      adapterState = state;
      adapterStates.emit(state);
      if (state !== 'on') {
        [...links.keys()].forEach(podId => loseLink(podId, `adapter is ${state}`));
      }
    },
    failScan: scanFailures.emit,
    getAdapterState: () => adapterState,
    /** What the app wrote last, or null before the first write. */
    getRunnerProfile: (podId: string) => getPod(podId).getRunnerProfile(),
    getAttemptCount: (podId: string) => attemptCounts.get(podId) ?? 0,
    /** The timeout of the attempt in progress: null if it has none, undefined without an attempt. */
    getAttemptTimeoutMs: (podId: string) => links.get(podId)?.timeoutMs,
    isConnected: (podId: string) => links.get(podId)?.isConnected ?? false,
    isScanning: () => advertisers.getListenerCount() > 0,
    isAdapterInUse: () => adapterStates.getListenerCount() > 0,
  };
}

export type SimulatedBluetooth = ReturnType<typeof createSimulatedBluetooth>;
