import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {showPodChangeResult} from '../../components/showPodChangeResult';
import {Text} from '../../components/Text';
import {swapPodSides} from '../../core/pods/pods.thunks';
import {useCore} from '../../hooks/useCore';

const DOUBLE_TAP_INTERVAL_MS = 500;

export function SwapSidesCard() {
  const {t} = useTranslation();
  const {dispatch, services} = useCore();
  const lastSwapMs = useRef(-Infinity);

  async function swapSides() {
    const nowMs = services.clock.getMonotonicTimeMs();
    // A double tap would swap the sides back.
    if (nowMs - lastSwapMs.current >= DOUBLE_TAP_INTERVAL_MS) {
      lastSwapMs.current = nowMs;
      showPodChangeResult(await dispatch(swapPodSides()), t('device.swap.done'));
    }
  }

  return (
    <Card title={t('device.swap.title')}>
      <Text color="textSecondary">{t('device.swap.message')}</Text>
      <Button
        variant="secondary"
        size="small"
        icon="swap-horizontal"
        label={t('device.swap.action')}
        onPress={swapSides}
      />
    </Card>
  );
}
