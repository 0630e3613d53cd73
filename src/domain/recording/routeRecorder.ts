import {
  createRouteFilter,
  filterFix,
  flushFilter,
  type ConfirmedFixes,
  type RouteFilter,
  type TimedFix,
} from '../route/routeFilter';
import type {RoutePoint} from '../samples/samples';
import {findLatestPause, toRunTimeS, type PauseInterval} from './pauses';

export interface RouteRecorder {
  filter: RouteFilter;
  lastPoint: {tS: number; elapsedS: number} | null;
}

export function createRouteRecorder(): RouteRecorder {
  return {filter: createRouteFilter(), lastPoint: null};
}

/** Keeps at most one point per second, and breaks the line at a pause. */
function addPoints(
  recorder: RouteRecorder,
  pauses: PauseInterval[],
  {fixes, isConnected}: ConfirmedFixes,
) {
  const points: RoutePoint[] = [];
  for (const {elapsedS, lat, lon, accuracyM} of fixes) {
    const {lastPoint} = recorder;
    const tS = Math.floor(toRunTimeS(pauses, elapsedS));
    if (lastPoint && tS <= lastPoint.tS) {
      continue;
    }
    const pauseStartS = findLatestPause(pauses, elapsedS)?.startS ?? -Infinity;
    const isAfterPause = !!lastPoint && lastPoint.elapsedS <= pauseStartS;
    const isSegmentStart = isAfterPause || (!isConnected && points.length === 0);
    points.push({tS, lat, lon, accuracyM, isSegmentStart});
    recorder.lastPoint = {tS, elapsedS};
  }
  return points;
}

/** Returns the route points that `fix` adds. */
export function recordFix(recorder: RouteRecorder, pauses: PauseInterval[], fix: TimedFix) {
  return addPoints(recorder, pauses, filterFix(recorder.filter, fix));
}

/** Returns the route points that Stop adds. */
export function finishRoute(recorder: RouteRecorder, pauses: PauseInterval[]) {
  return addPoints(recorder, pauses, flushFilter(recorder.filter));
}
