import {useState} from 'react';
import {selectIsRunTooShort} from '../../core/recording/recording.selectors';
import {useCore} from '../../hooks/useCore';

type Ending = 'finishRun' | 'discardRun';
type StopPrompt = 'confirm' | 'distanceMissing' | 'tooShort';

export type StopFlow = ReturnType<typeof useStopFlow>;

/** The questions between Stop and a saved or discarded run. Recording continues meanwhile. */
export function useStopFlow() {
  const {recording, getState} = useCore();
  const [prompt, setPrompt] = useState<StopPrompt | null>(null);
  const [ending, setEnding] = useState<Ending>('finishRun');

  function endRun(chosenEnding: Ending) {
    setPrompt(null);
    setEnding(chosenEnding);
    // A failure sets `hasSaveFailed`, for which the screen shows `EndingFailure`.
    recording[chosenEnding]().catch(() => undefined);
  }

  function saveUnlessTooShort() {
    if (selectIsRunTooShort(getState())) {
      setPrompt('tooShort');
    } else {
      endRun('finishRun');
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
    ending,
    confirmStop: () => setPrompt('confirm'),
    closePrompt: () => setPrompt(null),
    stopRun,
    saveUnlessTooShort,
    saveRun: () => endRun('finishRun'),
    discardRun: () => endRun('discardRun'),
    retryEnding: () => endRun(ending),
  };
}
