import {mapGaitFields, type GaitField, type GaitValues} from '../../src/domain/gait/gaitFields';
import type {PodSide} from '../../src/domain/pods/pod';
import {computeGait} from './gaitModel';
import {createDrift, createRandom} from './random';

/** `asymmetry`: the field's response to a longer contact. `noise`: its relative deviation. */
const FIELD_RESPONSES: Record<GaitField, {asymmetry: number; noise: number}> = {
  speedMps: {asymmetry: 0, noise: 0},
  cadenceSpm: {asymmetry: 0, noise: 0},
  strideM: {asymmetry: -0.2, noise: 0.004},
  contactMs: {asymmetry: 1, noise: 0.01},
  flightMs: {asymmetry: -0.9, noise: 0.025},
  vertOscCm: {asymmetry: -0.3, noise: 0.02},
  pitchDeg: {asymmetry: 0.5, noise: 0.08},
  rollDeg: {asymmetry: 0.5, noise: 0.06},
  stiffnessKnM: {asymmetry: -0.7, noise: 0.025},
  speedLossMps: {asymmetry: 0.6, noise: 0.04},
  powerVertW: {asymmetry: -0.3, noise: 0.025},
  powerHorizW: {asymmetry: -0.25, noise: 0.02},
  powerLatW: {asymmetry: 0.3, noise: 0.06},
  impactVertG: {asymmetry: -0.55, noise: 0.04},
  impactHorizG: {asymmetry: 0.2, noise: 0.05},
  impactLatG: {asymmetry: 0.3, noise: 0.07},
};
const SIDE_SIGNS: Record<PodSide, number> = {left: 1, right: -1, single: 0};
const FATIGUE_ONSET_S = 20 * 60;
const FATIGUE_TIME_CONSTANT_S = 70 * 60;

export interface RunnerInput {
  speedMps: number;
  /** The left foot's share of contact time; 50 is symmetric. */
  contactLeftPct: number;
  /** Time spent running so far, which sets the fatigue. */
  runningTimeS: number;
  /** Added to the fatigue: negative for a runner with better form. */
  formOffset: number;
  /** False removes noise and fatigue, so that every value is a function of the speed. */
  isNoisy: boolean;
}

export function createRunner(seed: number) {
  const random = createRandom(seed);
  const sampleTerrainDrift = createDrift(random, 150);
  const sampleEffortDrift = createDrift(random, 12);
  const sampleFormDrift = createDrift(random, 60);

  /** Advances the runner by `elapsedS`. Returns the true speed and a reader of each foot's gait. */
  function advanceRunner(elapsedS: number, input: RunnerInput) {
    const noiseLevel = input.isNoisy ? 1 : 0;
    const speedDrift = 0.025 * sampleTerrainDrift(elapsedS) + 0.012 * sampleEffortDrift(elapsedS);
    const speedMps = input.speedMps * (1 + noiseLevel * speedDrift);
    const fatiguedS = Math.max(0, input.runningTimeS - FATIGUE_ONSET_S);
    const fatigue = 1 - Math.exp(-fatiguedS / FATIGUE_TIME_CONSTANT_S);
    const gait = computeGait(
      speedMps,
      input.formOffset + noiseLevel * (fatigue + 0.15 * sampleFormDrift(elapsedS)),
    );

    function measureFoot(side: PodSide): GaitValues {
      const contactSkew = (SIDE_SIGNS[side] * (input.contactLeftPct - 50)) / 50;
      return mapGaitFields(field => {
        const value = gait[field];
        const {asymmetry, noise} = FIELD_RESPONSES[field];
        return value === null
          ? null
          : value * (1 + asymmetry * contactSkew + noiseLevel * noise * random.getNoise());
      });
    }

    return {speedMps, measureFoot};
  }

  return {advanceRunner};
}
