import {usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useState} from 'react';
import {useAppNavigation} from '../hooks/useAppNavigation';
import {DiscardDialog} from './DiscardDialog';

interface DiscardDraftDialogProps {
  hasDraft: boolean;
  title?: string;
  message?: string;
}

/** Asks before any navigation that would drop the typed text. */
export function DiscardDraftDialog({hasDraft, ...texts}: DiscardDraftDialogProps) {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasDraft, ({data}) => setBlockedAction(data.action));

  function discardDraft() {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <DiscardDialog
      {...texts}
      isVisible={blockedAction !== null}
      onKeep={() => setBlockedAction(null)}
      onDiscard={discardDraft}
    />
  );
}
