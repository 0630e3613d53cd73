import type {PaceRange} from './workout';

export type PaceStatus = 'tooFast' | 'inRange' | 'tooSlow';

/** Compares whole seconds, as the runner sees them. `marginS` widens the range on both sides. */
export function getPaceStatus(paceSPerKm: number, range: PaceRange, marginS = 0): PaceStatus {
  if (Math.round(paceSPerKm) < Math.round(range.fastestSPerKm - marginS)) {
    return 'tooFast';
  }
  return Math.round(paceSPerKm) > Math.round(range.slowestSPerKm + marginS) ? 'tooSlow' : 'inRange';
}
