import {MAX_SPEED_MPS} from '../recording/limits';
import {getDistanceM} from './geodesy';
import type {LocationFix} from './locationFix';

/** Fixes that must agree with each other before the route starts; the first may be cached. */
const STARTING_FIX_COUNT = 3;
/** Fixes that must agree with each other, against the route, before the route moves to them. */
const RELOCATING_FIX_COUNT = 20;

export interface TimedFix extends LocationFix {
  /** Seconds since Start, pauses included. */
  elapsedS: number;
}

export interface RouteFilter {
  lastFix: TimedFix | null;
  /** Fixes that agree with each other but not with `lastFix`. */
  candidates: TimedFix[];
}

export function createRouteFilter(): RouteFilter {
  return {lastFix: null, candidates: []};
}

function isReachable(from: TimedFix, to: TimedFix) {
  const maxDistanceM =
    MAX_SPEED_MPS * (to.elapsedS - from.elapsedS) + from.accuracyM + to.accuracyM;
  return getDistanceM(from, to) <= maxDistanceM;
}

/** Returns the fixes that `fix` confirms, and whether they continue the previous ones. */
export function filterFix(filter: RouteFilter, fix: TimedFix) {
  if (filter.lastFix && isReachable(filter.lastFix, fix)) {
    filter.lastFix = fix;
    filter.candidates = [];
    return {fixes: [fix], isConnected: true};
  }
  const lastCandidate = filter.candidates[filter.candidates.length - 1];
  // A cached fix can be delivered repeatedly, and does not confirm itself.
  if (lastCandidate?.lat === fix.lat && lastCandidate.lon === fix.lon) {
    return {fixes: [], isConnected: false};
  }
  const fixes =
    lastCandidate && isReachable(lastCandidate, fix) ? [...filter.candidates, fix] : [fix];
  if (fixes.length < (filter.lastFix ? RELOCATING_FIX_COUNT : STARTING_FIX_COUNT)) {
    filter.candidates = fixes;
    return {fixes: [], isConnected: false};
  }
  filter.lastFix = fix;
  filter.candidates = [];
  return {fixes, isConnected: false};
}
