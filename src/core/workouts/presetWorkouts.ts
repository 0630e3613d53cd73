import {PRESET_PLANS, type PresetId} from '../../domain/workouts/presets';
import type {Workout} from '../../domain/workouts/workout';
import {i18n} from '../../i18n';

export function listPresetWorkouts(): Workout[] {
  return (Object.keys(PRESET_PLANS) as PresetId[]).map(id => ({
    id,
    name: i18n.t(`workouts.presetNames.${id}`),
    ...PRESET_PLANS[id],
  }));
}
