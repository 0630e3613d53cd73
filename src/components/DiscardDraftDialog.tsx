import {usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from './Dialog';
import {useAppNavigation} from '../hooks/useAppNavigation';

interface DiscardDraftDialogProps {
  hasDraft: boolean;
  title: string;
  message: string;
}

/** Asks before any navigation that would drop the typed text. */
export function DiscardDraftDialog({hasDraft, title, message}: DiscardDraftDialogProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasDraft, ({data}) => setBlockedAction(data.action));
  const keepEditing = () => setBlockedAction(null);

  function discardDraft() {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <Dialog
      isVisible={blockedAction !== null}
      title={title}
      message={message}
      actions={[
        {label: t('workouts.editor.keepEditing'), onPress: keepEditing},
        {label: t('workouts.editor.discard'), variant: 'dangerText', onPress: discardDraft},
      ]}
      onClose={keepEditing}
    />
  );
}
