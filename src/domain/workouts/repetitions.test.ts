import {compareRepetitions} from './repetitions';

function buildRepetition({number, durationS, distanceM = 400, blockIndex = 0, contactMs = 200}) {
  return {
    startS: 0,
    durationS,
    distanceM,
    paceSPerKm: (durationS / distanceM) * 1000,
    cadenceSpm: null,
    contactMs,
    contactLeftPct: null,
    step: {
      kind: 'work',
      end: {type: 'distance', distanceM: 400},
      targetPace: {fastestSPerKm: 225, slowestSPerKm: 240},
      repetition: {blockIndex, number, count: 3},
    },
  };
}

const FADING_REPETITIONS = [
  buildRepetition({number: 1, durationS: 90}),
  buildRepetition({number: 2, durationS: 96}),
  buildRepetition({number: 3, durationS: 102, contactMs: 212}),
];

it('averages the pace over the repetitions', () => {
  expect(compareRepetitions(FADING_REPETITIONS)[0].averagePaceSPerKm).toBe(240);
});

it('counts a pace on the edge of the target as in target', () => {
  expect(compareRepetitions(FADING_REPETITIONS)[0].inTargetCount).toBe(2);
});

it('reports the change from the first repetition to the last', () => {
  expect(compareRepetitions(FADING_REPETITIONS)[0].drift).toEqual({
    paceSPerKm: 30,
    cadenceSpm: null,
    contactMs: 12,
  });
});

it('leaves a skipped repetition out of the comparison', () => {
  const laps = FADING_REPETITIONS.with(
    1,
    buildRepetition({number: 2, durationS: 9, distanceM: 20}),
  );

  const [{repetitions, incompleteCount}] = compareRepetitions(laps);

  expect([repetitions.map(({number}) => number), incompleteCount]).toEqual([[1, 3], 1]);
});

it('has no comparison for a block of one repetition', () => {
  const laps = [...FADING_REPETITIONS, buildRepetition({number: 1, durationS: 90, blockIndex: 1})];

  expect(compareRepetitions(laps).map(({blockIndex}) => blockIndex)).toEqual([0]);
});

it('has no comparison for manual laps', () => {
  expect(compareRepetitions(FADING_REPETITIONS.map(lap => ({...lap, step: null})))).toEqual([]);
});
