import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {showPodChangeResult} from '../../components/showPodChangeResult';
import {Text} from '../../components/Text';
import {swapPodSides} from '../../core/pods/pods.thunks';
import {useAppDispatch} from '../../hooks/useCore';
import {useDoubleTapGuard} from '../../hooks/useDoubleTapGuard';

export function SwapSidesCard() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const guardTap = useDoubleTapGuard();

  async function swapSides() {
    showPodChangeResult(await dispatch(swapPodSides()), t('device.swap.done'));
  }

  return (
    <Card title={t('device.swap.title')}>
      <Text color="textSecondary">{t('device.swap.message')}</Text>
      <Button
        variant="secondary"
        size="small"
        icon="swap-horizontal"
        label={t('device.swap.action')}
        onPress={() => guardTap(swapSides)}
      />
    </Card>
  );
}
