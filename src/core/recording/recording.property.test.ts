import fc from 'fast-check';
import {readSavedRun, replayTrace} from '../../../dev/replay/replayTrace';
import {flushPromises} from '../../../dev/standIns/simulatedClock';
import {startScriptedRun} from '../../../dev/testing/scriptedRun';
import {
  buildDropout,
  buildEvent,
  buildKill,
  buildPause,
  buildPodEvents,
  buildTrace,
  SPEED_MPS,
} from '../../../dev/testing/traceBuilders';

const STOP_S = 150;

/** Up to three ranges that do not overlap, all over 10 s before Stop. */
const rangesArbitrary = fc
  .array(fc.tuple(fc.integer({min: 7, max: 220}), fc.integer({min: 7, max: 220})), {maxLength: 3})
  .map(steps => {
    let timeS = 0;
    return steps.map(([delay, length]) => [(timeS += delay / 10), (timeS += length / 10)]);
  });

const podArbitrary = fc.record({
  phaseS: fc.integer({min: 0, max: 9}).map(tenths => tenths / 10),
  dropouts: rangesArbitrary,
  bursts: rangesArbitrary,
});

const scenarioArbitrary = fc.record({
  pods: fc.array(podArbitrary, {minLength: 1, maxLength: 2}),
  pauses: rangesArbitrary,
  kills: rangesArbitrary,
});

function isInRanges(timeS, ranges) {
  return ranges.some(([fromS, toS]) => timeS >= fromS && timeS <= toS);
}

function buildScenarioTrace(
  {pods, pauses, kills},
  getCounterM = timeS => 2000 + SPEED_MPS * timeS,
) {
  const podEvents = pods.flatMap(({phaseS, dropouts, bursts}, podIndex) => {
    const side = podIndex === 0 ? 'left' : 'right';
    const getArrivalS = timeS => bursts.find(range => isInRanges(timeS, [range]))?.[1] ?? timeS;
    const getReading = timeS => ({totalDistanceM: getCounterM(timeS, podIndex)});
    return [
      buildPodEvents({side, fromS: phaseS - 3, toS: STOP_S, getArrivalS, getReading}),
      ...dropouts.map(([fromS, toS]) => buildDropout(side, fromS, toS)),
    ];
  });
  const probes = Array.from({length: STOP_S}, (_, timeS) =>
    buildEvent(timeS + 0.95, {type: 'probe'}),
  );
  const controls = [
    ...pauses.map(range => buildPause(...range)),
    ...kills.map(range => buildKill(...range)),
  ];
  return buildTrace([...podEvents, ...controls, probes], {stopS: STOP_S});
}

test('no mix of pauses, dropouts, bursts and kills loses distance or counts it twice', async () => {
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async scenario => {
      const {run} = await replayTrace(buildScenarioTrace(scenario));

      expect(Math.abs(run.distanceM - SPEED_MPS * run.durationS)).toBeLessThan(1);
    }),
    {numRuns: 40},
  );
});

test('live distance never decreases within a process, even when the pods disagree', async () => {
  const getCounterM = (timeS, podIndex) =>
    2000 + (4 - podIndex) * timeS + 10 * Math.sin(timeS / 4 + podIndex);
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async scenario => {
      const {run, probes} = await replayTrace(
        buildScenarioTrace({...scenario, kills: []}, getCounterM),
      );

      // Stored distance is rounded to the millimeter.
      const distancesM = [...probes.map(probe => probe.distanceM), run.distanceM + 0.001];
      expect(distancesM).toEqual([...distancesM].sort((first, second) => first - second));
    }),
    {numRuns: 25},
  );
});

describe('a kill at any storage write', () => {
  const RUN_S = 40;

  async function recordUntilKilled(writeCount) {
    const phone = await startScriptedRun([
      buildPodEvents({side: 'left', toS: 60}),
      buildPodEvents({side: 'right', toS: 60}),
      buildEvent(12, {type: 'lap'}),
      buildEvent(RUN_S + 1.5, {type: 'launch'}),
    ]);
    const {services, recording} = phone.getCore();
    await flushPromises();
    services.storage.faults.remainingWriteCount = writeCount;
    await phone.playUntil(RUN_S);
    void recording.finishRun();
    await flushPromises();
    return {phone, wasKilled: services.storage.isKilled()};
  }

  test('recovers the whole run exactly once', async () => {
    const outcomes = [];
    for (let writeCount = 0, wasKilled = true; wasKilled; writeCount++) {
      const attempt = await recordUntilKilled(writeCount);
      wasKilled = attempt.wasKilled;
      await attempt.phone.playUntil(50);
      await attempt.phone.getCore().recording.finishRun();
      const runCount = attempt.phone.getCore().getState().runs.ids.length;
      const {run} = await readSavedRun(attempt.phone);
      outcomes.push(
        `${runCount} run, ${run.durationS.toFixed(1)} s, ${run.distanceM.toFixed(0)} m`,
      );
    }

    // A run whose Stop was not stored yet goes on after the launch.
    expect([...new Set(outcomes)]).toEqual(['1 run, 50.0 s, 200 m', '1 run, 40.0 s, 160 m']);
  });
});
