import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/Toast';
import {selectHasWriteFailure} from '../../core/app/app.slice';
import {selectIsRunTooShort} from '../../core/recording/recording.selectors';
import {useAppSelector, useCore} from '../../hooks/useCore';
import {useLiveValue} from './useLiveValue';

type StopPrompt = 'confirm' | 'distanceMissing' | 'tooShort';

export type StopFlow = ReturnType<typeof useStopFlow>;

/** The questions between Stop and a saved or discarded run. Recording continues meanwhile. */
export function useStopFlow() {
  const {t} = useTranslation();
  const {recording, getState} = useCore();
  const [prompt, setPrompt] = useState<StopPrompt | null>(null);
  const [saveStatus, setSaveStatus] = useState<'idle' | 'pending' | 'failed'>('idle');
  const isStopped = useLiveValue(run => run.phase === 'saving') ?? false;
  const hasWriteFailure = useAppSelector(selectHasWriteFailure);

  function saveRun() {
    setPrompt(null);
    setSaveStatus('pending');
    recording.finishRun().catch(() => setSaveStatus('failed'));
  }

  function discardRun() {
    setPrompt(null);
    recording.discardRun().catch(() => showToast(t('liveRun.tooShort.failed'), 'error'));
  }

  function saveUnlessTooShort() {
    if (selectIsRunTooShort(getState())) {
      setPrompt('tooShort');
    } else {
      saveRun();
    }
  }

  // Missing distance comes first, because it can be the reason that the run looks too short.
  function stopRun() {
    if (getState().recording.activeRun?.figures.isDistanceMissing) {
      setPrompt('distanceMissing');
    } else {
      saveUnlessTooShort();
    }
  }

  return {
    prompt,
    // At the duration limit the controller saves the run, and a failure shows only in the store.
    hasSaveFailed: isStopped && (saveStatus === 'idle' ? hasWriteFailure : saveStatus === 'failed'),
    confirmStop: () => setPrompt('confirm'),
    closePrompt: () => setPrompt(null),
    stopRun,
    saveUnlessTooShort,
    saveRun,
    discardRun,
  };
}
