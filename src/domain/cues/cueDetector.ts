import {interpolateTimeS, type Progress} from '../recording/distanceMerger';
import type {LiveFigures} from '../recording/liveFigures';
import type {PauseReason} from '../recording/pauses';
import {METERS_PER_UNIT, type Units} from '../units';
import type {Cue} from './cue';
import type {CueSettings} from './cueSettings';
import {createFormAlerts} from './formAlerts';

/** A split or lap that ended longer ago, as in a dropout, is no longer worth saying. */
const MAX_CUE_AGE_S = 5;

export interface CueInput {
  figures: LiveFigures;
  progress: Progress;
  pauseReason: PauseReason | null;
  /** True after a packet that was measured a while ago: more recent ones are about to follow. */
  isLate: boolean;
  settings: CueSettings;
  units: Units;
}

/** Compares each state of a run with the previous one. `initialProgress` is 0 unless restored. */
export function createCueDetector(initialProgress: Progress, workoutStepCount: number) {
  const {detectAlerts, resetAlerts} = createFormAlerts();
  let previousProgress = initialProgress;
  let splitStartS = initialProgress.distanceM === 0 ? 0 : null;
  let announcedLapNumber = 0;
  let wasAutoPaused = false;

  function detectSplit({figures, progress, units, settings}: CueInput): Cue[] {
    const from = previousProgress;
    previousProgress = progress;
    const number = Math.floor(progress.distanceM / METERS_PER_UNIT[units]);
    const passedCount = number - Math.floor(from.distanceM / METERS_PER_UNIT[units]);
    if (passedCount === 0) {
      return [];
    }
    const durationS = interpolateTimeS(from, progress, number * METERS_PER_UNIT[units]);
    const splitDurationS =
      splitStartS !== null && passedCount === 1 ? durationS - splitStartS : null;
    splitStartS = durationS;
    const isRecent = figures.durationS - durationS <= MAX_CUE_AGE_S;
    return settings.isSplitCueEnabled && isRecent
      ? [{type: 'split', number, durationS, splitDurationS}]
      : [];
  }

  /** Says only the current step, however many ended since the last cue. */
  function detectLap({currentLap, previousLap, stepProgress}: LiveFigures): Cue[] {
    const previousLapNumber = announcedLapNumber;
    announcedLapNumber = currentLap.number;
    if (currentLap.number === previousLapNumber) {
      return [];
    }
    resetAlerts();
    if (stepProgress) {
      return [{type: 'step', step: stepProgress.step}];
    }
    if (previousLapNumber > 0 && previousLapNumber <= workoutStepCount) {
      return [{type: 'workoutComplete'}];
    }
    return previousLap && previousLapNumber > 0 ? [{type: 'lap', lap: previousLap}] : [];
  }

  function detectAutoPause(pauseReason: PauseReason | null): Cue[] {
    const hasPaused = pauseReason === 'auto' && !wasAutoPaused;
    const hasResumed = pauseReason === null && wasAutoPaused;
    wasAutoPaused = pauseReason === 'auto';
    if (hasPaused) {
      return [{type: 'autoPaused'}];
    }
    return hasResumed ? [{type: 'autoResumed'}] : [];
  }

  return function detectCues(input: CueInput): Cue[] {
    const {figures, pauseReason, isLate, settings} = input;
    const splitCues = detectSplit(input);
    if (isLate || pauseReason) {
      resetAlerts();
      return isLate ? [] : detectAutoPause(pauseReason);
    }
    return [
      ...detectAutoPause(pauseReason),
      ...detectLap(figures),
      ...splitCues,
      ...detectAlerts(figures, settings).map((name): Cue => ({type: 'alert', name})),
    ];
  };
}
