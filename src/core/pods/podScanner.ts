import {POD_SERVICE_UUIDS} from '../../domain/pods/protocol';
import type {Advertisement} from '../../services/bluetooth/bluetooth';
import type {Unsubscribe} from '../../utils/emitter';
import type {CoreContext} from '../core';
import {podDiscovered, scanEnded, scanStarted, type ScanPhase} from './podStatus.slice';

const SCAN_DURATION_MS = 15_000;
/** A pod can advertise 50 times a second. */
const MIN_UPDATE_INTERVAL_MS = 1000;

/** A requested scan waits until Bluetooth is on and the app is in the foreground. */
export function createPodScanner({services, dispatch, getState}: CoreContext) {
  const {bluetooth, clock} = services;
  const lastReports = new Map<string, {atMs: number; hasName: boolean}>();
  let subscriptions: Unsubscribe[] | null = null;
  let isRequested = false;

  function handleAdvertisement({deviceId, name, rssiDbm}: Advertisement) {
    const atMs = clock.getMonotonicTimeMs();
    const lastReport = lastReports.get(deviceId);
    const hasName = name !== null || lastReport?.hasName === true;
    if (lastReport?.hasName === hasName && atMs - lastReport.atMs < MIN_UPDATE_INTERVAL_MS) {
      return;
    }
    lastReports.set(deviceId, {atMs, hasName});
    dispatch(podDiscovered({id: deviceId, name, rssiDbm}));
  }

  function endScan(phase: ScanPhase) {
    subscriptions?.forEach(unsubscribe => unsubscribe());
    subscriptions = null;
    dispatch(scanEnded(phase));
  }

  function finishRequest(phase: ScanPhase) {
    isRequested = false;
    endScan(phase);
  }

  function updateScan() {
    const {app, podStatus} = getState();
    const shouldScan = isRequested && app.isForeground && podStatus.bluetooth === 'on';
    if (shouldScan && !subscriptions) {
      lastReports.clear();
      subscriptions = [
        bluetooth.startScan(POD_SERVICE_UUIDS, handleAdvertisement, finishRequest),
        clock.startTimer(() => finishRequest('finished'), SCAN_DURATION_MS),
      ];
      dispatch(scanStarted());
    } else if (!shouldScan && subscriptions) {
      endScan('idle');
    }
  }

  return {
    updateScan,
    requestScan() {
      isRequested = true;
      updateScan();
    },
    stopScan: () => finishRequest('idle'),
  };
}
