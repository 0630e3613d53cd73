import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {SwitchRow} from '../../components/SwitchRow';
import {PaceRangeFields} from '../../components/workout/ClockField';
import {
  createPaceRangeSchemas,
  DEFAULT_PACE_RANGE,
  parsePaceRangeText,
  toPaceRangeText,
} from '../../components/workout/clockForm';
import {useUnits} from '../../hooks/useUnits';
import {formatPaceRange} from '../../utils/formatWorkout';
import {CadenceAlertRow} from './CadenceAlertRow';
import {RangeAlertRow} from './RangeAlertRow';
import {useCueSettings} from './useCueSettings';

export function AlertsCard() {
  const {t} = useTranslation();
  const units = useUnits();
  const [cues, changeCues] = useCueSettings();
  return (
    <Card title={t('runSettings.alerts.title')} accessory={t('runSettings.alerts.caption')}>
      {!cues.isVoiceEnabled && !cues.isHapticEnabled && (
        <Banner tone="warning" message={t('runSettings.alerts.muted')} />
      )}
      <SwitchRow
        icon="target"
        title={t('runSettings.alerts.target')}
        subtitle={t('runSettings.alerts.targetHint')}
        value={cues.isTargetPaceAlertEnabled}
        onChange={isTargetPaceAlertEnabled => changeCues({isTargetPaceAlertEnabled})}
      />
      <SwitchRow
        icon="scale-unbalanced"
        title={t('runSettings.alerts.imbalance')}
        subtitle={t('runSettings.alerts.imbalanceHint')}
        value={cues.isImbalanceAlertEnabled}
        onChange={isImbalanceAlertEnabled => changeCues({isImbalanceAlertEnabled})}
      />
      <RangeAlertRow
        icon="speedometer"
        title={t('runSettings.alerts.pace')}
        hint={t('runSettings.alerts.paceHint')}
        rangeText={cues.paceAlert && formatPaceRange(cues.paceAlert, units)}
        initialValues={toPaceRangeText(cues.paceAlert ?? DEFAULT_PACE_RANGE, units)}
        schema={object(createPaceRangeSchemas())}
        onChange={values => changeCues({paceAlert: values && parsePaceRangeText(values, units)})}>
        <PaceRangeFields />
      </RangeAlertRow>
      <CadenceAlertRow
        range={cues.cadenceAlert}
        onChange={cadenceAlert => changeCues({cadenceAlert})}
      />
    </Card>
  );
}
