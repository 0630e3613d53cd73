import type {Pod, PodSide} from './pod';

export const MAX_POD_COUNT = 2;

/**
 * The sides that a new pod can take. A paired single pod takes the side opposite to the new one.
 */
export function listAvailableSides(pairedPods: readonly Pod[]): PodSide[] {
  if (pairedPods.length === 0) {
    return ['left', 'right', 'single'];
  }
  const sides: PodSide[] = pairedPods.length < MAX_POD_COUNT ? ['left', 'right'] : [];
  return sides.filter(side => pairedPods.every(pod => pod.side !== side));
}

export function getOppositeSide(side: PodSide): PodSide {
  const oppositeSides = {left: 'right', right: 'left', single: 'single'} as const;
  return oppositeSides[side];
}

export type SignalStrength = 'strong' | 'fair' | 'weak';

export function classifySignal(rssiDbm: number): SignalStrength {
  if (rssiDbm >= -65) {
    return 'strong';
  }
  return rssiDbm >= -80 ? 'fair' : 'weak';
}
