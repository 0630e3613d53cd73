import {createDrift, createRandom} from '../../../dev/simulator/random';
import {buildRun, buildRunPod, buildSamples} from '../../../dev/testing/builders';
import {buildRunColumns} from '../summary/columns';
import {analyzeFatigue} from './fatigue';
import {listSteadyWindows} from './steadyWindows';

const SEEDS = Array.from({length: 25}, (_, index) => index + 1);
const BASE_SPEED_MPS = 3.5;

/**
 * Simulates a runner whose gait depends on speed, with wandering pace, slowly varying form and
 * sensor noise. The callbacks take the progress through the run, from 0 to 1.
 */
function analyzeRunner({
  seed = 1,
  durationS = 3600,
  sides = ['single'],
  paceVariation = 0.025,
  getSpeedFactor = () => 1,
  getContactFactor = () => 1,
  getOverrides = () => ({}),
}) {
  const random = createRandom(seed);
  const [getPaceDrift, getFormDrift] = [createDrift(random, 60), createDrift(random, 30)];
  const addNoise = (value, fraction) => value * (1 + fraction * random.getNoise());
  const run = buildRun({durationS, pods: sides.map(buildRunPod)});
  const samples = buildSamples(run, (timeS, side) => {
    const progress = timeS / durationS;
    const speedFactor = getSpeedFactor(progress) * (1 + paceVariation * getPaceDrift(1));
    const contactMs = 250 * speedFactor ** -0.65 * (1 + 0.01 * getFormDrift(1));
    return {
      speedMps: addNoise(BASE_SPEED_MPS * speedFactor, 0.03),
      contactMs: addNoise(contactMs * getContactFactor(progress, side), 0.04),
      cadenceSpm: addNoise(172 * speedFactor ** 0.2, 0.015),
      stiffnessKnM: addNoise(10 * speedFactor ** 0.2, 0.05),
      ...getOverrides(progress),
    };
  });
  return analyzeFatigue(listSteadyWindows(buildRunColumns(run, samples)), durationS);
}

function listChanges({comparisons = []}) {
  return comparisons
    .filter(({hasChanged}) => hasChanged)
    .map(({metric, changePct}) => `${metric} ${changePct > 0 ? 'up' : 'down'}`);
}

function listChangesBySeed(options) {
  return SEEDS.map(seed => listChanges(analyzeRunner({...options, seed})));
}

it('finds a contact time that drifts up by 5% over the run', () => {
  const changes = listChangesBySeed({getContactFactor: progress => 1 + 0.05 * progress});

  expect(changes).toEqual(SEEDS.map(() => ['contactMs up']));
});

it('finds the drift in a runner who also slows down', () => {
  const changes = listChangesBySeed({
    getSpeedFactor: progress => 1 - 0.03 * progress,
    getContactFactor: progress => 1 + 0.05 * progress,
  });

  expect(changes).toEqual(SEEDS.map(() => ['contactMs up']));
});

it.each([0, 5, 10, 25])('finds no change in a runner who only slows down by %d%%', slowdownPct => {
  const changes = listChangesBySeed({
    getSpeedFactor: progress => 1 - (slowdownPct / 100) * progress,
  });

  expect(changes.flat()).toEqual([]);
});

it('finds no change when a treadmill is set 2.5% slower', () => {
  const changes = listChangesBySeed({
    paceVariation: 0,
    getSpeedFactor: progress => (progress < 0.55 ? 1 : 0.975),
  });

  expect(changes.flat()).toEqual([]);
});

it('finds a shift of balance', () => {
  const fatigue = analyzeRunner({
    sides: ['left', 'right'],
    getContactFactor: (progress, side) => 1 + (side === 'left' ? 0.06 : -0.06) * progress,
  });

  expect(listChanges(fatigue)).toEqual(['contactLeftPct up']);
});

it('ignores the warm-up', () => {
  const fatigue = analyzeRunner({getContactFactor: progress => (progress < 0.14 ? 1.2 : 1)});

  expect(fatigue.status).toBe('compared');
  expect(listChanges(fatigue)).toEqual([]);
});

it.each([
  ['walking', {speedMps: 1.6, cadenceSpm: 115, contactMs: 650}],
  ['a dropout', {speedMps: null, cadenceSpm: null, contactMs: null}],
])('ignores %s at the end', (_, overrides) => {
  const fatigue = analyzeRunner({getOverrides: progress => (progress > 0.7 ? overrides : {})});

  expect(fatigue.status).toBe('compared');
  expect(listChanges(fatigue)).toEqual([]);
});

it('compares only cadence for a pod without advanced metrics', () => {
  const fatigue = analyzeRunner({getOverrides: () => ({contactMs: null, stiffnessKnM: null})});

  expect(fatigue.comparisons.map(({metric}) => metric)).toEqual(['cadenceSpm']);
});

it('does not compare a short run', () => {
  expect(analyzeRunner({durationS: 800})).toEqual({status: 'tooLittleRunning'});
});

it('does not compare early and late running that share no pace', () => {
  const fatigue = analyzeRunner({getSpeedFactor: progress => (progress < 0.55 ? 1 : 0.8)});

  expect(fatigue).toEqual({status: 'pacesDiffer'});
});
