import type {PaceStatus} from '../workouts/paceStatus';
import type {PlannedStep} from '../workouts/workout';

export interface LapFigures {
  /** Counts from 1. */
  number: number;
  durationS: number;
  distanceM: number;
  paceSPerKm: number | null;
}

export interface StepProgress {
  step: PlannedStep;
  nextStep: PlannedStep | null;
  stepIndex: number;
  stepCount: number;
  /** Meters for a step that ends by distance, seconds by time, and null by the Lap button. */
  remaining: number | null;
  /** From 0 to 1; null for a step that ends by the Lap button. */
  completedFraction: number | null;
  /** Null without a target or a current pace. */
  paceStatus: PaceStatus | null;
}

/** Current readings, both feet combined. Each is null after 3 s without a packet. */
export interface LiveReadings {
  paceSPerKm: number | null;
  cadenceSpm: number | null;
  strideM: number | null;
  contactMs: number | null;
  flightMs: number | null;
  vertOscCm: number | null;
  /** The left foot's share of contact time; null unless both pods report it. */
  contactLeftPct: number | null;
}

export interface LiveFigures extends LiveReadings {
  durationS: number;
  distanceM: number;
  avgPaceSPerKm: number | null;
  currentLap: LapFigures;
  /** Null before the first lap ends. */
  previousLap: LapFigures | null;
  /** Null in a free run and after a workout's last step. */
  stepProgress: StepProgress | null;
  /** True while no pod is delivering distance: stopping now would leave some out. */
  isDistanceMissing: boolean;
}
