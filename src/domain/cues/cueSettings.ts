import type {PaceRange} from '../workouts/workout';

export interface CadenceRange {
  minSpm: number;
  maxSpm: number;
}

export interface CueSettings {
  isVoiceEnabled: boolean;
  isHapticEnabled: boolean;
  /** A cue at each kilometer or mile. */
  isSplitCueEnabled: boolean;
  /** Alerts when the pace leaves a workout step's target range. */
  isTargetPaceAlertEnabled: boolean;
  /** The pace range outside workout steps; null switches the alert off. */
  paceAlert: PaceRange | null;
  cadenceAlert: CadenceRange | null;
  isImbalanceAlertEnabled: boolean;
}

export const DEFAULT_CUE_SETTINGS: CueSettings = {
  isVoiceEnabled: true,
  isHapticEnabled: true,
  isSplitCueEnabled: true,
  isTargetPaceAlertEnabled: true,
  paceAlert: null,
  cadenceAlert: null,
  isImbalanceAlertEnabled: false,
};
