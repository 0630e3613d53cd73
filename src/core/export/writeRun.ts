import {createCsvEncoder} from '../../domain/export/csvEncoder';
import {createFitEncoder} from '../../domain/export/fitEncoder';
import {createGpxEncoder} from '../../domain/export/gpxEncoder';
import type {ExportFormat} from '../../domain/export/runEncoder';
import type {Run} from '../../domain/runs/run';
import {getChunkCount, type Samples} from '../../domain/samples/samples';
import type {Core} from '../core';
import type {WriteBytes} from '../share/fileTask';

async function createEncoder({summaryStore}: Core, run: Run, format: ExportFormat) {
  switch (format) {
    case 'fit':
      return createFitEncoder(run, await summaryStore.readSummary(run));
    case 'gpx':
      return createGpxEncoder(run);
    case 'csv':
      return createCsvEncoder(run);
  }
}

function getChunkDistanceM(run: Run, chunk: Samples) {
  return chunk.distanceM.reduce((sumM, distanceM) => sumM + distanceM, 0) * run.distanceScale;
}

/** The run's distance that no readable chunk holds, divided by the number of lost chunks. */
async function getLostChunkDistanceM({chunkStore}: Core, run: Run) {
  let remainingM = run.distanceM;
  let lostChunkCount = 0;
  for (let chunkIndex = 0; chunkIndex < getChunkCount(run.durationS); chunkIndex++) {
    const chunk = await chunkStore.readChunk(run.id, chunkIndex);
    remainingM -= chunk ? getChunkDistanceM(run, chunk) : 0;
    lostChunkCount += chunk ? 0 : 1;
  }
  return Math.max(0, remainingM) / Math.max(1, lostChunkCount);
}

/** Encodes a downloaded run one chunk at a time; each read from storage frees the JS thread. */
export async function writeRun(
  core: Core,
  run: Run,
  format: ExportFormat,
  output: {writeBytes: WriteBytes; onProgress(fraction: number): void},
) {
  const encoder = await createEncoder(core, run, format);
  const chunkCount = getChunkCount(run.durationS);
  let distanceM = 0;
  let lostChunkDistanceM: number | undefined;
  await output.writeBytes(encoder.encodeHeader());
  for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex++) {
    const chunk = await core.chunkStore.readChunk(run.id, chunkIndex);
    if (chunk) {
      await output.writeBytes(encoder.encodeChunk(chunk, distanceM));
      distanceM += getChunkDistanceM(run, chunk);
    } else {
      // Otherwise this distance would appear in the run's last second, as a sprint.
      lostChunkDistanceM ??= await getLostChunkDistanceM(core, run);
      distanceM += lostChunkDistanceM;
    }
    output.onProgress((chunkIndex + 1) / chunkCount);
  }
  await output.writeBytes(encoder.encodeFooter());
}
