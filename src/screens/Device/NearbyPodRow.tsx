import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import type {IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {classifySignal, type SignalStrength} from '../../domain/pods/pairing';

const SIGNAL_ICONS: Record<SignalStrength, IconName> = {
  strong: 'signal-cellular-3',
  fair: 'signal-cellular-2',
  weak: 'signal-cellular-1',
};

interface NearbyPodRowProps {
  name: string;
  rssiDbm: number | null;
  isPairing: boolean;
  isDisabled: boolean;
  onPair(): void;
}

export function NearbyPodRow({name, rssiDbm, isPairing, isDisabled, onPair}: NearbyPodRowProps) {
  const {t} = useTranslation();
  const strength = rssiDbm === null ? null : classifySignal(rssiDbm);
  const signalText =
    strength && rssiDbm !== null
      ? t('device.nearby.signalWithLevel', {signal: t(`device.nearby.signal.${strength}`), rssiDbm})
      : t('device.nearby.signalUnknown');
  return (
    <ListRow
      icon={strength ? SIGNAL_ICONS[strength] : 'signal-cellular-outline'}
      title={name}
      subtitle={isPairing ? t('device.pair.inProgress') : signalText}
      trailing={
        <Button
          variant="secondary"
          size="small"
          label={t('device.pair.action')}
          accessibilityLabel={t('device.pair.actionFor', {name})}
          isLoading={isPairing}
          isDisabled={isDisabled}
          onPress={onPair}
        />
      }
    />
  );
}
