import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {IconBadge} from '../../components/IconBadge';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {selectPodActivity} from '../../core/pods/pods.selectors';
import {selectPairedPods} from '../../core/pods/pods.slice';
import {MAX_POD_COUNT} from '../../domain/pods/pairing';
import {useAppSelector, useCore} from '../../hooks/useCore';
import {scaleSize} from '../../theme';
import {BluetoothExplainer} from './BluetoothExplainer';
import {CalibrationCard} from './CalibrationCard';
import {NearbyPodsCard} from './NearbyPodsCard';
import {PodCard} from './PodCard';
import {SwapSidesCard} from './SwapSidesCard';

export function DeviceScreen() {
  const {t} = useTranslation();
  const {podLink} = useCore();
  const pods = useAppSelector(selectPairedPods);
  const activity = useAppSelector(selectPodActivity);
  const bluetooth = useAppSelector(state => state.podStatus.bluetooth);
  const scrollView = useRef<ScrollView>(null);
  const addablePodCount = activity === null ? MAX_POD_COUNT - pods.length : 0;
  const isBluetoothUsable = bluetooth === 'on' || bluetooth === 'unknown';
  const showsNearbyPods = addablePodCount > 0 && isBluetoothUsable;

  useFocusEffect(
    useCallback(() => {
      if (addablePodCount > 0) {
        podLink.startScan();
        return podLink.stopScan;
      }
    }, [addablePodCount, podLink]),
  );
  // The pods' state, and a factor that was just saved, are at the top.
  useFocusEffect(useCallback(() => scrollView.current?.scrollTo({y: 0, animated: false}), []));

  const scanButton = showsNearbyPods && (
    <IconButton
      icon="bluetooth"
      color="onDark"
      label={t('device.scanForPods')}
      onPress={podLink.startScan}
    />
  );

  return (
    <Screen title={t('common.tabs.Device')} actions={scanButton} scrollProps={{ref: scrollView}}>
      <BluetoothExplainer />
      {activity && <Banner message={t(`device.inUse.${activity}`)} />}
      {pods.length === 0 && isBluetoothUsable && (
        <Card>
          <ListRow
            leading={<IconBadge icon="shoe-sneaker" size={scaleSize(56)} />}
            title={t('device.intro.title')}
            subtitle={t('device.intro.message')}
          />
        </Card>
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
