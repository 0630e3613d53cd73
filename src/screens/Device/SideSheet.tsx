import {useTranslation} from 'react-i18next';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {listAvailableSides} from '../../domain/pods/pairing';
import type {Pod, PodSide} from '../../domain/pods/pod';
import {scaleSize} from '../../theme';

const SIDE_ICONS = {
  left: {name: 'alpha-l-circle', color: 'left'},
  right: {name: 'alpha-r-circle', color: 'right'},
  single: {name: 'numeric-1-circle', color: 'indigo'},
} as const;

interface SideSheetProps {
  isVisible: boolean;
  podName: string;
  pairedPods: Pod[];
  onSelect(side: PodSide): void;
  onClose(): void;
}

export function SideSheet({isVisible, podName, pairedPods, onSelect, onClose}: SideSheetProps) {
  const {t} = useTranslation();
  const [otherPod] = pairedPods;

  function getHint(side: PodSide) {
    if (side === 'single') {
      return t('device.pair.singleHint');
    }
    const otherSide = side === 'left' ? 'right' : 'left';
    return otherPod && t(`device.pair.otherBecomes.${otherSide}`, {name: otherPod.name});
  }

  return (
    <Sheet isVisible={isVisible} title={t('device.pair.sideTitle')} onClose={onClose}>
      <Text color="textSecondary">{t('device.pair.sideMessage', {name: podName})}</Text>
      {listAvailableSides(pairedPods).map(side => (
        <ListRow
          key={side}
          leading={<Icon {...SIDE_ICONS[side]} size={scaleSize(44)} />}
          title={t(`device.pair.sides.${side}`)}
          subtitle={getHint(side)}
          onPress={() => onSelect(side)}
        />
      ))}
    </Sheet>
  );
}
