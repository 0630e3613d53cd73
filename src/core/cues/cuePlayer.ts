import {createConnectionCueDetector} from '../../domain/cues/connectionCues';
import type {Cue} from '../../domain/cues/cue';
import {createCueDetector} from '../../domain/cues/cueDetector';
import type {Recorder} from '../../domain/recording/recorder';
import type {CoreContext} from '../core';
import type {ActiveRun} from '../recording/recording.slice';
import {getCueText} from './cueText';

/** Speaks and vibrates one run's cues. It has no timer, so it works with the screen locked. */
export function createCuePlayer({services, getState}: CoreContext, recorder: Recorder) {
  const {setup, laps, clock} = recorder.state;
  const detectCues = createCueDetector(recorder.getProgress(), laps.steps.length);
  const podDetectors = setup.pods.map(({id, side}) => ({
    id,
    detect: createConnectionCueDetector(side),
  }));

  function outputCues(cues: Cue[]) {
    const {settings, profile} = getState();
    if (settings.cues.isHapticEnabled) {
      services.haptics.playHaptic('cue');
    }
    if (settings.cues.isVoiceEnabled) {
      services.speech
        .speakText(cues.map(cue => getCueText(cue, profile.units)).join(' '))
        .catch(error => services.crashReporter.recordError(error, 'speech'));
    }
  }

  function playCues({figures, pauseReason}: ActiveRun, isLate: boolean) {
    const {settings, profile, podStatus} = getState();
    const progress = recorder.getProgress();
    const cues = [
      ...podDetectors.flatMap(({id, detect}) =>
        detect(podStatus.statuses[id]?.connection === 'connected', clock.elapsedS),
      ),
      ...detectCues({
        figures,
        progress,
        pauseReason,
        isLate,
        settings: settings.cues,
        units: profile.units,
      }),
    ];
    if (cues.length > 0) {
      outputCues(cues);
    }
  }

  return {playCues};
}
