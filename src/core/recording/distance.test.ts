import {replayTrace} from '../../../dev/replay/replayTrace';
import {
  buildDropout,
  buildEvent,
  buildPause,
  buildPodEvents,
  buildTrace,
} from '../../../dev/testing/traceBuilders';

async function measureDistanceM(...events) {
  const {run} = await replayTrace(buildTrace(events));
  return Number(run.distanceM.toFixed(1));
}

describe('one pod', () => {
  test('leaves out the movement before Start', async () => {
    expect(await measureDistanceM(buildPodEvents())).toBe(400);
  });

  test('measures from Start to Stop when both fall between packets', async () => {
    expect(await measureDistanceM(buildPodEvents({fromS: -2.6}))).toBe(400);
  });

  test('counts the moments before a first packet that follows Start', async () => {
    expect(await measureDistanceM(buildPodEvents({fromS: 0.8}))).toBe(400);
  });

  test('measures ten packets per second like one', async () => {
    expect(await measureDistanceM(buildPodEvents({intervalS: 0.1}))).toBe(400);
  });

  test('scales distance, stride and speed by the calibration factor', async () => {
    const {run, summary} = await replayTrace(
      buildTrace([buildPodEvents({calibrationFactor: 1.1})]),
    );

    expect(run.distanceM).toBeCloseTo(440, 2);
    expect(run.avgStrideM).toBeCloseTo(1.65, 3);
    expect(summary.averages.speedMps).toBeCloseTo(4.4, 3);
  });

  test('leaves out the movement and the time of a pause', async () => {
    const {run} = await replayTrace(buildTrace([buildPodEvents(), buildPause(20.5, 50.5)]));

    expect(run).toMatchObject({durationS: 70, pauses: [{atS: 20.5, durationS: 30}]});
    expect(run.distanceM).toBeCloseTo(280, 2);
  });

  test('ignores a truncated packet', async () => {
    const packet = buildEvent(40.5, {type: 'packet', podId: 'single', hex: '01ffffffffffffffff'});

    expect(await measureDistanceM(buildPodEvents(), packet)).toBe(400);
  });

  test('ignores an earlier packet that is delivered again', async () => {
    const [, packet] = buildPodEvents({fromS: 30, toS: 30, getArrivalS: () => 40.5});

    expect(await measureDistanceM(buildPodEvents(), packet)).toBe(400);
  });
});

describe('a faulty counter', () => {
  function buildCounter(getCounterM) {
    return buildPodEvents({getReading: timeS => ({totalDistanceM: getCounterM(timeS)})});
  }

  test('adds nothing for a jump', async () => {
    expect(
      await measureDistanceM(buildCounter(timeS => 100 + 4 * timeS + (timeS > 50 ? 900 : 0))),
    ).toBe(400);
  });

  test('adds nothing for a single wrong value', async () => {
    expect(
      await measureDistanceM(buildCounter(timeS => (timeS === 50 ? 0 : 900 + 4 * timeS))),
    ).toBe(400);
  });

  test('does not count a few meters of jitter twice', async () => {
    expect(
      await measureDistanceM(buildCounter(timeS => 100 + 4 * timeS - (timeS === 50 ? 8 : 0))),
    ).toBe(400);
  });

  test.each([-30, 40])('adds nothing for a single value that is off by %i m', async errorM => {
    expect(
      await measureDistanceM(buildCounter(timeS => 100 + 4 * timeS + (timeS === 50 ? errorM : 0))),
    ).toBe(400);
  });

  test('continues after a restart from a low value', async () => {
    expect(
      await measureDistanceM(buildCounter(timeS => 4 * (timeS < 5 ? timeS + 3 : timeS - 5))),
    ).toBe(400);
  });

  test('continues across a wrap during a dropout', async () => {
    const rangeM = 2 ** 32 / 100;
    const counter = buildCounter(timeS => (rangeM - 200 + 4 * timeS) % rangeM);

    expect(await measureDistanceM(counter, buildDropout('single', 40.5, 60.5))).toBe(400);
  });

  test('counts only the distance since boot after a reboot during a dropout', async () => {
    const getReading = timeS =>
      timeS > 50 ? {uptimeMs: (timeS - 50) * 1000, totalDistanceM: 4 * (timeS - 50)} : {};

    expect(
      await measureDistanceM(buildPodEvents({getReading}), buildDropout('single', 40.5, 60.5)),
    ).toBe(360);
  });
});

describe('dropouts', () => {
  test('spread the missed distance evenly over the gap', async () => {
    const {samples} = await replayTrace(
      buildTrace([buildPodEvents(), buildDropout('single', 30.5, 69.5)]),
    );

    expect([...samples.distanceM]).toEqual(new Array(100).fill(4));
  });

  test('leave the readings of the gap missing', async () => {
    const {samples} = await replayTrace(
      buildTrace([buildPodEvents(), buildDropout('single', 30.5, 69.5)]),
    );

    expect([...samples.pods[0].contactMs.slice(29, 70)]).toEqual([
      240,
      ...new Array(39).fill(NaN),
      240,
    ]);
  });

  test('credit a gap with a pause at the last moving speed', async () => {
    const events = [buildPodEvents(), buildDropout('single', 30.5, 69.5), buildPause(40, 60)];

    expect(await measureDistanceM(...events)).toBe(320);
  });

  test('credit a gap with a pause no more than the counter moved', async () => {
    const getReading = timeS => ({totalDistanceM: 500 + 4 * Math.min(timeS, 35)});
    const events = [
      buildPodEvents({getReading}),
      buildDropout('single', 30.5, 69.5),
      buildPause(40, 60),
    ];

    expect(await measureDistanceM(...events)).toBe(140);
  });

  test('recover the first meters of a pod that was out of range at Start', async () => {
    expect(await measureDistanceM(buildPodEvents(), buildDropout('single', -1.5, 40.5))).toBe(400);
  });

  test('credit a gap with a pause when the runner stood before and after it', async () => {
    const getReading = timeS => ({speedMps: 0, totalDistanceM: timeS < 10 ? 0 : 200});
    const events = [
      buildPodEvents({getReading}),
      buildDropout('single', 0.5, 49.5),
      buildPause(20, 30),
    ];

    expect(await measureDistanceM(...events)).toBe(160);
  });

  test('do not limit the first meters to the walking speed before Start', async () => {
    const pod = buildPodEvents({getReading: timeS => (timeS < 0 ? {speedMps: 1} : {}), fromS: -9});

    expect(await measureDistanceM(pod, buildDropout('single', -5.5, 40.5))).toBe(400);
  });

  test('add no guessed distance when the run stops during one', async () => {
    expect(await measureDistanceM(buildPodEvents(), buildDropout('single', 80.5, 200))).toBe(320);
  });
});

describe('two pods', () => {
  function buildPodAtSpeed(side, speedMps, script = {}) {
    const getReading = timeS => ({speedMps, totalDistanceM: 300 + speedMps * timeS});
    return buildPodEvents({side, getReading, ...script});
  }

  test('average their distances when their packets are out of phase', async () => {
    // The mean is 400 m. The faster pod's last packet showed 0.1 m more, which Stop keeps.
    expect(
      await measureDistanceM(
        buildPodAtSpeed('left', 4.2),
        buildPodAtSpeed('right', 3.8, {fromS: -2.5}),
      ),
    ).toBe(400.1);
  });

  test('use the other pod alone during a dropout', async () => {
    const pods = [buildPodAtSpeed('left', 4.2), buildPodAtSpeed('right', 3.8)];

    // The rule gives 410 m. The faster pod's last packet showed 0.2 m more, which Stop keeps.
    expect(await measureDistanceM(...pods, buildDropout('right', 20.5, 69.5))).toBe(410.2);
  });

  test('count a gap that both missed once', async () => {
    const pods = [buildPodEvents({side: 'left'}), buildPodEvents({side: 'right'})];
    const dropouts = [buildDropout('left', 20.5, 60.5), buildDropout('right', 30.5, 80.5)];

    expect(await measureDistanceM(...pods, ...dropouts)).toBe(400);
  });

  test('count a burst once when its pod rebooted within it', async () => {
    const right = buildPodEvents({
      side: 'right',
      getReading: timeS =>
        timeS > 40 ? {uptimeMs: (timeS - 40) * 1000, totalDistanceM: 4 * (timeS - 40)} : {},
      getArrivalS: timeS => (timeS > 20 && timeS < 80 ? 80 : timeS),
    });

    const {run, samples} = await replayTrace(buildTrace([buildPodEvents({side: 'left'}), right]));

    expect(run.distanceM).toBeCloseTo(400, 2);
    expect([...samples.pods[1].contactMs]).toEqual(new Array(100).fill(240));
  });

  test('count a burst once when it holds the first packets of a pod', async () => {
    const right = buildPodEvents({side: 'right', getArrivalS: timeS => Math.max(timeS, 40)});

    // The 43 undated packets take 1 ms each from the next second, which then reads 0.09 m long.
    expect(await measureDistanceM(buildPodEvents({side: 'left'}), right)).toBe(400.1);
  });

  test('record with one pod when the other never sends', async () => {
    const pods = [
      buildPodEvents({side: 'left'}),
      buildPodEvents({side: 'right', getArrivalS: () => null}),
    ];

    const {run, summary} = await replayTrace(buildTrace(pods));

    expect(run.distanceM).toBeCloseTo(400, 2);
    expect(summary.balance).toBeNull();
  });
});

describe('an RSC pod', () => {
  test('is measured by its counter', async () => {
    expect(await measureDistanceM(buildPodEvents({profile: 'rsc'}))).toBe(400);
  });

  test('without a counter is measured for 3 s after each packet', async () => {
    const pod = buildPodEvents({profile: 'rsc', getReading: () => ({totalDistanceM: null})});

    expect(await measureDistanceM(pod, buildDropout('single', 40.5, 59.5))).toBe(332);
  });

  test('has the distance of a silence credited when the runner stood in a pause', async () => {
    const pod = buildPodEvents({
      profile: 'rsc',
      getReading: timeS => ({totalDistanceM: 100 + 4 * (timeS > 60 ? timeS - 20 : timeS)}),
      getArrivalS: timeS => (timeS > 30 && timeS < 70 ? null : timeS),
    });

    expect(await measureDistanceM(pod, buildPause(40, 60))).toBe(320);
  });

  test('has a burst of queued packets dated by their distance', async () => {
    const getArrivalS = timeS => (timeS > 20 && timeS < 80 ? 80 : timeS);

    const {samples} = await replayTrace(
      buildTrace([buildPodEvents({profile: 'rsc', getArrivalS})]),
    );

    expect([...samples.distanceM]).toEqual(new Array(100).fill(4));
  });
});
