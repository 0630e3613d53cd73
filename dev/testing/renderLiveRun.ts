import type {StartOptions} from '../../src/core/recording/runSetup';
import type {PodSide} from '../../src/domain/pods/pod';
import {createRunnerCore} from './createRunnerCore';
import {actAndFlush, renderApp} from './renderApp';

interface LiveRunOptions extends Partial<StartOptions> {
  sides?: PodSide[];
  /** Run before the screen is rendered. */
  durationS?: number;
}

/** Starts a run and launches the screens, which open on Live Run. */
export async function renderLiveRun({sides, durationS = 5, ...options}: LiveRunOptions = {}) {
  const core = await createRunnerCore(sides);
  const {clock} = core.services;
  core.recording.startRun({mode: 'treadmill', workout: null, isLocationUsed: true, ...options});
  await clock.advanceTime(durationS * 1000);
  await renderApp(core);
  return {...core, runFor: (timeS: number) => actAndFlush(() => clock.advanceTime(timeS * 1000))};
}
