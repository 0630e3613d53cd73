import type {Timeline} from '../summary/timeline';
import {METERS_PER_UNIT} from '../units';

/** Ascending. Rows store times by index, so a change here needs a migration of the runs. */
export const BEST_EFFORTS = [
  {name: 'oneKilometer', distanceM: 1000},
  {name: 'oneMile', distanceM: METERS_PER_UNIT.mi},
  {name: 'fiveKilometers', distanceM: 5000},
  {name: 'tenKilometers', distanceM: 10_000},
  {name: 'halfMarathon', distanceM: 21_097.5},
  {name: 'marathon', distanceM: 42_195},
] as const;

export type BestEffort = (typeof BEST_EFFORTS)[number];

/** A run corrected to exactly 5 km can add up to a hair less. */
const DISTANCE_TOLERANCE_M = 0.01;

type Curve = Pick<Timeline, 'timesS' | 'distancesM'>;

/** The fastest stretch that starts on a whole second; its end is interpolated. */
function findFastestFromWholeSecond({timesS, distancesM}: Curve, effortDistanceM: number) {
  const pointCount = distancesM.length;
  let fastestS = Infinity;
  let endIndex = 1;
  for (let startIndex = 0; startIndex < pointCount; startIndex++) {
    const targetM = (distancesM[startIndex] as number) + effortDistanceM;
    while (endIndex < pointCount && (distancesM[endIndex] as number) < targetM) {
      endIndex++;
    }
    if (endIndex === pointCount) {
      break;
    }
    const afterM = distancesM[endIndex] as number;
    const afterS = timesS[endIndex] as number;
    const excessFraction = (afterM - targetM) / (afterM - (distancesM[endIndex - 1] as number));
    const endS = afterS - excessFraction * (afterS - (timesS[endIndex - 1] as number));
    const durationS = endS - (timesS[startIndex] as number);
    if (durationS < fastestS) {
      fastestS = durationS;
    }
  }
  return fastestS;
}

function reverseTimeline({timesS, distancesM, totalDurationS, totalDistanceM}: Timeline): Curve {
  return {
    timesS: timesS.map(timeS => totalDurationS - timeS).reverse(),
    distancesM: distancesM.map(distanceM => totalDistanceM - distanceM).reverse(),
  };
}

/** The fastest run time over each distance of `BEST_EFFORTS` that was reached, to 0.1 s. */
export function findBestEfforts(timeline: Timeline): number[] {
  // Speed is constant within a second, so the fastest stretch starts or ends on a whole second.
  const curves = [timeline, reverseTimeline(timeline)];
  const {totalDistanceM} = timeline;
  return BEST_EFFORTS.filter(
    ({distanceM}) => distanceM <= totalDistanceM + DISTANCE_TOLERANCE_M,
  ).map(({distanceM}) => {
    const effortDistanceM = Math.min(distanceM, totalDistanceM);
    const timesS = curves.map(curve => findFastestFromWholeSecond(curve, effortDistanceM));
    return Math.round(Math.min(...timesS) * 10) / 10;
  });
}
