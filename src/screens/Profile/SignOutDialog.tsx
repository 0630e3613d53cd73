import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Dialog} from '../../components/Dialog';
import {showToast} from '../../components/Toast';
import {signOut} from '../../core/account/signOut.thunks';
import {selectRunSyncCounts} from '../../core/sync/sync.selectors';
import {useAppDispatch, useAppSelector} from '../../hooks/useCore';

export function SignOutDialog({onClose}: {onClose(): void}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {unsyncedCount} = useAppSelector(selectRunSyncCounts);
  const [phase, setPhase] = useState<'asking' | 'busy' | 'failed'>('asking');

  async function confirmSignOut() {
    setPhase('busy');
    if ((await dispatch(signOut())) === 'done') {
      onClose();
      showToast(t('account.signOut.done'));
    } else {
      setPhase('failed');
    }
  }

  return (
    <Dialog
      isVisible
      icon="logout"
      title={t('account.signOut.title')}
      message={t('account.signOut.message')}
      actions={[
        {
          label: phase === 'failed' ? t('common.tryAgain') : t('account.signOut.action'),
          isLoading: phase === 'busy',
          onPress: confirmSignOut,
        },
        {
          label: phase === 'failed' ? t('common.close') : t('common.cancel'),
          isDisabled: phase === 'busy',
          onPress: onClose,
        },
      ]}
      onClose={onClose}>
      {phase === 'failed' && <Banner tone="error" message={t('account.signOut.failed')} />}
      {phase !== 'failed' && unsyncedCount > 0 && (
        <Banner tone="warning" message={t('account.signOut.unsynced', {count: unsyncedCount})} />
      )}
    </Dialog>
  );
}
