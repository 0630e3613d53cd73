import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Button, type ButtonAction} from '../../components/Button';
import {Card} from '../../components/Card';
import {Pill} from '../../components/Chip';
import {Divider} from '../../components/Divider';
import {FormSheet} from '../../components/FormSheet';
import {ListRow} from '../../components/ListRow';
import {showPodChangeResult} from '../../components/showPodChangeResult';
import {SideBadge} from '../../components/SideBadge';
import {StatRow} from '../../components/StatRow';
import {Text} from '../../components/Text';
import {
  selectCanSaveCalibration,
  selectPodMeasurements,
  type PodMeasurement,
} from '../../core/calibration/calibration.selectors';
import {FACTOR_DECIMALS} from '../../domain/calibration/calibrationFactor';
import {useAppSelector, useCore} from '../../hooks/useCore';
import {useDoubleTapGuard} from '../../hooks/useDoubleTapGuard';
import {formatNumber} from '../../utils/formatFigures';
import {CalibrationLayout} from './CalibrationLayout';
import {DistanceFields} from './DistanceFields';
import {useDistanceFormConfig} from './useDistanceFormConfig';

const MIN_SHOWN_ERROR_PCT = 0.05;

function PodResultCard({measurement}: {measurement: PodMeasurement}) {
  const {t} = useTranslation();
  const {pod, rawDistanceM, errorPct, factor, isValid} = measurement;
  const errorText =
    Math.abs(errorPct) < MIN_SHOWN_ERROR_PCT
      ? t('calibration.review.readsTrue')
      : t(errorPct < 0 ? 'calibration.review.readsShort' : 'calibration.review.readsLong', {
          percent: formatNumber(Math.abs(errorPct), 1),
        });
  return (
    <Card>
      <ListRow
        leading={<SideBadge side={pod.side} />}
        title={t(`common.podNames.${pod.side}`)}
        subtitle={errorText}
        trailing={!isValid && <Pill tone="error" label={t('calibration.review.outOfRange')} />}
      />
      <Divider />
      <StatRow
        stats={[
          {
            label: t('calibration.review.measured'),
            value: formatNumber(rawDistanceM, 1),
            unit: t('common.units.m'),
          },
          {
            label: t('calibration.review.oldFactor'),
            value: formatNumber(pod.calibrationFactor, FACTOR_DECIMALS),
          },
          {label: t('calibration.review.newFactor'), value: formatNumber(factor, FACTOR_DECIMALS)},
        ]}
      />
    </Card>
  );
}

export function ReviewStep({onSaved}: {onSaved(): void}) {
  const {t} = useTranslation();
  const {calibration, services} = useCore();
  const distance = useAppSelector(state => state.calibration.knownDistanceM);
  const measurements = useAppSelector(selectPodMeasurements);
  const canSave = useAppSelector(selectCanSaveCalibration);
  const guardTap = useDoubleTapGuard({isMountedByTap: true});
  const [isSaving, setIsSaving] = useState(false);
  const [isCorrecting, setIsCorrecting] = useState(false);
  const formConfig = useDistanceFormConfig(() => setIsCorrecting(false));

  async function saveCalibration() {
    setIsSaving(true);
    const result = await calibration.saveCalibration();
    setIsSaving(false);
    if (result !== 'refused') {
      showPodChangeResult(result, t('calibration.review.saved'));
    }
    if (result === 'done' || result === 'notStored') {
      services.haptics.playHaptic('success');
      onSaved();
    }
  }

  const action: ButtonAction = canSave
    ? {label: t('calibration.review.save'), isLoading: isSaving, onPress: saveCalibration}
    : {label: t('common.tryAgain'), icon: 'refresh', onPress: calibration.discardCalibration};

  return (
    <CalibrationLayout action={{...action, onPress: () => guardTap(action.onPress)}}>
      <Card
        title={
          canSave ? t('calibration.review.title', {distance}) : t('calibration.review.refusedTitle')
        }>
        {canSave ? (
          <Text color="textSecondary">{t('calibration.review.message')}</Text>
        ) : (
          <Banner
            tone="error"
            title={t('calibration.review.refused')}
            message={t('calibration.review.refusedDetail', {distance})}
          />
        )}
        <Button
          variant="secondary"
          size="small"
          label={t('calibration.review.changeDistance')}
          onPress={() => setIsCorrecting(true)}
        />
      </Card>
      {measurements.map(measurement => (
        <PodResultCard key={measurement.pod.id} measurement={measurement} />
      ))}
      <FormSheet
        {...formConfig}
        isVisible={isCorrecting}
        title={t('calibration.review.changeDistanceTitle')}
        onClose={() => setIsCorrecting(false)}>
        {form => (
          <>
            <DistanceFields form={form} />
            <Button label={t('calibration.review.useDistance')} onPress={form.submitForm} />
          </>
        )}
      </FormSheet>
    </CalibrationLayout>
  );
}
