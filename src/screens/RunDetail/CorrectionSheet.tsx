import {useFormik} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {formatChange} from '../../components/run/formatRunValues';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Sheet} from '../../components/Sheet';
import {SwitchRow} from '../../components/SwitchRow';
import {Text} from '../../components/Text';
import {TextField} from '../../components/TextField';
import {showToast} from '../../components/Toast';
import type {AppThunk} from '../../core/core';
import {
  correctRun,
  getPodDistanceM,
  isCorrectionRemembered,
  undoCorrection,
} from '../../core/runs/correction';
import type {Run} from '../../domain/runs/run';
import {getAveragePace} from '../../domain/summary/formulas';
import type {Units} from '../../domain/units';
import {useAppDispatch, useAppSelector} from '../../hooks/useCore';
import {useUnits} from '../../hooks/useUnits';
import {
  formatDistance,
  formatDistanceWithUnit,
  formatPaceWithUnit,
  getDistanceUnit,
} from '../../utils/formatFigures';
import {parseCorrection, type ParsedCorrection} from './correctionForm';

const MAX_DISTANCE_LENGTH = 16;

/** Mounted while it is open, so that each opening starts from the stored distance. */
export function CorrectionSheet({run, onClose}: {run: Run; onClose(): void}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const units = useUnits();
  const treadmillScale = useAppSelector(state => state.settings.treadmillScale);
  const [status, setStatus] = useState<'editing' | 'saving' | 'failed'>('editing');
  const isCorrected = run.distanceScale !== 1;
  const podDistanceM = getPodDistanceM(run);
  const initialDistance = isCorrected ? formatDistance(run.distanceM, units) : '';

  async function saveChange(change: AppThunk<Promise<void>>, successMessage: string) {
    setStatus('saving');
    try {
      await dispatch(change);
      onClose();
      showToast(successMessage);
    } catch {
      setStatus('failed');
    }
  }

  /** A very long run takes seconds to save, and a failure is shown in the sheet. */
  function closeUnlessSaving() {
    if (status !== 'saving') {
      onClose();
    }
  }

  /** The prefilled distance is rounded, so leaving it as it is keeps the exact scale. */
  function readCorrection(distance: string, treadmillUnits: Units): ParsedCorrection {
    return isCorrected && distance === initialDistance && treadmillUnits === units
      ? {distanceScale: run.distanceScale}
      : parseCorrection(distance, run, treadmillUnits);
  }

  const form = useFormik({
    initialValues: {
      distance: initialDistance,
      treadmillUnits: units,
      shouldRemember: isCorrectionRemembered(run, treadmillScale),
    },
    validate({distance, treadmillUnits}) {
      const {error} = readCorrection(distance, treadmillUnits);
      return error === undefined ? {} : {distance: error};
    },
    async onSubmit({distance, treadmillUnits, shouldRemember}) {
      const {distanceScale = run.distanceScale} = readCorrection(distance, treadmillUnits);
      const change = correctRun(run, distanceScale, {shouldRemember});
      await saveChange(change, t('runDetail.correction.saved'));
    },
  });
  const {distance, treadmillUnits, shouldRemember} = form.values;
  const {distanceScale} = readCorrection(distance, treadmillUnits);
  const hint =
    distanceScale === undefined
      ? t('runDetail.correction.podDistance', {
          distance: formatDistanceWithUnit(podDistanceM, treadmillUnits),
        })
      : t('runDetail.correction.preview', {
          change: formatChange((distanceScale - 1) * 100, 1),
          pace: formatPaceWithUnit(
            getAveragePace(run.durationS, podDistanceM * distanceScale),
            units,
          ),
        });

  return (
    <Sheet
      isVisible
      title={t('runDetail.actions.correct')}
      hasDraft={form.dirty && status !== 'saving'}
      onClose={closeUnlessSaving}>
      <TextField
        label={t('runDetail.correction.field')}
        unit={getDistanceUnit(treadmillUnits)}
        inputMode="decimal"
        returnKeyType="done"
        maxLength={MAX_DISTANCE_LENGTH}
        value={distance}
        onChangeText={form.handleChange('distance')}
        hint={hint}
        error={form.touched.distance && form.errors.distance}
      />
      <SegmentedControl
        label={t('runDetail.correction.unitsLabel')}
        options={(['km', 'mi'] as const).map(value => ({
          value,
          label: t(`runDetail.correction.units.${value}`),
        }))}
        value={treadmillUnits}
        onChange={value => form.setFieldValue('treadmillUnits', value)}
      />
      <Text variant="caption" color="textSecondary">
        {t('runDetail.correction.explanation')}
      </Text>
      <SwitchRow
        title={t('runDetail.correction.remember')}
        subtitle={t('runDetail.correction.rememberDetail')}
        value={shouldRemember}
        onChange={value => form.setFieldValue('shouldRemember', value)}
      />
      {status === 'failed' && (
        <Banner
          tone="error"
          message={t(`runDetail.correction.${run.isDownloaded ? 'failed' : 'notDownloaded'}`)}
        />
      )}
      <Button
        label={t('common.save')}
        isLoading={form.isSubmitting}
        isDisabled={status === 'saving'}
        onPress={form.submitForm}
      />
      {isCorrected && (
        <Button
          variant="text"
          label={t('runDetail.correction.undo')}
          isDisabled={status === 'saving'}
          onPress={() => saveChange(undoCorrection(run), t('runDetail.correction.undone'))}
        />
      )}
    </Sheet>
  );
}
