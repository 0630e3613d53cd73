import {selectUnits} from '../core/profile/profile.slice';
import {useAppSelector} from './useCore';

export function useUnits() {
  return useAppSelector(selectUnits);
}
