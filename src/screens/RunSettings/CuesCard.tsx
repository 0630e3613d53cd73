import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {SwitchRow} from '../../components/SwitchRow';
import {showToast} from '../../components/Toast';
import {getCueText} from '../../core/cues/cueText';
import type {Cue} from '../../domain/cues/cue';
import {useCore} from '../../hooks/useCore';
import {useDoubleTapGuard} from '../../hooks/useDoubleTapGuard';
import {useUnits} from '../../hooks/useUnits';
import {useCueSettings} from './useCueSettings';

const SAMPLE_CUE: Cue = {type: 'split', number: 2, durationS: 792, splitDurationS: 391};

export function CuesCard() {
  const {t} = useTranslation();
  const {speech} = useCore().services;
  const units = useUnits();
  const guardTap = useDoubleTapGuard();
  const [cues, changeCues] = useCueSettings();

  function playSample() {
    speech
      .speakText(getCueText(SAMPLE_CUE, units))
      .catch(() => showToast(t('runSettings.cues.sampleFailed'), 'error'));
  }

  return (
    <Card title={t('runSettings.cues.title')} accessory={t('runSettings.cues.caption')}>
      <SwitchRow
        icon="volume-high"
        title={t('runSettings.cues.voice')}
        subtitle={t('runSettings.cues.voiceHint')}
        value={cues.isVoiceEnabled}
        onChange={isVoiceEnabled => changeCues({isVoiceEnabled})}
      />
      <SwitchRow
        icon="vibrate"
        title={t('runSettings.cues.haptic')}
        subtitle={t('runSettings.cues.hapticHint')}
        value={cues.isHapticEnabled}
        onChange={isHapticEnabled => changeCues({isHapticEnabled})}
      />
      <SwitchRow
        icon="flag-checkered"
        title={t(`runSettings.cues.split.${units}`)}
        subtitle={t('runSettings.cues.splitHint')}
        value={cues.isSplitCueEnabled}
        onChange={isSplitCueEnabled => changeCues({isSplitCueEnabled})}
      />
      <Button
        variant="secondary"
        size="small"
        icon="play"
        label={t('runSettings.cues.sample')}
        onPress={() => guardTap(playSample)}
      />
    </Card>
  );
}
