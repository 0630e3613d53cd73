import type {Core} from '../../src/core/core';
import {podCalibrated} from '../../src/core/pods/pods.slice';
import {changePods} from '../../src/core/pods/pods.thunks';
import type {PodSide} from '../../src/domain/pods/pod';
import type {SimulatedBluetooth} from '../standIns/simulatedBluetooth';
import type {SimulatedPodOptions} from '../standIns/simulatedPod';

export interface TestPodOptions extends Partial<SimulatedPodOptions> {
  /** Defaults to `single`. The pod's `id` defaults to its side. */
  side?: PodSide;
  calibrationFactor?: number;
}

/** Adds a simulated pod and pairs it through the real pod link. Resolves with it connected. */
export async function pairTestPod(
  core: Core & {services: {bluetooth: SimulatedBluetooth}},
  {side = 'single', id = side, calibrationFactor = 1, ...settings}: TestPodOptions = {},
) {
  const {bluetooth, clock} = core.services;
  bluetooth.addPod({id, ...settings});
  const result = await core.podLink.pairPod({id, side, name: settings.name ?? `Instep ${id}`});
  if (result !== 'done') {
    throw new Error(`Pairing pod ${id} as ${side} ended with ${result}`);
  }
  if (calibrationFactor !== 1) {
    const wallTimeMs = clock.getWallTimeMs();
    await core.dispatch(changePods(podCalibrated({podId: id, calibrationFactor, wallTimeMs})));
  }
}
