import {createCsvEncoder} from '../../domain/export/csvEncoder';
import {createFitEncoder} from '../../domain/export/fitEncoder';
import {createGpxEncoder} from '../../domain/export/gpxEncoder';
import type {ExportFormat} from '../../domain/export/runEncoder';
import type {Run} from '../../domain/runs/run';
import {getChunkCount} from '../../domain/samples/samples';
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

/** Encodes a downloaded run one chunk at a time; each read from storage frees the JS thread. */
export async function writeRun(
  core: Core,
  run: Run,
  format: ExportFormat,
  output: {writeBytes: WriteBytes; onProgress(fraction: number): void},
) {
  const encoder = await createEncoder(core, run, format);
  const chunkCount = getChunkCount(run.durationS);
  await output.writeBytes(encoder.encodeHeader());
  for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex++) {
    const chunk = await core.chunkStore.readChunk(run.id, chunkIndex);
    if (chunk) {
      await output.writeBytes(encoder.encodeChunk(chunk));
    }
    output.onProgress((chunkIndex + 1) / chunkCount);
  }
  await output.writeBytes(encoder.encodeFooter());
}
