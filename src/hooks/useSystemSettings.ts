import {useTranslation} from 'react-i18next';
import {showToast} from '../components/Toast';
import {useCore} from './useCore';

/** Opens pages of the phone's Settings, and tells the user if that fails. */
export function useSystemSettings() {
  const {t} = useTranslation();
  const {permissions} = useCore().services;
  const showFailure = () => showToast(t('common.settingsFailed'), 'error');
  return {
    openAppSettings: () => void permissions.openAppSettings().catch(showFailure),
    openBluetoothSettings: () => void permissions.openBluetoothSettings().catch(showFailure),
  };
}
