import type {FormikValues} from 'formik';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {AnyObjectSchema} from 'yup';
import {Button} from '../../components/Button';
import {FormSheet} from '../../components/FormSheet';
import type {IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';

interface RangeAlertRowProps<Values> {
  icon: IconName;
  title: string;
  hint: string;
  /** Null while the alert is off. */
  rangeText: string | null;
  initialValues: Values;
  schema: AnyObjectSchema;
  /** Null turns the alert off. */
  onChange(values: Values | null): void;
  /** The form's fields. */
  children: ReactNode;
}

/** An alert whose range is edited in a sheet. */
export function RangeAlertRow<Values extends FormikValues>(props: RangeAlertRowProps<Values>) {
  const {icon, title, hint, rangeText, initialValues, schema, onChange, children} = props;
  const {t} = useTranslation();
  const [isEditing, setIsEditing] = useState(false);

  function applyValues(values: Values | null) {
    setIsEditing(false);
    onChange(values);
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={rangeText ?? hint}
        value={t(rangeText ? 'runSettings.alerts.on' : 'runSettings.alerts.off')}
        onPress={() => setIsEditing(true)}
      />
      <FormSheet
        isVisible={isEditing}
        title={title}
        initialValues={initialValues}
        validationSchema={schema}
        onSubmit={applyValues}
        onClose={() => setIsEditing(false)}>
        {({submitForm}) => (
          <>
            {children}
            <Button label={t('common.save')} onPress={submitForm} />
            {rangeText && (
              <Button
                variant="dangerText"
                label={t('runSettings.alerts.turnOff')}
                onPress={() => applyValues(null)}
              />
            )}
          </>
        )}
      </FormSheet>
    </>
  );
}
