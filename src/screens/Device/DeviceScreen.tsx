import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {selectPodActivity} from '../../core/pods/pods.selectors';
import {selectPairedPods} from '../../core/pods/pods.slice';
import {MAX_POD_COUNT} from '../../domain/pods/pairing';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector, useCore} from '../../hooks/useCore';
import {BluetoothExplainer} from './BluetoothExplainer';
import {CalibrationCard} from './CalibrationCard';
import {NearbyPodsCard} from './NearbyPodsCard';
import {PodCard} from './PodCard';
import {SwapSidesCard} from './SwapSidesCard';

export function DeviceScreen() {
  const {t} = useTranslation();
  const {podLink} = useCore();
  const navigation = useAppNavigation();
  const pods = useAppSelector(selectPairedPods);
  const activity = useAppSelector(selectPodActivity);
  const bluetooth = useAppSelector(state => state.podStatus.bluetooth);
  const canAddPod = pods.length < MAX_POD_COUNT && activity === null;
  const isBluetoothUsable = bluetooth === 'on' || bluetooth === 'unknown';
  const showsNearbyPods = canAddPod && isBluetoothUsable;

  useFocusEffect(
    useCallback(() => {
      if (canAddPod) {
        podLink.startScan();
        return podLink.stopScan;
      }
    }, [canAddPod, podLink]),
  );

  const scanButton = showsNearbyPods && (
    <IconButton
      icon="bluetooth"
      color="onDark"
      label={t('device.scanForPods')}
      onPress={podLink.startScan}
    />
  );
  const calibrationAction = {
    label: t('device.inUse.openCalibration'),
    onPress: () => navigation.navigate('Calibration'),
  };

  return (
    <Screen title={t('common.tabs.Device')} actions={scanButton}>
      <BluetoothExplainer />
      {activity && (
        <Banner
          message={t(`device.inUse.${activity}`)}
          action={activity === 'calibration' ? calibrationAction : undefined}
        />
      )}
      {pods.length === 0 && isBluetoothUsable && (
        <EmptyState
          icon="shoe-sneaker"
          title={t('device.intro.title')}
          message={t('device.intro.message')}
        />
      )}
      {pods.map(pod => (
        <PodCard key={pod.id} pod={pod} isLocked={activity !== null} />
      ))}
      {showsNearbyPods && <NearbyPodsCard />}
      {pods.length === MAX_POD_COUNT && activity === null && <SwapSidesCard />}
      {pods.length > 0 && activity === null && <CalibrationCard pods={pods} />}
    </Screen>
  );
}
