import type {Run} from '../runs/run';
import type {Samples} from '../samples/samples';

export type ExportFormat = 'fit' | 'gpx' | 'csv';

/** FIT and CSV hold the route too, so an archive needs no GPX. */
export type ArchiveFormat = Exclude<ExportFormat, 'gpx'>;

export const EXPORT_MIME_TYPES: Record<ExportFormat, string> = {
  fit: 'application/vnd.ant.fit',
  gpx: 'application/gpx+xml',
  csv: 'text/csv',
};

/** Encodes a run piece by piece. The file is the results of all calls, in order. */
export interface RunEncoder {
  encodeHeader(): Uint8Array;
  /** `startDistanceM` is the run's corrected distance at the start of `chunk`. */
  encodeChunk(chunk: Samples, startDistanceM: number): Uint8Array;
  encodeFooter(): Uint8Array;
}

/** Epoch milliseconds at run time `timeS`, after any pause at that moment. */
export function getWallTimeMs(run: Pick<Run, 'startedAt' | 'pauses'>, timeS: number) {
  let elapsedS = timeS;
  for (const {atS, durationS} of run.pauses) {
    elapsedS += atS <= timeS ? durationS : 0;
  }
  return run.startedAt + elapsedS * 1000;
}

/** ISO 8601 in UTC, in whole seconds. */
export function formatTimestamp(wallTimeMs: number) {
  return `${new Date(wallTimeMs).toISOString().slice(0, 19)}Z`;
}

export function mapRouteBySecond(chunk: Samples) {
  return new Map(chunk.route.map(point => [point.tS, point]));
}
