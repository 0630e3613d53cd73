import type {StepKind} from '../../domain/workouts/workout';
import type {ColorName} from '../../theme';
import type {IconName} from '../Icon';

/** `effort` is the height of the step's bar in a profile, from 0 to 1. */
export const STEP_STYLES: Record<StepKind, {icon: IconName; color: ColorName; effort: number}> = {
  warmUp: {icon: 'trending-up', color: 'accent', effort: 0.5},
  work: {icon: 'run-fast', color: 'indigo', effort: 1},
  recovery: {icon: 'walk', color: 'accentSoft', effort: 0.3},
  coolDown: {icon: 'trending-down', color: 'accent', effort: 0.5},
};
