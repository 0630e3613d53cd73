import {buildRun} from '../../../dev/testing/builders';
import {buildBalanceTrend, findPersistentImbalances} from './balanceTrend';
import {buildGaitTrend, compareWithUsual, listPaceBands, listTrendMetrics} from './gaitTrend';
import {buildTrendPeriod} from './trendPeriod';

const WEDNESDAY = {startedAt: Date.parse('2027-01-13T12:00Z'), utcOffsetMin: 0};

function buildRunAt(isoTime, distanceM, utcOffsetMin = 0) {
  return buildRun({id: isoTime, startedAt: Date.parse(isoTime), distanceM, utcOffsetMin});
}

function listDistances({buckets}) {
  return buckets.map(({distanceM}) => distanceM);
}

function buildBand(fastestSPerKm, contactMs, durationS = 600) {
  return {fastestSPerKm, durationS, averages: {contactMs}};
}

function buildFigures(...paceBands) {
  return {paceBands, leftPcts: {}};
}

function buildBalanceFigures(contactLeftPcts) {
  return contactLeftPcts.map(contactMs => ({paceBands: [], leftPcts: {contactMs}}));
}

describe('buildTrendPeriod', () => {
  it('starts a week on Monday', () => {
    const runs = [buildRunAt('2027-01-11T00:00Z', 5000), buildRunAt('2027-01-10T23:59Z', 8000)];

    const period = buildTrendPeriod(runs, 'week', 0, WEDNESDAY);

    expect(listDistances(period).slice(-2)).toEqual([8000, 5000]);
    expect(period.buckets.at(-1)).toMatchObject({
      firstDayMs: Date.parse('2027-01-11'),
      lastDayMs: Date.parse('2027-01-17'),
    });
  });

  it('dates a run by the time zone in which it started', () => {
    const runs = [buildRunAt('2027-01-10T18:00Z', 5000, 780)];

    expect(listDistances(buildTrendPeriod(runs, 'week', 0, WEDNESDAY)).at(-1)).toBe(5000);
  });

  it('totals months across the turn of the year', () => {
    const runs = [
      buildRunAt('2027-01-02T07:00Z', 1000),
      buildRunAt('2026-12-31T07:00Z', 2000),
      buildRunAt('2026-12-01T07:00Z', 3000),
      buildRunAt('2026-02-01T07:00Z', 4000),
      buildRunAt('2026-01-31T07:00Z', 9000),
    ];

    const period = buildTrendPeriod(runs, 'month', 0, WEDNESDAY);

    expect(listDistances(period)).toEqual([4000, 0, 0, 0, 0, 0, 0, 0, 0, 0, 5000, 1000]);
    expect(period.hasEarlierRuns).toBe(true);
  });

  it('shows the period before on the next page', () => {
    const runs = [buildRunAt('2026-02-01T07:00Z', 4000), buildRunAt('2026-01-31T07:00Z', 9000)];

    const period = buildTrendPeriod(runs, 'month', 1, WEDNESDAY);

    expect(period.runs).toEqual([runs[1]]);
    expect(period.hasEarlierRuns).toBe(false);
  });

  it('includes a run dated in the next week by its time zone', () => {
    const sunday = {startedAt: Date.parse('2027-01-11T06:00Z'), utcOffsetMin: -600};
    const runs = [buildRunAt('2027-01-10T18:00Z', 5000, 780)];

    expect(buildTrendPeriod(runs, 'week', 0, sunday).runs).toEqual(runs);
  });
});

describe('gait trend', () => {
  it('weights runs by their time in the band and ignores other bands', () => {
    const week = [
      buildFigures(buildBand(300, 240, 900), buildBand(240, 200)),
      buildFigures(buildBand(300, 260, 300)),
    ];

    expect(buildGaitTrend([week, []], 300, 'contactMs')).toEqual([245, null]);
  });

  it('takes the band with the most running as the main one', () => {
    const figuresList = [
      buildFigures(buildBand(300, 240, 400), buildBand(240, 200, 600)),
      buildFigures(buildBand(300, 240, 400)),
    ];

    expect(listPaceBands(figuresList)).toEqual({bandPaces: [240, 300], mainBandPace: 300});
  });

  it('offers only the metrics that were measured', () => {
    expect(listTrendMetrics([buildFigures(buildBand(300, 240))])).toEqual(['contactMs']);
  });
});

describe('compareWithUsual', () => {
  const earlierFigures = [250, 252, 400].map(contactMs => buildFigures(buildBand(300, contactMs)));

  it('takes the median of earlier runs in the longest band that they share', () => {
    const paceBands = [buildBand(240, 210), buildBand(300, 244)];

    expect(compareWithUsual(paceBands, earlierFigures, 'contactMs')).toEqual({
      fastestSPerKm: 300,
      value: 244,
      usualValue: 252,
      runCount: 3,
    });
  });

  it('has no usual value from two runs', () => {
    expect(
      compareWithUsual([buildBand(300, 244)], earlierFigures.slice(1), 'contactMs'),
    ).toBeNull();
  });
});

describe('balance trend', () => {
  it('averages the runs of each bucket', () => {
    const bucketFigures = [buildBalanceFigures([52, 50]), [buildFigures()]];

    expect(buildBalanceTrend(bucketFigures, 'contactMs')).toEqual([51, null]);
  });

  it('points out an imbalance toward one foot in six of the latest eight runs', () => {
    const figuresList = buildBalanceFigures([48, 47, 50, 48, 48, 49, 48, 47, 50, 50, 50]);

    expect(findPersistentImbalances(figuresList)).toEqual([
      {metric: 'contactMs', side: 'right', imbalancedRunCount: 6, runCount: 8},
    ]);
  });

  it.each([
    ['changes sides', [53, 47, 53, 47, 53, 47]],
    ['showed in only two runs', [54, 54]],
    ['has gone', [50, 50, 50, 54, 54, 54, 54, 54, 54, 54, 54, 54]],
  ])('does not point out an imbalance that %s', (_, leftPcts) => {
    expect(findPersistentImbalances(buildBalanceFigures(leftPcts))).toEqual([]);
  });
});
