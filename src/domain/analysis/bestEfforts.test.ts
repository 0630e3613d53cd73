import fc from 'fast-check';
import {buildRun} from '../../../dev/testing/builders';
import {buildTimeline, getDistanceAtTime} from '../summary/timeline';
import {findBestEfforts} from './bestEfforts';
import {listRecords, listRunEfforts} from './records';

/** Each stage is `[durationS, speedMps]`. */
function buildStagedTimeline(stages, distanceScale = 1) {
  const distancesM = stages.flatMap(([durationS, speedMps]) => Array(durationS).fill(speedMps));
  return buildTimeline(Float64Array.from(distancesM), distancesM.length, distanceScale);
}

/** The farthest that any stretch of `durationS` gets, tried every 0.05 s. */
function findLongestStretchM(timeline, durationS) {
  let longestM = 0;
  for (let startS = 0; startS < timeline.totalDurationS; startS += 0.05) {
    const endM = getDistanceAtTime(timeline, startS + durationS);
    longestM = Math.max(longestM, endM - getDistanceAtTime(timeline, startS));
  }
  return longestM;
}

function buildRunsNewestFirst(bestEffortsLists) {
  return bestEffortsLists.map((bestEffortsS, index) =>
    buildRun({id: `run-${index}`, startedAt: 1000 - index, bestEffortsS}),
  );
}

describe('findBestEfforts', () => {
  it('finds a fast kilometer that does not start on a split', () => {
    const timeline = buildStagedTimeline([
      [100, 3],
      [200, 5],
      [100, 3],
    ]);

    expect(findBestEfforts(timeline)).toEqual([200]);
  });

  it('counts a run that was corrected to exactly 5 km', () => {
    const timeline = buildStagedTimeline([[1500, 3.3]], 5000 / 4950.001);

    expect(findBestEfforts(timeline)).toEqual([300, 482.8, 1500]);
  });

  it('gives the shortest time in which any stretch covers a kilometer', () => {
    const stage = fc.tuple(fc.integer({min: 1, max: 60}), fc.integer({min: 0, max: 8}));

    fc.assert(
      fc.property(
        fc.array(stage, {maxLength: 6}),
        fc.array(stage, {maxLength: 6}),
        (head, tail) => {
          const timeline = buildStagedTimeline([...head, [300, 3.4], ...tail]);

          const [durationS] = findBestEfforts(timeline);

          expect(findLongestStretchM(timeline, durationS + 0.15)).toBeGreaterThanOrEqual(1000);
          expect(findLongestStretchM(timeline, durationS - 0.06)).toBeLessThan(1000);
        },
      ),
      {numRuns: 20},
    );
  });
});

describe('records', () => {
  it('takes each distance from the run that was fastest over it', () => {
    const runs = buildRunsNewestFirst([[240], [250, 410], [260, 420]]);

    expect(listRecords(runs).map(({run}) => run.id)).toEqual(['run-0', 'run-1']);
  });

  it('leaves a tied record with the earlier run', () => {
    expect(listRecords(buildRunsNewestFirst([[240], [240]]))[0].run.id).toBe('run-1');
  });

  it('tells a current record from a beaten one and from none', () => {
    const runs = buildRunsNewestFirst([[230], [240, 410, 1400], [250, 420, 1390]]);

    expect(listRunEfforts(runs[1], runs)).toMatchObject([
      {status: 'former', recordS: 230},
      {status: 'current', recordS: 410},
      {status: 'none', recordS: 1390},
    ]);
  });
});
