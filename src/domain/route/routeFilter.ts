import {MAX_SPEED_MPS} from '../recording/limits';
import {getDistanceM} from './geodesy';
import type {LocationFix} from './locationFix';

/** Fixes that must agree with each other before the route starts; the first may be cached. */
const STARTING_FIX_COUNT = 3;
/** Fixes that must agree with each other, against the route, before the route moves to them. */
const RELOCATING_FIX_COUNT = 20;
/** After a longer interval even an outlier is within reach, so the next fix has to agree. */
const MAX_FIX_INTERVAL_S = 5;
const AFTER_GAP_FIX_COUNT = 2;

export interface TimedFix extends LocationFix {
  /** Seconds since Start, pauses included. */
  elapsedS: number;
}

export interface RouteFilter {
  lastFix: TimedFix | null;
  /** Fixes that agree with each other and are not confirmed yet. */
  candidates: TimedFix[];
}

export interface ConfirmedFixes {
  fixes: TimedFix[];
  /** False if the line breaks before `fixes`. */
  isConnected: boolean;
}

const NO_FIXES: ConfirmedFixes = {fixes: [], isConnected: false};

export function createRouteFilter(): RouteFilter {
  return {lastFix: null, candidates: []};
}

function isReachable(from: TimedFix, to: TimedFix) {
  const maxDistanceM =
    MAX_SPEED_MPS * (to.elapsedS - from.elapsedS) + from.accuracyM + to.accuracyM;
  return getDistanceM(from, to) <= maxDistanceM;
}

/** True if the route can reach the candidates, which then lack only a following fix. */
function areCandidatesConnected({lastFix, candidates: [firstCandidate]}: RouteFilter) {
  return !!lastFix && !!firstCandidate && isReachable(lastFix, firstCandidate);
}

/** In time the route can reach a cluster of outliers too, so a fix joins the nearer of the two. */
function continuesCandidates(filter: RouteFilter, fix: TimedFix) {
  const {lastFix, candidates} = filter;
  const lastCandidate = candidates[candidates.length - 1];
  if (!lastCandidate || !isReachable(lastCandidate, fix)) {
    return false;
  }
  return (
    !lastFix ||
    areCandidatesConnected(filter) ||
    getDistanceM(lastCandidate, fix) < getDistanceM(lastFix, fix)
  );
}

function getRequiredFixCount(filter: RouteFilter, fix: TimedFix) {
  if (!filter.lastFix) {
    return STARTING_FIX_COUNT;
  }
  if (!areCandidatesConnected(filter)) {
    return RELOCATING_FIX_COUNT;
  }
  return fix.elapsedS - filter.lastFix.elapsedS > MAX_FIX_INTERVAL_S ? AFTER_GAP_FIX_COUNT : 1;
}

function takeCandidates(filter: RouteFilter): ConfirmedFixes {
  const fixes = filter.candidates;
  const isConnected = areCandidatesConnected(filter);
  filter.lastFix = fixes[fixes.length - 1] ?? filter.lastFix;
  filter.candidates = [];
  return {fixes, isConnected};
}

/** Returns the fixes that `fix` confirms, itself included. */
export function filterFix(filter: RouteFilter, fix: TimedFix): ConfirmedFixes {
  // A cached fix can be delivered repeatedly, and does not confirm itself.
  const earlierFixes = continuesCandidates(filter, fix)
    ? filter.candidates.filter(({lat, lon}) => lat !== fix.lat || lon !== fix.lon)
    : [];
  filter.candidates = [...earlierFixes, fix];
  const isConfirmed = filter.candidates.length >= getRequiredFixCount(filter, fix);
  return isConfirmed ? takeCandidates(filter) : NO_FIXES;
}

/** At Stop no fix follows, so a candidate that the route can reach is accepted. */
export function flushFilter(filter: RouteFilter): ConfirmedFixes {
  return areCandidatesConnected(filter) ? takeCandidates(filter) : NO_FIXES;
}
