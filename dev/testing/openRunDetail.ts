import {createSampleData, type SampleRunOptions} from '../sampleData/sampleData';
import {createTestCore, type TestCore} from './createTestCore';
import {renderApp} from './renderApp';

/** Stores a 10-minute, 2.4 km, two-pod treadmill run at a constant 4 m/s. */
export function addSteadyRun(core: TestCore, options: SampleRunOptions = {}) {
  return createSampleData(core).addRun({
    mode: 'treadmill',
    durationS: 600,
    speedMps: 4,
    isNoisy: false,
    ...options,
  });
}

/** Renders Run Detail for a new run from `addSteadyRun`. */
export async function openRunDetail(options: SampleRunOptions = {}) {
  const core = await createTestCore();
  const {id: runId} = await addSteadyRun(core, options);
  await renderApp(core, 'RunDetail', {runId});
  return {core, runId, getRun: () => core.getState().runs.entities[runId]};
}
