import {createRandom} from '../../../dev/simulator/random';
import {buildWorkout} from '../../../dev/testing/builders';
import {startScriptedRun} from '../../../dev/testing/scriptedRun';
import {buildDropout, buildEvent, buildPodEvents} from '../../../dev/testing/traceBuilders';
import {DEFAULT_CUE_SETTINGS} from '../../domain/cues/cueSettings';
import {profileEdited} from '../profile/profile.slice';

/** Every run here has its JS timers suspended, as on a locked phone. */
async function startLockedRun(events, {cues = {}, ...options} = {}) {
  const settings = {cues: {...DEFAULT_CUE_SETTINGS, ...cues}};
  const phone = await startScriptedRun([buildEvent(-1, {type: 'suspendTimers'}), ...events], {
    settings,
    ...options,
  });
  return {...phone, ...phone.getCore().services};
}

async function listSpokenTexts(untilS, events, options) {
  const {playUntil, speech} = await startLockedRun(events, options);
  await playUntil(untilS);
  return speech.spokenTexts;
}

test('says each kilometer', async () => {
  expect(await listSpokenTexts(510, [buildPodEvents({toS: 510})])).toEqual([
    '1 kilometer in 4 minutes 10 seconds.',
    '2 kilometers in 8 minutes 20 seconds. Last kilometer, 4 minutes 10 seconds.',
  ]);
});

test('says miles when they are chosen', async () => {
  const {playUntil, speech, getCore} = await startLockedRun([buildPodEvents({toS: 410})]);
  getCore().dispatch(profileEdited({changes: {units: 'mi'}, wallTimeMs: 1}));

  await playUntil(410);

  expect(speech.spokenTexts).toEqual(['1 mile in 6 minutes 42 seconds.']);
});

test('vibrates without speaking when the voice is off', async () => {
  const {playUntil, speech, haptics} = await startLockedRun([buildPodEvents({toS: 260})], {
    cues: {isVoiceEnabled: false},
  });

  await playUntil(260);

  expect([speech.spokenTexts, haptics.playedHaptics]).toEqual([[], ['cue']]);
});

test('says every step of a workout', async () => {
  const options = {workout: buildWorkout(), cues: {isSplitCueEnabled: false}};

  expect(await listSpokenTexts(270, [buildPodEvents({toS: 270})], options)).toEqual([
    'Run 1 of 2: 400 meters.',
    'Recover: 30 seconds.',
    'Run 2 of 2: 400 meters.',
    'Recover: 30 seconds.',
    'Workout complete.',
  ]);
});

test('says a step change at the first packet past its boundary', async () => {
  const {playUntil, speech} = await startLockedRun([buildPodEvents({fromS: -2.6, toS: 110})], {
    workout: buildWorkout(),
  });
  await playUntil(100.3);
  const earlierCueCount = speech.spokenTexts.length;

  await playUntil(100.4);

  expect(speech.spokenTexts.slice(earlierCueCount)).toEqual(['Recover: 30 seconds.']);
});

test('says only the current step after a burst of late packets', async () => {
  const pod = buildPodEvents({toS: 259, getArrivalS: timeS => (timeS > 50 ? 259 : timeS)});

  expect(await listSpokenTexts(259, [pod], {workout: buildWorkout()})).toEqual([
    'Run 1 of 2: 400 meters.',
    'Recover: 30 seconds.',
  ]);
});

test('says when a pod is lost and when it is back', async () => {
  const events = [buildPodEvents({side: 'left'}), buildDropout('left', 10.5, 20.5)];

  expect(await listSpokenTexts(30, events)).toEqual(['Left pod lost.', 'Left pod is back.']);
});

test('reports a pod at the edge of its range once a minute', async () => {
  const dropouts = [10, 20, 30, 40].map(timeS => buildDropout('single', timeS, timeS + 4));

  expect(await listSpokenTexts(60, [buildPodEvents(), ...dropouts])).toEqual([
    'Pod lost.',
    'Pod is back.',
  ]);
});

describe('alerts', () => {
  const cues = {isSplitCueEnabled: false};

  test('stay silent for a noisy pace at the edge of its range', async () => {
    const random = createRandom(7);
    const pod = buildPodEvents({
      toS: 600,
      getReading: () => ({speedMps: 4.02 + 0.15 * random.getNoise()}),
    });
    const paceAlert = {fastestSPerKm: 230, slowestSPerKm: 251};

    expect(await listSpokenTexts(600, [pod], {cues: {...cues, paceAlert}})).toEqual([]);
  });

  test('repeat less and less often while the pace stays outside its range', async () => {
    const paceAlert = {fastestSPerKm: 200, slowestSPerKm: 230};

    const texts = await listSpokenTexts(600, [buildPodEvents({toS: 600})], {
      cues: {...cues, paceAlert},
    });

    expect(texts).toEqual(new Array(4).fill('Pick up the pace.'));
  });

  test('follow the target of a workout step', async () => {
    const workout = buildWorkout({fastestSPerKm: 270, slowestSPerKm: 300});

    expect(await listSpokenTexts(20, [buildPodEvents()], {workout})).toEqual([
      'Run 1 of 2: 400 meters. Aim for 4 minutes 30 seconds to 5 minutes per kilometer.',
      'Ease off a little.',
    ]);
  });

  test('report a low cadence', async () => {
    const cadenceAlert = {minSpm: 170, maxSpm: 190};

    expect(await listSpokenTexts(30, [buildPodEvents()], {cues: {cadenceAlert}})).toEqual([
      'Cadence is low. Quicker steps.',
    ]);
  });

  test.each([
    [30, []],
    [100, ['Your left foot is staying on the ground longer.']],
  ])('answer an imbalance of %i s with %j', async (durationS, expectedTexts) => {
    const pods = [
      buildPodEvents({
        side: 'left',
        getReading: timeS => ({contactMs: timeS < durationS ? 270 : 240}),
      }),
      buildPodEvents({side: 'right'}),
    ];

    expect(await listSpokenTexts(100, pods, {cues: {isImbalanceAlertEnabled: true}})).toEqual(
      expectedTexts,
    );
  });
});
