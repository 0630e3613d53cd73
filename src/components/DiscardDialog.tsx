import {useTranslation} from 'react-i18next';
import {Dialog} from './Dialog';

interface DiscardDialogProps {
  isVisible: boolean;
  title?: string;
  message?: string;
  onKeep(): void;
  onDiscard(): void;
}

/** The question about unsaved input, for `Sheet` and `DiscardDraftDialog`. */
export function DiscardDialog({isVisible, title, message, onKeep, onDiscard}: DiscardDialogProps) {
  const {t} = useTranslation();
  return (
    <Dialog
      isVisible={isVisible}
      icon="pencil-off-outline"
      tone="warning"
      title={title ?? t('common.discardDraft.title')}
      message={message ?? t('common.discardDraft.message')}
      actions={[
        {label: t('common.discardDraft.keepEditing'), onPress: onKeep},
        {label: t('common.discardDraft.discard'), variant: 'dangerText', onPress: onDiscard},
      ]}
      onClose={onKeep}
    />
  );
}
