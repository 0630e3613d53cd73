import type {FormikHelpers} from 'formik';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {FormSheet} from '../../components/FormSheet';
import {TextField} from '../../components/TextField';
import {showToast} from '../../components/Toast';
import {editRun} from '../../core/runs/runs.thunks';
import {MAX_NOTES_LENGTH, MAX_TITLE_LENGTH, type Run} from '../../domain/runs/run';
import {useAppDispatch} from '../../hooks/useCore';

interface EditRunSheetProps {
  run: Run;
  isVisible: boolean;
  onClose(): void;
}

type RunText = Pick<Run, 'title' | 'notes'>;

export function EditRunSheet({run, isVisible, onClose}: EditRunSheetProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();

  async function saveText({title, notes}: RunText, {setStatus}: FormikHelpers<RunText>) {
    const changes = {title: title.replace(/\s+/g, ' ').trim(), notes: notes.trim()};
    try {
      await dispatch(editRun(run.id, changes));
      onClose();
      showToast(t('runDetail.edit.saved'));
    } catch {
      setStatus('failed');
    }
  }

  return (
    <FormSheet
      isVisible={isVisible}
      title={t('runDetail.edit.heading')}
      initialValues={{title: run.title, notes: run.notes}}
      validationSchema={object({
        title: string().trim().required(t('runDetail.edit.titleRequired')),
      })}
      onSubmit={saveText}
      onClose={onClose}>
      {form => (
        <>
          <TextField
            label={t('runDetail.edit.title')}
            value={form.values.title}
            onChangeText={form.handleChange('title')}
            error={form.touched.title && form.errors.title}
            maxLength={MAX_TITLE_LENGTH}
            counterLimit={MAX_TITLE_LENGTH}
            returnKeyType="done"
          />
          <TextField
            multiline
            label={t('runDetail.edit.notes')}
            placeholder={t('runDetail.edit.notesPlaceholder')}
            value={form.values.notes}
            onChangeText={form.handleChange('notes')}
            maxLength={MAX_NOTES_LENGTH}
            counterLimit={MAX_NOTES_LENGTH}
          />
          {form.status === 'failed' && (
            <Banner tone="error" message={t('common.writeFailure.message')} />
          )}
          <Button
            label={t('common.save')}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      )}
    </FormSheet>
  );
}
