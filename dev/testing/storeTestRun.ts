import type {Run} from '../../src/domain/runs/run';
import {createSampleData} from '../sampleData/sampleData';
import {buildRun, buildSamples} from './builders';
import type {TestCore} from './createTestCore';

/** Stores a finished run at `STEADY_GAIT`, with its samples and summary. */
export function storeTestRun(
  core: TestCore,
  {daysAgo, ...overrides}: Partial<Run> & {daysAgo?: number} = {},
  getOverrides?: Parameters<typeof buildSamples>[1],
) {
  const run = buildRun(overrides);
  const samples = buildSamples(run, getOverrides);
  return createSampleData(core).importRun(run, samples, {daysAgo, row: overrides});
}
