import type {PodSide} from '../pods/pod';
import type {LapFigures} from '../recording/liveFigures';
import type {PlannedStep} from '../workouts/workout';

export type AlertName =
  | 'paceTooFast'
  | 'paceTooSlow'
  | 'cadenceTooLow'
  | 'cadenceTooHigh'
  | 'longerContactLeft'
  | 'longerContactRight';

export type Cue =
  | {type: 'split'; number: number; durationS: number; splitDurationS: number | null}
  | {type: 'step'; step: PlannedStep}
  | {type: 'workoutComplete'}
  | {type: 'lap'; lap: LapFigures}
  | {type: 'autoPaused' | 'autoResumed'}
  | {type: 'podLost' | 'podBack'; side: PodSide}
  | {type: 'alert'; name: AlertName};
