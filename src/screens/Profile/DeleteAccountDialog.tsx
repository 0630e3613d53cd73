import {useFormik} from 'formik';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';
import {Banner} from '../../components/Banner';
import {Dialog} from '../../components/Dialog';
import {TextField} from '../../components/TextField';
import {showToast} from '../../components/Toast';
import {selectIsDeleting} from '../../core/account/account.slice';
import {deleteAccount} from '../../core/account/signOut.thunks';
import {useAppDispatch, useAppSelector} from '../../hooks/useCore';
import {normalizeTypedText} from '../../utils/parseNumber';

export function DeleteAccountDialog({onClose}: {onClose(): void}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(state => state.app.isOnline);
  // A deletion that has started was already confirmed.
  const isConfirmed = useAppSelector(selectIsDeleting);
  const word = t('account.deletion.confirmationWord');
  const form = useFormik({
    initialValues: {confirmation: ''},
    validationSchema: object({
      confirmation: string().test(
        'word',
        t('account.deletion.mismatch', {word}),
        text => isConfirmed || normalizeTypedText(text ?? '').toUpperCase() === word,
      ),
    }),
    async onSubmit() {
      const result = await dispatch(deleteAccount());
      if (result === 'done') {
        onClose();
        showToast(t('account.deletion.done'));
      } else if (result === 'signInRequired') {
        onClose();
        showToast(t('account.deletion.aborted'), 'error');
      }
    },
  });
  const hasFailed = isConfirmed && !form.isSubmitting;

  return (
    <Dialog
      isVisible
      icon="trash-can-outline"
      tone="error"
      title={t('account.deletion.title')}
      message={t('account.deletion.message')}
      actions={[
        {
          label: hasFailed ? t('common.tryAgain') : t('account.deletion.action'),
          variant: 'danger',
          isLoading: form.isSubmitting,
          isDisabled: !isOnline,
          onPress: form.submitForm,
        },
        {
          label: hasFailed ? t('common.close') : t('common.cancel'),
          isDisabled: form.isSubmitting,
          onPress: onClose,
        },
      ]}
      onClose={onClose}>
      {hasFailed && <Banner tone="error" message={t('account.deletion.failed')} />}
      {!isConfirmed && !isOnline && (
        <Banner tone="warning" message={t('account.deletion.offline')} />
      )}
      {!isConfirmed && isOnline && (
        <TextField
          label={t('account.deletion.label', {word})}
          error={form.touched.confirmation && form.errors.confirmation}
          value={form.values.confirmation}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
          onChangeText={form.handleChange('confirmation')}
        />
      )}
    </Dialog>
  );
}
