import {MAX_PACKET_INTERVAL_S, MAX_SPEED_MPS} from './limits';
import type {Movement} from './podOdometer';

/** Run time from `startS` to `endS`. */
export interface TimeRange {
  startS: number;
  endS: number;
}

export interface SpeedRange extends TimeRange {
  speedMps: number;
}

interface PodRange extends SpeedRange {
  /** True for a dropout's average speed, which counts only where no pod measured one. */
  isRecovered: boolean;
}

/** The distance reached at a run time. */
export interface Progress {
  timeS: number;
  distanceM: number;
}

/**
 * Combines the pods' movements into one distance: at each moment, the mean of the pods that cover
 * it. A moment is final once every pod has covered it, or one pod is 3 s past it. After that, only
 * a moment that no pod covered can still receive distance.
 */
export interface DistanceMerger {
  final: Progress;
  /** The pods' ranges that reach beyond `final.timeS`. */
  pendingRanges: PodRange[];
  /** Final time that no pod covered. */
  uncoveredRanges: TimeRange[];
  /** How far each pod has covered the run. */
  podEndsS: number[];
  /** The end of each pod's latest range that was neither a dropout nor impossibly fast. */
  podMeasuredEndsS: number[];
  /** Includes pending ranges, and never decreases. */
  progress: Progress;
}

export function createDistanceMerger(podCount: number): DistanceMerger {
  return {
    final: {timeS: 0, distanceM: 0},
    pendingRanges: [],
    uncoveredRanges: [],
    podEndsS: new Array<number>(podCount).fill(0),
    podMeasuredEndsS: new Array<number>(podCount).fill(0),
    progress: {timeS: 0, distanceM: 0},
  };
}

function sumDistanceM(ranges: SpeedRange[]) {
  return ranges.reduce((sum, {startS, endS, speedMps}) => sum + (endS - startS) * speedMps, 0);
}

/** Splits the time from `merger.final` to `untilS` at each range boundary and averages each part. */
function mergePendingRanges({final, pendingRanges}: DistanceMerger, untilS: number) {
  const covered: SpeedRange[] = [];
  const uncovered: TimeRange[] = [];
  const boundariesS = pendingRanges
    .flatMap(({startS, endS}) => [startS, endS])
    .filter(timeS => timeS < untilS)
    .sort((first, second) => first - second);
  let startS = final.timeS;
  for (const endS of [...boundariesS, untilS]) {
    if (endS <= startS) {
      continue;
    }
    const ranges = pendingRanges.filter(range => range.startS <= startS && range.endS >= endS);
    const measuredRanges = ranges.filter(range => !range.isRecovered);
    const sources = measuredRanges.length > 0 ? measuredRanges : ranges;
    if (sources.length > 0) {
      const speedMps = sources.reduce((sum, range) => sum + range.speedMps, 0) / sources.length;
      covered.push({startS, endS, speedMps});
    } else {
      uncovered.push({startS, endS});
    }
    startS = endS;
  }
  return {covered, uncovered};
}

function finalizeUntil(merger: DistanceMerger, untilS: number): SpeedRange[] {
  if (untilS <= merger.final.timeS) {
    return [];
  }
  const {covered, uncovered} = mergePendingRanges(merger, untilS);
  merger.final = {timeS: untilS, distanceM: merger.final.distanceM + sumDistanceM(covered)};
  merger.pendingRanges = merger.pendingRanges.filter(range => range.endS > untilS);
  merger.uncoveredRanges.push(...uncovered);
  return covered;
}

function fillUncoveredRanges(merger: DistanceMerger, range: SpeedRange): SpeedRange[] {
  const filledRanges: SpeedRange[] = [];
  merger.uncoveredRanges = merger.uncoveredRanges.flatMap(uncovered => {
    const startS = Math.max(uncovered.startS, range.startS);
    const endS = Math.min(uncovered.endS, range.endS);
    if (endS <= startS) {
      return [uncovered];
    }
    filledRanges.push({startS, endS, speedMps: range.speedMps});
    return [
      {startS: uncovered.startS, endS: startS},
      {startS: endS, endS: uncovered.endS},
    ].filter(remainder => remainder.endS > remainder.startS);
  });
  merger.final.distanceM += sumDistanceM(filledRanges);
  return filledRanges;
}

/**
 * When a pod returns with a burst that cannot be dated, its packets fall into one instant. Their
 * distance belongs to the time before, and is a duplicate if another pod measured that time.
 */
function isDuplicateRange({podMeasuredEndsS}: DistanceMerger, podIndex: number, range: PodRange) {
  const isRecent = (endS = 0) => range.startS - endS <= MAX_PACKET_INTERVAL_S;
  return (
    range.speedMps > MAX_SPEED_MPS &&
    !isRecent(podMeasuredEndsS[podIndex]) &&
    podMeasuredEndsS.some(isRecent)
  );
}

/** Adds a pod's calibrated movement, in run time. Returns the ranges that became final. */
export function mergeMovement(merger: DistanceMerger, podIndex: number, movement: Movement) {
  const {startS, endS} = movement;
  const range: PodRange = {
    startS,
    endS,
    speedMps: movement.distanceM / (endS - startS),
    isRecovered: endS - startS > MAX_PACKET_INTERVAL_S,
  };
  if (isDuplicateRange(merger, podIndex, range)) {
    return [];
  }
  if (!range.isRecovered && range.speedMps <= MAX_SPEED_MPS) {
    merger.podMeasuredEndsS[podIndex] = endS;
  }
  const filledRanges = fillUncoveredRanges(merger, range);
  if (endS > merger.final.timeS) {
    merger.pendingRanges.push(range);
  }
  merger.podEndsS[podIndex] = endS;

  const earliestEndS = Math.min(...merger.podEndsS);
  const latestEndS = Math.max(...merger.podEndsS);
  const finalRanges = finalizeUntil(
    merger,
    Math.max(earliestEndS, latestEndS - MAX_PACKET_INTERVAL_S),
  );
  merger.uncoveredRanges = merger.uncoveredRanges.filter(
    ({endS: gapEndS}) => gapEndS > earliestEndS,
  );

  // A slower second pod can lower the mean of the pending ranges.
  const pendingM = sumDistanceM(mergePendingRanges(merger, latestEndS).covered);
  const distanceM = Math.max(merger.progress.distanceM, merger.final.distanceM + pendingM);
  merger.progress = {timeS: latestEndS, distanceM};
  return [...filledRanges, ...finalRanges];
}

/** Makes everything up to `endS` final, totalling no less than the distance already shown. */
export function finalizeDistance(merger: DistanceMerger, endS: number): SpeedRange[] {
  const finalRanges = finalizeUntil(merger, endS);
  const shortfallM = merger.progress.distanceM - merger.final.distanceM;
  const startS = Math.max(0, endS - MAX_PACKET_INTERVAL_S);
  if (shortfallM > 0 && endS > startS) {
    finalRanges.push({startS, endS, speedMps: shortfallM / (endS - startS)});
    merger.final.distanceM += shortfallM;
  }
  merger.progress = {...merger.final};
  return finalRanges;
}

/** Linear interpolation within the packet that took the run from `from` to `to`. */
export function interpolateDistanceM(from: Progress, to: Progress, timeS: number) {
  const fraction = timeS <= from.timeS ? 0 : (timeS - from.timeS) / (to.timeS - from.timeS);
  return from.distanceM + fraction * (to.distanceM - from.distanceM);
}

export function interpolateTimeS(from: Progress, to: Progress, distanceM: number) {
  const fraction =
    distanceM <= from.distanceM
      ? 0
      : (distanceM - from.distanceM) / (to.distanceM - from.distanceM);
  return from.timeS + fraction * (to.timeS - from.timeS);
}
