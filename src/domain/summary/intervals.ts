import type {LapMark} from '../runs/run';
import {getContactLeftPct, getMovingMean, type RunColumns} from './columns';
import {getAveragePace} from './formulas';
import type {Interval, Lap} from './summary';
import {getDistanceAtTime, getTimeAtDistance, type Timeline} from './timeline';

/** A shorter remainder is rounding error, and stays in the last whole split. */
const MIN_SPLIT_DISTANCE_M = 1;

function buildInterval(
  columns: RunColumns,
  startS: number,
  endS: number,
  distanceM: number,
): Interval {
  const {combined, isMoving, secondCount} = columns;
  const startIndex = Math.round(startS);
  const endIndex = Math.min(secondCount, Math.round(endS));
  return {
    startS,
    durationS: endS - startS,
    distanceM,
    paceSPerKm: getAveragePace(endS - startS, distanceM),
    cadenceSpm: getMovingMean(combined.cadenceSpm, isMoving, startIndex, endIndex),
    contactMs: getMovingMean(combined.contactMs, isMoving, startIndex, endIndex),
    contactLeftPct: getContactLeftPct(columns, startIndex, endIndex),
  };
}

/** The splits' distances and durations add up to the run's. */
export function buildSplits(columns: RunColumns, timeline: Timeline, splitDistanceM: number) {
  const splits: Interval[] = [];
  const splitCount =
    Math.floor((timeline.totalDistanceM - MIN_SPLIT_DISTANCE_M) / splitDistanceM) + 1;
  let startS = 0;
  for (let index = 0; index < splitCount; index++) {
    const isLast = index === splitCount - 1;
    const startM = index * splitDistanceM;
    const distanceM = isLast ? timeline.totalDistanceM - startM : splitDistanceM;
    const endS = isLast ? timeline.totalDurationS : getTimeAtDistance(timeline, startM + distanceM);
    splits.push(buildInterval(columns, startS, endS, distanceM));
    startS = endS;
  }
  return splits;
}

export function buildLaps(columns: RunColumns, timeline: Timeline, marks: LapMark[]): Lap[] {
  return marks.map(({endS, step}, index) => {
    const startS = marks[index - 1]?.endS ?? 0;
    const distanceM = getDistanceAtTime(timeline, endS) - getDistanceAtTime(timeline, startS);
    return {...buildInterval(columns, startS, endS, distanceM), step};
  });
}
