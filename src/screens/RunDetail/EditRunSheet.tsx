import {useFormik} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {Sheet} from '../../components/Sheet';
import {TextField} from '../../components/TextField';
import {showToast} from '../../components/Toast';
import {editRun} from '../../core/runs/runs.thunks';
import {MAX_NOTES_LENGTH, MAX_TITLE_LENGTH, type Run} from '../../domain/runs/run';
import {useAppDispatch} from '../../hooks/useCore';

/** Mounted while it is open, so that each opening starts from the stored text. */
export function EditRunSheet({run, onClose}: {run: Run; onClose(): void}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const form = useFormik({
    initialValues: {title: run.title, notes: run.notes},
    validationSchema: object({title: string().trim().required(t('runDetail.edit.titleRequired'))}),
    async onSubmit({title, notes}) {
      const changes = {title: title.replace(/\s+/g, ' ').trim(), notes: notes.trim()};
      try {
        await dispatch(editRun(run.id, changes));
        onClose();
        showToast(t('runDetail.edit.saved'));
      } catch {
        setHasSaveFailed(true);
      }
    },
  });

  function requestClose() {
    const {title, notes} = form.values;
    if (form.dirty && (title !== run.title || notes !== run.notes)) {
      setIsAskingToDiscard(true);
    } else {
      onClose();
    }
  }
  const keepEditing = () => setIsAskingToDiscard(false);

  return (
    <Sheet isVisible title={t('runDetail.edit.heading')} onClose={requestClose}>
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
      {hasSaveFailed && <Banner tone="error" message={t('common.writeFailure.message')} />}
      <Button label={t('common.save')} isLoading={form.isSubmitting} onPress={form.submitForm} />
      <Dialog
        isVisible={isAskingToDiscard}
        icon="pencil-off-outline"
        tone="warning"
        title={t('runDetail.edit.discardTitle')}
        message={t('runDetail.edit.discardMessage')}
        actions={[
          {label: t('runDetail.edit.keepEditing'), onPress: keepEditing},
          {label: t('runDetail.edit.discard'), variant: 'dangerText', onPress: onClose},
        ]}
        onClose={keepEditing}
      />
    </Sheet>
  );
}
