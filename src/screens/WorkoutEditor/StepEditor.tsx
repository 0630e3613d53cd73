import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {SegmentedControl} from '../../components/SegmentedControl';
import {SwitchRow} from '../../components/SwitchRow';
import {Text} from '../../components/Text';
import {TextField} from '../../components/TextField';
import {ClockField, PaceRangeFields} from '../../components/workout/ClockField';
import {useUnits} from '../../hooks/useUnits';
import type {StepValues} from './stepForm';

const END_TYPES = ['distance', 'time', 'lap'] as const;

interface StepEditorProps {
  /** Absent for a step that a workout cannot do without. */
  onRemove?(): void;
}

/** The fields and buttons of the enclosing step form. */
export function StepEditor({onRemove}: StepEditorProps) {
  const {t} = useTranslation();
  const units = useUnits();
  const form = useFormikContext<StepValues>();
  const {values, errors, touched, setFieldValue} = form;
  return (
    <>
      <SegmentedControl
        label={t('workouts.step.endsBy')}
        options={END_TYPES.map(value => ({value, label: t(`workouts.step.ends.${value}`)}))}
        value={values.endType}
        onChange={endType => setFieldValue('endType', endType)}
      />
      {values.endType === 'distance' && (
        <>
          <TextField
            label={t('common.figures.distance')}
            unit={t(`common.units.${values.distanceUnit}`)}
            keyboardType={values.distanceUnit === 'm' ? 'number-pad' : 'decimal-pad'}
            selectTextOnFocus
            value={values.distance}
            error={touched.distance && errors.distance}
            onChangeText={form.handleChange('distance')}
          />
          <SegmentedControl
            label={t('workouts.step.unit')}
            options={(['m', units] as const).map(value => ({
              value,
              label: t(`workouts.step.units.${value}`),
            }))}
            value={values.distanceUnit}
            onChange={unit => setFieldValue('distanceUnit', unit)}
          />
        </>
      )}
      {values.endType === 'time' && (
        <ClockField name="duration" label={t('workouts.step.duration')} />
      )}
      {values.endType === 'lap' && <Text color="textSecondary">{t('workouts.step.lapHint')}</Text>}
      <SwitchRow
        icon="speedometer"
        title={t('workouts.step.target')}
        subtitle={t('workouts.step.targetHint')}
        value={values.hasTarget}
        onChange={hasTarget => setFieldValue('hasTarget', hasTarget)}
      />
      {values.hasTarget && <PaceRangeFields />}
      <Button label={t('common.done')} onPress={form.submitForm} />
      {onRemove && (
        <Button variant="dangerText" label={t('workouts.step.remove')} onPress={onRemove} />
      )}
    </>
  );
}
