import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, type ButtonAction} from '../../components/Button';
import {Icon, type IconName} from '../../components/Icon';
import {Text} from '../../components/Text';
import {selectGpsStatus} from '../../core/recording/recording.slice';
import {selectReadiness} from '../../core/runStatus/readiness.selectors';
import {useAppSelector, useCore} from '../../hooks/useCore';
import {useSystemSettings} from '../../hooks/useSystemSettings';
import type {home} from '../../i18n/en/home';
import {sizes, spacing, type ColorName} from '../../theme';
import type {GpsSearch} from './useGpsSearch';

type Status = keyof typeof home.readiness;

const STATUS_STYLES: Record<Status, {icon: IconName; color: ColorName}> = {
  bluetoothOff: {icon: 'bluetooth-off', color: 'error'},
  bluetoothDenied: {icon: 'bluetooth-off', color: 'error'},
  bluetoothUnsupported: {icon: 'bluetooth-off', color: 'error'},
  waitingForPod: {icon: 'bluetooth-connect', color: 'warning'},
  waitingForPods: {icon: 'bluetooth-connect', color: 'warning'},
  waitingForLeftPod: {icon: 'bluetooth-connect', color: 'warning'},
  waitingForRightPod: {icon: 'bluetooth-connect', color: 'warning'},
  waitingForGps: {icon: 'crosshairs-gps', color: 'warning'},
  lowBattery: {icon: 'battery-alert-variant-outline', color: 'warning'},
  locationRefused: {icon: 'map-marker-off', color: 'warning'},
  ready: {icon: 'check-circle', color: 'success'},
  readyWithGps: {icon: 'check-circle', color: 'success'},
};

export function ReadinessRow({gpsSearch}: {gpsSearch: GpsSearch}) {
  const {t} = useTranslation();
  const {podLink} = useCore();
  const {openAppSettings, openBluetoothSettings} = useSystemSettings();
  const canRequestBluetooth = useAppSelector(state => state.podStatus.permission === 'requestable');
  const readiness = useAppSelector(selectReadiness);
  const hasGps = useAppSelector(selectGpsStatus) === 'ready';
  if (readiness === 'noPod') {
    return null;
  }

  const readyStatus = hasGps ? 'readyWithGps' : 'ready';
  const statusWithPods = gpsSearch.isRefused ? 'locationRefused' : readyStatus;
  const status = readiness === 'ready' ? statusWithPods : readiness;
  const {icon, color} = STATUS_STYLES[status];

  function openLocationSettings() {
    gpsSearch.clearRefusal();
    openAppSettings();
  }

  const findGps = gpsSearch.canStart
    ? {label: t('home.findGps'), onPress: gpsSearch.startSearch}
    : undefined;
  const actions: Partial<Record<Status, ButtonAction>> = {
    bluetoothOff: {label: t('home.settings'), onPress: openBluetoothSettings},
    bluetoothDenied: canRequestBluetooth
      ? {label: t('home.allow'), onPress: podLink.requestPermission}
      : {label: t('home.settings'), onPress: openAppSettings},
    locationRefused: {label: t('home.settings'), onPress: openLocationSettings},
    lowBattery: findGps,
    ready: findGps,
  };
  const action = actions[status];

  return (
    <View style={styles.row}>
      <Icon name={icon} size={18} color={color} />
      <Text
        aria-live="polite"
        variant="label"
        color={color}
        style={action ? styles.textBesideAction : styles.text}>
        {t(`home.readiness.${status}`)}
      </Text>
      {action && <Button variant="secondary" size="small" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + spacing.xxs,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.xs,
    paddingLeft: spacing.xs,
  },
  text: {flexShrink: 1},
  textBesideAction: {flex: 1},
});
