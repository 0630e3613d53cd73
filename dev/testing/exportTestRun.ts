import {exportRun} from '../../src/core/export/export.thunks';
import type {ExportFormat} from '../../src/domain/export/runEncoder';
import type {Run} from '../../src/domain/runs/run';
import type {RoutePoint} from '../../src/domain/samples/samples';
import {createSampleData} from '../sampleData/sampleData';
import {buildRun, buildRunPod, buildSamples} from './builders';
import {buildTaskControl} from './buildTaskControl';
import {createTestCore, type TestCore} from './createTestCore';

export const START_TIME_MS = Date.UTC(2027, 0, 9, 7, 0);
export const TWO_PODS = [buildRunPod('left'), buildRunPod('right')];

interface StoredRunOptions extends Partial<Run> {
  route?: RoutePoint[];
  getGait?: Parameters<typeof buildSamples>[1];
}

export function buildRoutePoint(tS: number, isSegmentStart = false) {
  return {tS, lat: -33.5, lon: 151.25, accuracyM: 5, isSegmentStart};
}

/** Stores a 600 s run at 4 m/s, 160 spm and 240 ms of contact. */
export async function storeRun({route = [], getGait, ...runOverrides}: StoredRunOptions = {}) {
  const core = await createTestCore();
  const row = buildRun(runOverrides);
  const samples = {...buildSamples(row, getGait), route};
  const run = await createSampleData(core).importRun(row, samples, {startedAt: START_TIME_MS});
  return {core, run};
}

export async function exportFile({core, run}: {core: TestCore; run: Run}, format: ExportFormat) {
  const {uri} = await core.dispatch(exportRun(run.id, format, buildTaskControl()));
  return core.services.media.files.readFile(uri);
}
