import {
  FormikProvider,
  useFormik,
  type FormikConfig,
  type FormikProps,
  type FormikValues,
} from 'formik';
import {useEffect, useEffectEvent, type ReactNode} from 'react';
import {Sheet} from './Sheet';

interface FormSheetProps<Values> extends Pick<
  FormikConfig<Values>,
  'initialValues' | 'validationSchema' | 'onSubmit'
> {
  isVisible: boolean;
  title: string;
  onClose(): void;
  children(form: FormikProps<Values>): ReactNode;
}

/** A form that starts from `initialValues` at each opening, and asks before dropping a change. */
export function FormSheet<Values extends FormikValues>(props: FormSheetProps<Values>) {
  const {isVisible, title, onClose, children, ...formConfig} = props;
  const form = useFormik(formConfig);
  const resetForm = useEffectEvent(() => form.resetForm({values: formConfig.initialValues}));

  useEffect(() => {
    if (isVisible) {
      resetForm();
    }
  }, [isVisible]);

  return (
    <Sheet isVisible={isVisible} title={title} hasDraft={form.dirty} onClose={onClose}>
      <FormikProvider value={form}>{children(form)}</FormikProvider>
    </Sheet>
  );
}
