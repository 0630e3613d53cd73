import {isBatteryLow} from '../../domain/pods/battery';
import {selectPairedPods} from '../pods/pods.slice';
import {selectPodStatus} from '../pods/podStatus.slice';
import type {RootState} from '../rootReducer';

export type Readiness =
  | 'noPod'
  | 'bluetoothOff'
  | 'bluetoothDenied'
  | 'bluetoothUnsupported'
  | 'waitingForPod'
  | 'waitingForPods'
  | 'waitingForLeftPod'
  | 'waitingForRightPod'
  | 'waitingForGps'
  | 'lowBattery'
  | 'ready';

/** The first thing that stands between the runner and a complete recording. */
export function selectReadiness(state: RootState): Readiness {
  const pods = selectPairedPods(state);
  const missingPods = pods.filter(({id}) => selectPodStatus(state, id).connection !== 'connected');
  const {bluetooth} = state.podStatus;
  const {gpsStatus} = state.recording;
  const conditions: [Readiness, boolean][] = [
    ['noPod', pods.length === 0],
    ['bluetoothOff', bluetooth === 'off'],
    ['bluetoothDenied', bluetooth === 'denied'],
    ['bluetoothUnsupported', bluetooth === 'unsupported'],
    ['waitingForPods', missingPods.length === 2],
    ['waitingForPod', missingPods.length === pods.length],
    ['waitingForLeftPod', missingPods[0]?.side === 'left'],
    ['waitingForRightPod', missingPods[0]?.side === 'right'],
    ['waitingForGps', gpsStatus === 'searching' || gpsStatus === 'lost'],
    ['lowBattery', pods.some(pod => isBatteryLow(pod.batteryPct))],
  ];
  return conditions.find(([, isActive]) => isActive)?.[0] ?? 'ready';
}
