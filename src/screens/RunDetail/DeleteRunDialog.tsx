import {useTranslation} from 'react-i18next';
import {Dialog} from '../../components/Dialog';
import type {Run} from '../../domain/runs/run';

interface DeleteRunDialogProps {
  run: Run;
  isVisible: boolean;
  onConfirm(): void;
  onClose(): void;
}

export function DeleteRunDialog({run, isVisible, onConfirm, onClose}: DeleteRunDialogProps) {
  const {t} = useTranslation();
  const messageKey = run.userId === null ? 'message' : 'accountMessage';
  return (
    <Dialog
      isVisible={isVisible}
      icon="delete-outline"
      tone="error"
      title={t('runDetail.delete.title')}
      message={t(`runDetail.delete.${messageKey}`, {title: run.title})}
      actions={[
        {label: t('common.delete'), variant: 'danger', onPress: onConfirm},
        {label: t('common.cancel'), onPress: onClose},
      ]}
      onClose={onClose}
    />
  );
}
