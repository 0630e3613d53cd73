import {Fragment, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Divider} from '../../components/Divider';
import {showPodChangeResult} from '../../components/showPodChangeResult';
import {Text} from '../../components/Text';
import type {PairingRequest} from '../../core/pods/podLink';
import {selectUnpairedNearbyPods} from '../../core/pods/pods.selectors';
import {selectPairedPods} from '../../core/pods/pods.slice';
import type {ConnectFailure} from '../../core/pods/podSession';
import {listAvailableSides} from '../../domain/pods/pairing';
import {useAppSelector, useCore} from '../../hooks/useCore';
import {colors, spacing} from '../../theme';
import {NearbyPodRow} from './NearbyPodRow';
import {SideSheet} from './SideSheet';

type Candidate = Omit<PairingRequest, 'side'>;

export function NearbyPodsCard() {
  const {t} = useTranslation();
  const {podLink, services} = useCore();
  const pairedPods = useAppSelector(selectPairedPods);
  const nearbyPods = useAppSelector(selectUnpairedNearbyPods);
  const scanPhase = useAppSelector(state => state.podStatus.scanPhase);
  const pairingPodId = useAppSelector(state => state.podStatus.pairingPodId);
  const [candidate, setCandidate] = useState<Candidate>({id: '', name: ''});
  const [isChoosingSide, setIsChoosingSide] = useState(false);
  const [failure, setFailure] = useState<{name: string; reason: ConnectFailure} | null>(null);
  // The screen has requested a scan, so `idle` lasts only until Bluetooth is ready.
  const isScanning = scanPhase === 'scanning' || scanPhase === 'idle';
  const isFirstPod = pairedPods.length === 0;

  async function pairPod(request: PairingRequest) {
    const {name} = request;
    setIsChoosingSide(false);
    setFailure(null);
    const result = await podLink.pairPod(request);
    if (result === 'unreachable' || result === 'unsupported') {
      services.haptics.playHaptic('warning');
      setFailure({name, reason: result});
    } else if (result !== 'conflict') {
      showPodChangeResult(result, t('device.pair.done', {name}));
    }
  }

  function selectPod(pod: Candidate) {
    const [firstSide, ...otherSides] = listAvailableSides(pairedPods);
    if (firstSide && otherSides.length === 0) {
      void pairPod({...pod, side: firstSide});
    } else {
      setCandidate(pod);
      setIsChoosingSide(true);
    }
  }

  function scanAgain() {
    setFailure(null);
    podLink.startScan();
  }

  function getStatusText() {
    if (isScanning) {
      return t('device.nearby.scanning');
    }
    const hasFoundNone = scanPhase === 'finished' && nearbyPods.length === 0;
    return hasFoundNone && !isFirstPod ? t('device.nearby.noOtherFound') : undefined;
  }

  return (
    <Card title={t('device.nearby.title')} accessory={getStatusText()}>
      {(!isFirstPod || nearbyPods.length > 1) && (
        <Text variant="caption" color="textSecondary">
          {t(isFirstPod ? 'device.nearby.firstPodHint' : 'device.nearby.secondPodHint')}
        </Text>
      )}
      {failure && (
        <Banner
          tone="error"
          title={t('device.pair.failedTitle', {name: failure.name})}
          message={t(`device.pair.failures.${failure.reason}`)}
        />
      )}
      {nearbyPods.map(({id, name: advertisedName, rssiDbm}) => {
        const name = advertisedName || t('device.nearby.unnamed');
        return (
          <Fragment key={id}>
            <Divider />
            <NearbyPodRow
              name={name}
              rssiDbm={rssiDbm}
              isPairing={id === pairingPodId}
              isDisabled={pairingPodId !== null}
              onPair={() => selectPod({id, name})}
            />
          </Fragment>
        );
      })}
      {isFirstPod && nearbyPods.length === 0 && isScanning && (
        <View style={styles.searching}>
          <ActivityIndicator aria-hidden size="large" color={colors.primary} />
          <Text color="textSecondary" align="center">
            {t('device.nearby.searching')}
          </Text>
        </View>
      )}
      {isFirstPod && nearbyPods.length === 0 && scanPhase === 'finished' && (
        <Banner
          tone="neutral"
          icon="magnify"
          title={t('device.nearby.noneFound.title')}
          message={t('device.nearby.noneFound.message')}
        />
      )}
      {(scanPhase === 'failed' || scanPhase === 'locationOff') && (
        <Banner
          tone="warning"
          title={t(`device.nearby.${scanPhase}.title`)}
          message={t(`device.nearby.${scanPhase}.message`)}
        />
      )}
      {!isScanning && (
        <Button
          variant={isFirstPod && nearbyPods.length === 0 ? 'primary' : 'secondary'}
          size="small"
          icon="refresh"
          label={t('device.nearby.scanAgain')}
          onPress={scanAgain}
        />
      )}
      <SideSheet
        isVisible={isChoosingSide}
        podName={candidate.name}
        pairedPods={pairedPods}
        onSelect={side => pairPod({...candidate, side})}
        onClose={() => setIsChoosingSide(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  searching: {alignItems: 'center', gap: spacing.md, padding: spacing.xl},
});
