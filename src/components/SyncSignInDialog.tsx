import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '../hooks/useAppNavigation';
import {Dialog} from './Dialog';

interface SyncSignInDialogProps {
  isVisible: boolean;
  onClose(): void;
}

/** What a guest gets in place of a sync. */
export function SyncSignInDialog({isVisible, onClose}: SyncSignInDialogProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  function openSignIn() {
    onClose();
    navigation.navigate('SignIn');
  }

  return (
    <Dialog
      isVisible={isVisible}
      icon="cloud-upload-outline"
      title={t('sync.signInPrompt.title')}
      message={t('sync.signInPrompt.message')}
      actions={[
        {label: t('sync.signInPrompt.signIn'), onPress: openSignIn},
        {label: t('common.notNow'), onPress: onClose},
      ]}
      onClose={onClose}
    />
  );
}
