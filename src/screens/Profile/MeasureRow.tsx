import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {Button} from '../../components/Button';
import {FormSheet} from '../../components/FormSheet';
import type {IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {TextField} from '../../components/TextField';
import {editProfile} from '../../core/profile/profile.thunks';
import {useAppDispatch, useAppSelector} from '../../hooks/useCore';
import {useUnits} from '../../hooks/useUnits';
import {formatTrimmedNumber} from '../../utils/formatFigures';
import {createNumberSchema, parseNumber} from '../../utils/parseNumber';
import {MEASURES, type MeasureField} from './measures';

/** A number of the profile, and the sheet that edits it. */
export function MeasureRow({field, icon}: {field: MeasureField; icon: IconName}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const measure = MEASURES[field][useUnits()];
  const storedValue = useAppSelector(state => state.profile[field]);
  const [isEditing, setIsEditing] = useState(false);
  const title = t(`profile.measures.${field}.title`);
  const unit = t(`common.units.${measure.unit}`);
  const savedText =
    storedValue === null ? '' : formatTrimmedNumber(storedValue / measure.storedPerUnit);

  function saveMeasure({text}: {text: string}) {
    // The shown value is rounded, so saving it unchanged would alter the stored one.
    if (text !== savedText) {
      const {value} = parseNumber(text);
      dispatch(editProfile({[field]: value === null ? null : value * measure.storedPerUnit}));
    }
    setIsEditing(false);
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={savedText ? `${savedText} ${unit}` : t('profile.notSet')}
        onPress={() => setIsEditing(true)}
      />
      <FormSheet
        isVisible={isEditing}
        title={title}
        initialValues={{text: savedText}}
        validationSchema={object({text: createNumberSchema(measure)})}
        onSubmit={saveMeasure}
        onClose={() => setIsEditing(false)}>
        {form => (
          <>
            <TextField
              autoFocus
              selectTextOnFocus
              inputMode="decimal"
              maxLength={12}
              label={t(`profile.fieldLabels.${measure.unit}`)}
              hint={t(`profile.measures.${field}.hint`)}
              unit={unit}
              value={form.values.text}
              error={form.touched.text && form.errors.text}
              onChangeText={form.handleChange('text')}
              onSubmitEditing={form.submitForm}
            />
            <Button label={t('common.save')} onPress={form.submitForm} />
          </>
        )}
      </FormSheet>
    </>
  );
}
