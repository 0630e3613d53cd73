import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {FormSheet} from '../../components/FormSheet';
import {TextField} from '../../components/TextField';
import {editProfile} from '../../core/profile/profile.thunks';
import {MAX_DISPLAY_NAME_LENGTH} from '../../domain/profile/profile';
import {useAppDispatch} from '../../hooks/useCore';

interface DisplayNameSheetProps {
  isVisible: boolean;
  displayName: string;
  onClose(): void;
}

export function DisplayNameSheet({isVisible, displayName, onClose}: DisplayNameSheetProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();

  function saveName(values: {displayName: string}) {
    dispatch(editProfile({displayName: values.displayName.replace(/\s+/g, ' ').trim()}));
    onClose();
  }

  return (
    <FormSheet
      isVisible={isVisible}
      title={t('account.name.title')}
      initialValues={{displayName}}
      onSubmit={saveName}
      onClose={onClose}>
      {form => (
        <>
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
        </>
      )}
    </FormSheet>
  );
}
