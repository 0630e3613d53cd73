import {useTranslation} from 'react-i18next';
import {Dialog} from '../../components/Dialog';
import {useCore} from '../../hooks/useCore';
import {useLiveValue} from './useLiveValue';
import {useRunTotals} from './useRunTotals';
import type {StopFlow} from './useStopFlow';

function RecoveryDialog({stopFlow}: {stopFlow: StopFlow}) {
  const {t} = useTranslation();
  const {recording} = useCore();
  const totals = useRunTotals();
  const isRecovering = useLiveValue(
    run => run.phase === 'paused' && run.pauseReason === 'recovery',
  );
  return (
    <Dialog
      isVisible={isRecovering === true && stopFlow.prompt === null}
      icon="backup-restore"
      title={t('liveRun.recovery.title')}
      message={totals && t('liveRun.recovery.message', totals)}
      actions={[
        {label: t('liveRun.controls.resume'), onPress: () => recording.resumeRun()},
        {
          label: t('liveRun.recovery.keptRunning'),
          variant: 'secondary',
          onPress: () => recording.resumeRunWithGap(),
        },
        {label: t('liveRun.recovery.finish'), onPress: stopFlow.saveUnlessTooShort},
      ]}
    />
  );
}

export function StopDialogs({stopFlow}: {stopFlow: StopFlow}) {
  const {t} = useTranslation();
  const {prompt, closePrompt} = stopFlow;
  const returnAction = {label: t('liveRun.keepRunning'), onPress: closePrompt};
  return (
    <>
      <RecoveryDialog stopFlow={stopFlow} />
      <Dialog
        isVisible={prompt === 'confirm'}
        icon="flag-checkered"
        title={t('liveRun.confirmStop.title')}
        actions={[
          {label: t('liveRun.confirmStop.finish'), onPress: stopFlow.stopRun},
          returnAction,
        ]}
        onClose={closePrompt}
      />
      <Dialog
        isVisible={prompt === 'distanceMissing'}
        icon="bluetooth-connect"
        tone="warning"
        title={t('liveRun.distanceMissing.title')}
        message={t('liveRun.distanceMissing.message')}
        actions={[
          {label: t('liveRun.distanceMissing.wait'), onPress: closePrompt},
          {label: t('liveRun.distanceMissing.finish'), onPress: stopFlow.saveUnlessTooShort},
        ]}
        onClose={closePrompt}
      />
      <Dialog
        isVisible={prompt === 'tooShort'}
        icon="timer-sand"
        tone="warning"
        title={t('liveRun.discardTitle')}
        message={t('liveRun.tooShort.message')}
        actions={[
          {label: t('liveRun.discard'), variant: 'danger', onPress: stopFlow.discardRun},
          {label: t('liveRun.tooShort.save'), variant: 'secondary', onPress: stopFlow.saveRun},
          returnAction,
        ]}
        onClose={closePrompt}
      />
    </>
  );
}
