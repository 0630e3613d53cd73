import fc from 'fast-check';
import {createTimeAxis, createValueAxis, getAxisFraction} from './chartAxes';

const PACE = {minSpan: 30, isPace: true, walkingSide: 'high'};

function buildRamp(first, last, count = 100) {
  return Array.from({length: count}, (_, index) => first + ((last - first) * index) / (count - 1));
}

describe('createValueAxis', () => {
  it('surrounds the values with round ticks', () => {
    expect(createValueAxis([buildRamp(1.03, 1.28)], {minSpan: 0.1}).ticks).toEqual([
      1, 1.1, 1.2, 1.3,
    ]);
  });

  it('covers both series', () => {
    const seriesList = [buildRamp(221, 230), buildRamp(250, 259)];

    expect(createValueAxis(seriesList, {minSpan: 20})).toMatchObject({bottom: 220, top: 260});
  });

  it('puts the faster pace on top, with ticks on round clock values', () => {
    expect(createValueAxis([buildRamp(275, 355)], PACE).ticks).toEqual([360, 330, 300, 270]);
  });

  it('starts a wide pace axis just above the fastest pace', () => {
    expect(createValueAxis([buildRamp(290, 1150)], PACE)).toMatchObject({top: 240, bottom: 1200});
  });

  it('is not stretched by one outlier', () => {
    const axis = createValueAxis([[...buildRamp(162, 178), 20]], {minSpan: 10});

    expect(axis).toMatchObject({bottom: 160, top: 180});
  });

  it('is not stretched by walk breaks', () => {
    const paces = [...buildRamp(275, 355), ...buildRamp(700, 1500, 20)];

    expect(createValueAxis([paces], PACE)).toMatchObject({bottom: 360, top: 270});
  });

  it('includes walked recoveries that make up much of a workout', () => {
    const cadences = [...buildRamp(170, 180, 60), ...buildRamp(105, 115, 40)];

    expect(createValueAxis([cadences], {minSpan: 10, walkingSide: 'low'}).bottom).toBe(100);
  });

  it('includes a short sprint', () => {
    expect(createValueAxis([[...buildRamp(300, 330), 200]], PACE).top).toBe(180);
  });

  it('shows minSpan around a constant value', () => {
    expect(createValueAxis([[170, null, 170]], {minSpan: 10}).ticks).toEqual([165, 170, 175]);
  });

  it('has two to six finite ticks for any values', () => {
    const values = fc.array(fc.option(fc.double({min: 0, max: 3300, noNaN: true})));
    fc.assert(
      fc.property(values, fc.boolean(), (series, isPace) => {
        const {ticks} = createValueAxis([series], {minSpan: 10, isPace});
        return ticks.length >= 2 && ticks.length <= 6 && ticks.every(Number.isFinite);
      }),
    );
  });
});

it('plots a pace slower than the axis on the bottom edge', () => {
  expect(getAxisFraction({bottom: 360, top: 270}, 900)).toBe(0);
});

it.each([
  [70, 's', [0, 15, 30, 45, 60]],
  [59 * 60, 'min', [0, 15, 30, 45]],
  [12 * 3600, 'h', [0, 3, 6, 9, 12]],
  [48 * 3600, 'h', [0, 12, 24, 36, 48]],
])('puts round time ticks on a run of %d s', (durationS, expectedUnit, expectedValues) => {
  const {unit, ticks} = createTimeAxis(durationS);

  expect([unit, ticks.map(({value}) => value)]).toEqual([expectedUnit, expectedValues]);
});
