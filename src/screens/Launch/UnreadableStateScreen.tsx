import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../../components/Dialog';
import {EmptyState} from '../../components/EmptyState';
import {useCore} from '../../hooks/useCore';
import {LaunchLayout} from './LaunchLayout';

export function UnreadableStateScreen() {
  const {t} = useTranslation();
  const core = useCore();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);
  return (
    <LaunchLayout>
      <EmptyState
        icon="database-alert-outline"
        tone="warning"
        title={t('common.launch.unreadableTitle')}
        message={t('common.launch.unreadableMessage')}
        action={{label: t('common.tryAgain'), onPress: () => core.launch()}}
        secondaryAction={{label: t('common.launch.continue'), onPress: () => setIsConfirming(true)}}
      />
      <Dialog
        isVisible={isConfirming}
        title={t('common.launch.confirmTitle')}
        message={t('common.launch.confirmMessage')}
        onClose={closeDialog}
        actions={[
          {
            label: t('common.launch.confirm'),
            variant: 'danger',
            onPress: () => core.launch({archiveUnreadable: true}),
          },
          {label: t('common.cancel'), onPress: closeDialog},
        ]}
      />
    </LaunchLayout>
  );
}
