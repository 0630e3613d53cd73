import {usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../../components/Dialog';
import {useAppNavigation} from '../../hooks/useAppNavigation';

/** Asks before any navigation that would drop the typed text. */
export function DiscardFeedbackDialog({hasDraft}: {hasDraft: boolean}) {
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
      title={t('feedback.discard.title')}
      message={t('feedback.discard.message')}
      actions={[
        {label: t('feedback.discard.keepEditing'), onPress: keepEditing},
        {label: t('feedback.discard.confirm'), variant: 'dangerText', onPress: discardDraft},
      ]}
      onClose={keepEditing}
    />
  );
}
