import {useTranslation} from 'react-i18next';
import {settingsChanged} from '../../core/settings/settings.slice';
import {RUN_MODES, type RunMode} from '../../domain/runs/run';
import {useAppSelector, useCore} from '../../hooks/useCore';
import {SegmentedControl} from '../SegmentedControl';

/** Edits the mode of the next run, which is remembered. */
export function ModePicker({onSelect}: {onSelect?(mode: RunMode): void}) {
  const {t} = useTranslation();
  const {dispatch, services} = useCore();
  const selectedMode = useAppSelector(state => state.settings.runMode);

  function selectMode(runMode: RunMode) {
    services.haptics.playHaptic('selection');
    dispatch(settingsChanged({runMode}));
    onSelect?.(runMode);
  }

  return (
    <SegmentedControl
      label={t('home.mode')}
      options={RUN_MODES.map(mode => ({value: mode, label: t(`common.modes.${mode}`)}))}
      value={selectedMode}
      onChange={selectMode}
    />
  );
}
