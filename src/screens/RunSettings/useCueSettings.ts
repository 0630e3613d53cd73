import {settingsChanged} from '../../core/settings/settings.slice';
import type {CueSettings} from '../../domain/cues/cueSettings';
import {useAppDispatch, useAppSelector} from '../../hooks/useCore';

export function useCueSettings() {
  const dispatch = useAppDispatch();
  const cues = useAppSelector(state => state.settings.cues);

  function changeCues(changes: Partial<CueSettings>) {
    dispatch(settingsChanged({cues: {...cues, ...changes}}));
  }

  return [cues, changeCues] as const;
}
