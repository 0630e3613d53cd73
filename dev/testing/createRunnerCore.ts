import type {PodSide} from '../../src/domain/pods/pod';
import {createSimulator, SIMULATED_PODS} from '../simulator/simulator';
import {createTestCore} from './createTestCore';

/** A core with paired pods, worn by a simulated runner at a steady 4 m/s (4:10 per kilometer). */
export async function createRunnerCore(sides: PodSide[] = ['left', 'right']) {
  const core = await createTestCore();
  const {bluetooth, clock, location} = core.services;
  const simulator = createSimulator({
    bluetooth,
    sendFix: location.sendFix,
    getTimeMs: clock.getElapsedMs,
    startTimer: clock.startNativeTimer,
  });
  simulator.updateRunner({speedMps: 4, isNoisy: false});
  for (const side of sides) {
    const {id, name} = SIMULATED_PODS[side === 'right' ? 'right' : 'left'];
    await core.podLink.pairPod({id, name, side});
  }
  await clock.advanceTime(1000);
  return {...core, simulator};
}
