import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../components/Toast';
import {selectSyncStatus} from '../core/sync/sync.selectors';
import {useCore} from './useCore';

/** A sync that the user asks for, with its outcome in a toast. A guest gets `signInPrompt`. */
export function useManualSync() {
  const {t} = useTranslation();
  const {syncEngine, getState} = useCore();
  const [isSyncing, setIsSyncing] = useState(false);
  const [isPromptVisible, setIsPromptVisible] = useState(false);

  async function requestSync() {
    setIsSyncing(true);
    await syncEngine.syncNow();
    setIsSyncing(false);
    switch (selectSyncStatus(getState())) {
      case 'guest':
      case 'signedOut':
        return setIsPromptVisible(true);
      case 'offline':
        return showToast(t('history.offline'), 'info');
      case 'failed':
      case 'retrying':
        return showToast(t('sync.failedDetail'), 'error');
      case 'synced':
        return showToast(t('sync.statuses.synced'));
    }
  }

  return {
    isSyncing,
    requestSync,
    signInPrompt: {isVisible: isPromptVisible, onClose: () => setIsPromptVisible(false)},
  };
}
