import {useField} from 'formik';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {TextField} from '../../components/TextField';
import type {CadenceRange} from '../../domain/cues/cueSettings';
import {createNumberSchema, parseNumber} from '../../utils/parseNumber';
import {RangeAlertRow} from './RangeAlertRow';

const CADENCE_RULES = {min: 100, max: 250, isInteger: true};
const DEFAULT_RANGE: CadenceRange = {minSpm: 165, maxSpm: 190};

function parseCadence(text = '') {
  return parseNumber(text, CADENCE_RULES).value ?? NaN;
}

function CadenceField({name}: {name: 'lowestCadence' | 'highestCadence'}) {
  const {t} = useTranslation();
  const [{value}, {touched, error}, {setValue}] = useField<string>(name);
  return (
    <TextField
      label={t(`runSettings.alerts.${name}`)}
      unit={t('common.units.spm')}
      keyboardType="number-pad"
      selectTextOnFocus
      value={value}
      error={touched && error}
      onChangeText={text => setValue(text)}
    />
  );
}

interface CadenceAlertRowProps {
  range: CadenceRange | null;
  onChange(range: CadenceRange | null): void;
}

export function CadenceAlertRow({range, onChange}: CadenceAlertRowProps) {
  const {t} = useTranslation();
  const {minSpm, maxSpm} = range ?? DEFAULT_RANGE;
  const schema = object({
    lowestCadence: createNumberSchema(CADENCE_RULES),
    highestCadence: createNumberSchema(CADENCE_RULES).test(
      'order',
      t('runSettings.alerts.cadenceOrder'),
      (text, {parent}) => !(parseCadence(text) <= parseCadence(parent.lowestCadence)),
    ),
  });
  return (
    <RangeAlertRow
      icon="metronome"
      title={t('runSettings.alerts.cadence')}
      hint={t('runSettings.alerts.cadenceHint')}
      rangeText={
        range && t('workouts.range', {min: minSpm, max: maxSpm, unit: t('common.units.spm')})
      }
      initialValues={{lowestCadence: String(minSpm), highestCadence: String(maxSpm)}}
      schema={schema}
      onChange={values =>
        onChange(
          values && {
            minSpm: parseCadence(values.lowestCadence),
            maxSpm: parseCadence(values.highestCadence),
          },
        )
      }>
      <CadenceField name="lowestCadence" />
      <CadenceField name="highestCadence" />
    </RangeAlertRow>
  );
}
