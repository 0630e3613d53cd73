import {useFormik} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {Sheet} from '../../components/Sheet';
import {TextField} from '../../components/TextField';
import {editProfile} from '../../core/profile/profile.thunks';
import {MAX_DISPLAY_NAME_LENGTH} from '../../domain/profile/profile';
import {useAppDispatch} from '../../hooks/useCore';

interface DisplayNameSheetProps {
  displayName: string;
  onClose(): void;
}

export function DisplayNameSheet({displayName, onClose}: DisplayNameSheetProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const form = useFormik({
    initialValues: {displayName},
    onSubmit(values) {
      dispatch(editProfile({displayName: values.displayName.replace(/\s+/g, ' ').trim()}));
      onClose();
    },
  });
  const keepEditing = () => setIsConfirmingDiscard(false);

  return (
    <Sheet
      isVisible
      title={t('account.name.title')}
      onClose={form.dirty ? () => setIsConfirmingDiscard(true) : onClose}>
      <TextField
        autoFocus
        label={t('account.name.label')}
        value={form.values.displayName}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        counterLimit={MAX_DISPLAY_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        onChangeText={form.handleChange('displayName')}
        onSubmitEditing={form.submitForm}
      />
      <Button label={t('common.save')} onPress={form.submitForm} />
      <Dialog
        isVisible={isConfirmingDiscard}
        title={t('account.discard.title')}
        actions={[
          {label: t('account.discard.keepEditing'), onPress: keepEditing},
          {label: t('account.discard.confirm'), variant: 'dangerText', onPress: onClose},
        ]}
        onClose={keepEditing}
      />
    </Sheet>
  );
}
