import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {SwitchRow} from '../../components/SwitchRow';
import {settingsChanged} from '../../core/settings/settings.slice';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppDispatch, useAppSelector} from '../../hooks/useCore';
import {formatNumber} from '../../utils/formatFigures';
import {AlertsCard} from './AlertsCard';
import {CuesCard} from './CuesCard';

function RecordingCard() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {isAutoPauseEnabled, treadmillScale} = useAppSelector(state => state.settings);
  const hasCorrection = treadmillScale !== 1;
  return (
    <Card title={t('runSettings.recording.title')}>
      <SwitchRow
        icon="pause"
        title={t('runSettings.recording.autoPause')}
        subtitle={t('runSettings.recording.autoPauseHint')}
        value={isAutoPauseEnabled}
        onChange={isEnabled => dispatch(settingsChanged({isAutoPauseEnabled: isEnabled}))}
      />
      <ListRow
        icon="tape-measure"
        title={t('runSettings.recording.correction')}
        subtitle={
          hasCorrection
            ? t('runSettings.recording.correctionHint', {scale: formatNumber(treadmillScale, 3)})
            : t('runSettings.recording.noCorrection')
        }
        trailing={
          hasCorrection && (
            <Button
              variant="text"
              label={t('runSettings.recording.reset')}
              onPress={() => dispatch(settingsChanged({treadmillScale: 1}))}
            />
          )
        }
      />
    </Card>
  );
}

export function RunSettingsScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen title={t('runSettings.title')} onBack={navigation.goBack}>
      <CuesCard />
      <AlertsCard />
      <RecordingCard />
    </Screen>
  );
}
