import type {FormikProps} from 'formik';
import {useTranslation} from 'react-i18next';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Text} from '../../components/Text';
import {TextField} from '../../components/TextField';
import type {DistanceValues} from './useDistanceFormConfig';

export function DistanceFields({form}: {form: FormikProps<DistanceValues>}) {
  const {t} = useTranslation();
  const {values, touched, errors} = form;
  return (
    <>
      <SegmentedControl
        label={t('calibration.distance.label')}
        options={[
          {value: 'trackLap', label: t('calibration.distance.trackLap')},
          {value: 'custom', label: t('calibration.distance.custom')},
        ]}
        value={values.kind}
        onChange={kind => form.setFieldValue('kind', kind)}
      />
      {values.kind === 'custom' ? (
        <TextField
          label={t('calibration.distance.customLabel')}
          hint={t('calibration.distance.customHint')}
          unit={t('common.units.m')}
          inputMode="decimal"
          returnKeyType="done"
          maxLength={12}
          value={values.customText}
          error={touched.customText && errors.customText}
          onChangeText={form.handleChange('customText')}
          onBlur={() => form.setFieldTouched('customText')}
        />
      ) : (
        <Text color="textSecondary">{t('calibration.distance.trackLapHint')}</Text>
      )}
    </>
  );
}
