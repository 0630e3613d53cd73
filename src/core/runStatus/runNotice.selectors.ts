import {selectHasWriteFailure} from '../app/app.slice';
import {selectPodStatus} from '../pods/podStatus.slice';
import {selectIsLocationLost} from '../recording/recording.selectors';
import type {RootState} from '../rootReducer';

export type RunNotice =
  | 'writeFailed'
  | 'bluetoothOff'
  | 'bluetoothDenied'
  | 'reconnecting'
  | 'locationLost'
  | 'paused'
  | 'autoPaused'
  | 'reconnectingLeft'
  | 'reconnectingRight';

/** The most urgent notice about the active run. One lost pod of two costs no distance: it is last. */
export function selectRunNotice(state: RootState): RunNotice | null {
  const run = state.recording.activeRun;
  if (!run || run.phase === 'saving') {
    return null;
  }
  const lostPods = run.pods.filter(({id}) => selectPodStatus(state, id).connection !== 'connected');
  const notices: [RunNotice, boolean][] = [
    ['writeFailed', selectHasWriteFailure(state)],
    ['bluetoothOff', state.podStatus.bluetooth === 'off'],
    ['bluetoothDenied', state.podStatus.bluetooth === 'denied'],
    ['reconnecting', lostPods.length === run.pods.length],
    ['autoPaused', run.pauseReason === 'auto'],
    ['paused', run.phase === 'paused'],
    ['locationLost', selectIsLocationLost(state)],
    ['reconnectingLeft', lostPods[0]?.side === 'left'],
    ['reconnectingRight', lostPods[0]?.side === 'right'],
  ];
  return notices.find(([, isActive]) => isActive)?.[0] ?? null;
}
