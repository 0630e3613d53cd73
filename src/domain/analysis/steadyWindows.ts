import {buildAverages, getContactLeftPct, getMovingMean, type RunColumns} from '../summary/columns';
import type {MetricAverages} from '../summary/summary';

export const WINDOW_DURATION_S = 20;
const MIN_RUNNING_SPEED_MPS = 1.3;
const MIN_RUNNING_CADENCE_SPM = 135;
/** Between the two halves of a window, as a fraction of its speed. */
const MAX_SPEED_CHANGE = 0.06;

/** A stretch of uninterrupted running at an even pace. */
export interface SteadyWindow {
  startS: number;
  speedMps: number;
  /** Half the difference between the window's halves: a sample of the noise in `speedMps`. */
  speedNoiseMps: number;
  averages: MetricAverages;
  contactLeftPct: number | null;
}

/** False while standing or walking, and in a dropout. */
function isRunning({combined}: RunColumns, index: number) {
  const cadenceSpm = combined.cadenceSpm[index] ?? NaN;
  // In walking, a foot is on the ground for longer than a step lasts.
  const hasWalkingContact = (combined.contactMs[index] ?? NaN) >= 60_000 / cadenceSpm;
  return (
    (combined.speedMps[index] ?? NaN) >= MIN_RUNNING_SPEED_MPS &&
    cadenceSpm >= MIN_RUNNING_CADENCE_SPM &&
    !hasWalkingContact
  );
}

function buildWindow(columns: RunColumns, startS: number): SteadyWindow | null {
  const {combined, isMoving} = columns;
  const [middleS, endS] = [startS + WINDOW_DURATION_S / 2, startS + WINDOW_DURATION_S];
  const firstHalfMps = getMovingMean(combined.speedMps, isMoving, startS, middleS) ?? 0;
  const secondHalfMps = getMovingMean(combined.speedMps, isMoving, middleS, endS) ?? 0;
  const speedMps = (firstHalfMps + secondHalfMps) / 2;
  if (Math.abs(secondHalfMps - firstHalfMps) > MAX_SPEED_CHANGE * speedMps) {
    return null;
  }
  return {
    startS,
    speedMps,
    speedNoiseMps: (secondHalfMps - firstHalfMps) / 2,
    averages: buildAverages(metric => getMovingMean(combined[metric], isMoving, startS, endS)),
    contactLeftPct: getContactLeftPct(columns, startS, endS),
  };
}

/** The windows do not overlap, and are in running order. */
export function listSteadyWindows(columns: RunColumns) {
  const windows: SteadyWindow[] = [];
  let startS = 0;
  for (let index = 0; index < columns.secondCount; index++) {
    if (!isRunning(columns, index)) {
      startS = index + 1;
    } else if (index + 1 - startS === WINDOW_DURATION_S) {
      const steadyWindow = buildWindow(columns, startS);
      if (steadyWindow) {
        windows.push(steadyWindow);
      }
      startS = index + 1;
    }
  }
  return windows;
}
