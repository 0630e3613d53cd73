import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {useAppSelector, useCore} from '../../hooks/useCore';
import {useSystemSettings} from '../../hooks/useSystemSettings';

/** Says why no pod can be reached, and how to fix it. Draws nothing while Bluetooth works. */
export function BluetoothExplainer() {
  const {t} = useTranslation();
  const {podLink} = useCore();
  const {openAppSettings, openBluetoothSettings} = useSystemSettings();
  const bluetooth = useAppSelector(state => state.podStatus.bluetooth);
  const permission = useAppSelector(state => state.podStatus.permission);

  if (bluetooth === 'on' || bluetooth === 'unknown') {
    return null;
  }
  if (permission === 'requestable') {
    return (
      <EmptyState
        icon="bluetooth"
        title={t('device.bluetooth.requestable.title')}
        message={t('device.bluetooth.requestable.message')}
        action={{
          label: t('device.bluetooth.requestable.action'),
          onPress: podLink.requestPermission,
        }}
      />
    );
  }

  const settingsAction = {
    label: t('common.openSettings'),
    onPress: bluetooth === 'off' ? openBluetoothSettings : openAppSettings,
  };
  return (
    <EmptyState
      icon="bluetooth-off"
      tone="warning"
      title={t(`device.bluetooth.${bluetooth}.title`)}
      message={t(`device.bluetooth.${bluetooth}.message`)}
      action={bluetooth === 'unsupported' ? undefined : settingsAction}
    />
  );
}
