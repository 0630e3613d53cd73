import type {Units} from '../units';

export const MAX_DISPLAY_NAME_LENGTH = 80;

export interface Profile {
  displayName: string;
  units: Units;
  weeklyGoalM: number;
  heightCm: number | null;
  weightKg: number | null;
}

export const DEFAULT_PROFILE: Profile = {
  displayName: '',
  units: 'km',
  weeklyGoalM: 20_000,
  heightCm: null,
  weightKg: null,
};
