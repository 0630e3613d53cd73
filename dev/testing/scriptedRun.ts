import type {StartOptions} from '../../src/core/recording/runSetup';
import {settingsChanged, type Settings} from '../../src/core/settings/settings.slice';
import {createSimulatedPhone} from '../replay/simulatedPhone';
import type {TraceEvent} from '../replay/trace';
import {buildEvent, sortEvents} from './traceBuilders';

interface ScriptedRunOptions extends Partial<StartOptions> {
  settings?: Partial<Settings>;
}

/** Starts a run at time 0 of `events`, which the test then plays step by step with `playUntil`. */
export async function startScriptedRun(
  events: (TraceEvent | TraceEvent[])[],
  {settings = {}, ...startOptions}: ScriptedRunOptions = {},
) {
  const phone = await createSimulatedPhone();
  let remainingEvents = sortEvents(events.flat());

  async function playUntil(timeS: number) {
    const {atMs} = buildEvent(timeS, {type: 'probe'});
    const dueEvents = remainingEvents.filter(event => event.atMs <= atMs);
    remainingEvents = remainingEvents.slice(dueEvents.length);
    await phone.playEvents(dueEvents);
    await phone.clock.advanceTime(Math.max(0, atMs - phone.clock.getElapsedMs()));
  }

  const core = phone.getCore();
  core.dispatch(settingsChanged(settings));
  await core.saveState();
  await playUntil(0);
  core.recording.startRun({
    mode: 'treadmill',
    workout: null,
    isLocationUsed: true,
    ...startOptions,
  });
  return {...phone, playUntil, getActiveRun: () => phone.getCore().getState().recording.activeRun};
}
