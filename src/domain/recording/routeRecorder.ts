import {createRouteFilter, filterFix, type RouteFilter, type TimedFix} from '../route/routeFilter';
import type {RoutePoint} from '../samples/samples';
import {toRunTimeS, type PauseInterval} from './pauses';

export interface RouteRecorder {
  filter: RouteFilter;
  lastPoint: {tS: number; elapsedS: number} | null;
}

export function createRouteRecorder(): RouteRecorder {
  return {filter: createRouteFilter(), lastPoint: null};
}

/** Returns the route points that `fix` adds: at most one per second, with a break at a pause. */
export function recordFix(recorder: RouteRecorder, pauses: PauseInterval[], fix: TimedFix) {
  const {fixes, isConnected} = filterFix(recorder.filter, fix);
  const lastPauseStartS = pauses[pauses.length - 1]?.startS ?? -Infinity;
  const points: RoutePoint[] = [];
  for (const {elapsedS, lat, lon, accuracyM} of fixes) {
    const {lastPoint} = recorder;
    const tS = Math.floor(toRunTimeS(pauses, elapsedS));
    if (lastPoint && tS <= lastPoint.tS) {
      continue;
    }
    const isAfterPause =
      !!lastPoint && lastPoint.elapsedS <= lastPauseStartS && lastPauseStartS < elapsedS;
    const isSegmentStart = isAfterPause || (!isConnected && points.length === 0);
    points.push({tS, lat, lon, accuracyM, isSegmentStart});
    recorder.lastPoint = {tS, elapsedS};
  }
  return points;
}
