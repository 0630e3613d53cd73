import fc from 'fast-check';
import {buildRun, buildRunPod, buildSamples} from '../../../dev/testing/builders';
import {mapGaitFields} from '../gait/gaitFields';
import {buildRunSummary} from './buildRunSummary';
import {MAX_SERIES_POINT_COUNT} from './series';

const TWO_PODS = {pods: [buildRunPod('left'), buildRunPod('right')]};
const NO_READING = mapGaitFields(() => null);

function summarizeRun(overrides, getOverrides = undefined) {
  const run = buildRun(overrides);
  return buildRunSummary(run, buildSamples(run, getOverrides));
}

function summarizeContact(leftMs, rightMs) {
  return summarizeRun(TWO_PODS, (_, side) => ({contactMs: side === 'left' ? leftMs : rightMs}));
}

function sumField(intervals, field) {
  return intervals.reduce((sum, interval) => sum + interval[field], 0);
}

describe('averages', () => {
  it('derives the two ratios and the impact magnitude', () => {
    expect(summarizeRun({}).averages).toMatchObject({
      verticalRatioPct: 6,
      posturePowerRatioPct: 30,
      impactG: 9,
    });
  });

  it('leaves out the seconds below 0.5 m/s', () => {
    const summary = summarizeRun({}, timeS => (timeS < 300 ? {speedMps: 0.4, contactMs: 900} : {}));

    expect(summary.averages.contactMs).toBe(240);
  });

  it('counts cadence 0 as no value', () => {
    const summary = summarizeRun(TWO_PODS, (_, side) => (side === 'left' ? {cadenceSpm: 0} : {}));

    expect(summary.averages.cadenceSpm).toBe(160);
  });

  it('averages the feet per second, so that each second counts once', () => {
    const summary = summarizeRun(TWO_PODS, (timeS, side) => {
      if (timeS >= 300) {
        return side === 'left' ? {contactMs: 300} : NO_READING;
      }
      return {contactMs: side === 'left' ? 210 : 190};
    });

    expect(summary.averages.contactMs).toBe(250);
  });

  it('has null, and no series, for a metric that was never measured', () => {
    const summary = summarizeRun({}, () => ({vertOscCm: null}));

    expect(summary.averages).toMatchObject({vertOscCm: null, verticalRatioPct: null});
    expect(summary.series).not.toHaveProperty('vertOscCm');
  });

  it('scales speed, stride and splits, but not cadence, by distanceScale', () => {
    const summary = summarizeRun({distanceScale: 1.125});

    expect(summary.averages).toMatchObject({speedMps: 4.5, strideM: 1.6875, cadenceSpm: 160});
    expect(summary.splits.km[0].durationS).toBeCloseTo(1000 / 4.5);
  });

  it('summarizes a run that was stopped at once', () => {
    expect(summarizeRun({durationS: 0})).toMatchObject({
      distanceM: 0,
      averages: {speedMps: null},
      splits: {km: [], mi: []},
      bestEffortsS: [],
    });
  });
});

describe('balance', () => {
  it('flags 54/46', () => {
    expect(summarizeContact(270, 230).balance.contactMs).toEqual({
      leftValue: 270,
      rightValue: 230,
      leftPct: 54,
      rightPct: 46,
      isImbalanced: true,
    });
  });

  it('does not flag exactly 51.5/48.5', () => {
    expect(summarizeContact(206, 194).balance.contactMs.isImbalanced).toBe(false);
  });

  it('uses only the seconds in which both pods have a value', () => {
    const summary = summarizeRun(TWO_PODS, (timeS, side) => {
      if (timeS < 300) {
        return {};
      }
      return side === 'left' ? {contactMs: 400} : NO_READING;
    });

    expect(summary.balance.contactMs.leftPct).toBe(50);
  });

  it("follows the pods' sides, not their order", () => {
    const pods = [buildRunPod('right'), buildRunPod('left')];

    const summary = summarizeRun({pods}, (_, side) => ({contactMs: side === 'left' ? 270 : 230}));

    expect(summary.balance.contactMs.leftPct).toBe(54);
  });

  it('is null for a single pod', () => {
    expect(summarizeRun({})).toMatchObject({balance: null, footSeries: null});
  });

  it('is null when the second pod sent nothing', () => {
    const summary = summarizeRun(TWO_PODS, (_, side) => (side === 'right' ? NO_READING : {}));

    expect(summary.balance).toBeNull();
  });
});

describe('splits and laps', () => {
  it('interpolates a split within its second', () => {
    const {splits} = summarizeRun({}, () => ({speedMps: 3}));

    expect(splits.km.map(({durationS}) => durationS)).toEqual([
      expect.closeTo(333.333),
      expect.closeTo(266.667),
    ]);
  });

  it('interpolates within a partial last second', () => {
    const {splits} = summarizeRun({durationS: 125.5}, timeS => ({speedMps: timeS < 1 ? 7 : 8}));

    expect(splits.km[0].durationS).toBeCloseTo(125.125);
  });

  it('adds no split for a remainder of millimeters', () => {
    expect(summarizeRun({durationS: 500.001}).splits.km).toHaveLength(2);
  });

  it('gives a lap its own distance and gait', () => {
    const laps = [
      {endS: 100.25, step: null},
      {endS: 600, step: null},
    ];

    const summary = summarizeRun({laps}, timeS => ({cadenceSpm: timeS < 100 ? 180 : 160}));

    expect(summary.laps).toMatchObject([
      {startS: 0, durationS: 100.25, distanceM: 401, paceSPerKm: 250, cadenceSpm: 180},
      {startS: 100.25, durationS: 499.75, distanceM: 1999, cadenceSpm: 160},
    ]);
  });

  it('ends each split where its distance is reached, and adds up to the run', () => {
    const minuteSpeeds = fc.array(fc.integer({min: 0, max: 7}), {minLength: 1, maxLength: 25});
    const distanceScales = fc.double({min: 0.85, max: 1.15, noNaN: true});

    fc.assert(
      fc.property(minuteSpeeds, distanceScales, (laterSpeedsMps, distanceScale) => {
        const speedsMps = [3, ...laterSpeedsMps];
        const durationS = speedsMps.length * 60 - 0.4;
        const getDistanceM = timeS =>
          distanceScale *
          speedsMps.reduce(
            (sum, speedMps, minute) =>
              sum + speedMps * Math.min(60, Math.max(0, timeS - minute * 60)),
            0,
          );

        const {splits} = summarizeRun({durationS, distanceScale}, timeS => ({
          speedMps: speedsMps[Math.floor(timeS / 60)],
        }));

        splits.km.forEach(({startS}, index) =>
          expect(getDistanceM(startS)).toBeCloseTo(index * 1000),
        );
        expect(sumField(splits.mi, 'durationS')).toBeCloseTo(durationS);
        expect(sumField(splits.mi, 'distanceM')).toBeCloseTo(getDistanceM(durationS));
      }),
      {numRuns: 30},
    );
  });
});

describe('series', () => {
  it('has a gap where distance was recovered without readings', () => {
    const run = buildRun({durationS: 20});
    const samples = buildSamples(run, timeS => (timeS >= 5 && timeS < 15 ? NO_READING : {}));
    samples.distanceM.fill(4);

    expect(buildRunSummary(run, samples).series.speedMps).toEqual([4, null, null, 4]);
  });

  it('has a bounded number of points for a long run', () => {
    expect(summarizeRun({durationS: 7201}).series.speedMps.length).toBeLessThanOrEqual(
      MAX_SERIES_POINT_COUNT,
    );
  });

  it('keeps each foot apart', () => {
    const {footSeries} = summarizeContact(270, 230);

    expect([footSeries.left.contactMs[0], footSeries.right.contactMs[0]]).toEqual([270, 230]);
  });
});

describe('pace bands', () => {
  it('averages the steady running of each band, longest first', () => {
    const {paceBands} = summarizeRun({}, timeS =>
      timeS < 200 ? {} : {speedMps: 1000 / 300, contactMs: 270},
    );

    expect(paceBands).toMatchObject([
      {fastestSPerKm: 300, durationS: 400, averages: {contactMs: 270}},
      {fastestSPerKm: 240, durationS: 200, averages: {contactMs: 240}},
    ]);
  });

  it('leaves out walking', () => {
    const summary = summarizeRun({}, () => ({speedMps: 1.9, cadenceSpm: 138, contactMs: 520}));

    expect(summary.paceBands).toEqual([]);
  });
});
