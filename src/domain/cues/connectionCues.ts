import type {PodSide} from '../pods/pod';
import type {Cue} from './cue';

/** A pod at the edge of its range is reported lost at most this often. */
const COOLDOWN_S = 60;

/** Says that a pod is back only if it said that the pod was lost. */
export function createConnectionCueDetector(side: PodSide) {
  let hasConnected = false;
  let isReportedLost = false;
  let lostAtS = -Infinity;

  return function detectConnectionCues(isConnected: boolean, timeS: number): Cue[] {
    hasConnected ||= isConnected;
    if (isConnected && isReportedLost) {
      isReportedLost = false;
      return [{type: 'podBack', side}];
    }
    if (hasConnected && !isConnected && !isReportedLost && timeS - lostAtS >= COOLDOWN_S) {
      isReportedLost = true;
      lostAtS = timeS;
      return [{type: 'podLost', side}];
    }
    return [];
  };
}
