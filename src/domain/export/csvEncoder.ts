import {strToU8} from 'fflate';
import {GAIT_FIELD_FORMATS, type GaitField} from '../gait/gaitFields';
import type {Run} from '../runs/run';
import type {PodColumns, Samples} from '../samples/samples';
import {formatLocalTime} from './fileNames';
import {formatTimestamp, getWallTimeMs, mapRouteBySecond, type RunEncoder} from './runEncoder';

const LINE_END = '\r\n';
/** Without it, Excel does not read a file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

const GAIT_COLUMN_NAMES: Record<GaitField, string> = {
  speedMps: 'speed (m/s)',
  cadenceSpm: 'cadence (steps/min)',
  strideM: 'stride (m)',
  contactMs: 'contact time (ms)',
  flightMs: 'flight time (ms)',
  vertOscCm: 'vertical oscillation (cm)',
  pitchDeg: 'foot pitch (deg)',
  rollDeg: 'foot roll (deg)',
  stiffnessKnM: 'leg stiffness (kN/m)',
  speedLossMps: 'speed loss (m/s)',
  powerVertW: 'vertical power (W)',
  powerHorizW: 'horizontal power (W)',
  powerLatW: 'lateral power (W)',
  impactVertG: 'vertical impact (g)',
  impactHorizG: 'horizontal impact (g)',
  impactLatG: 'lateral impact (g)',
};

const SAMPLE_COLUMN_NAMES = [
  'timestamp (UTC)',
  'run time (s)',
  'foot',
  'distance (m)',
  ...GAIT_FIELD_FORMATS.map(({name}) => GAIT_COLUMN_NAMES[name]),
  'latitude (deg)',
  'longitude (deg)',
];

const INDEX_COLUMN_NAMES = [
  'start (local time)',
  'start (UTC)',
  'title',
  'notes',
  'mode',
  'duration (s)',
  'distance (m)',
  'average pace (s/km)',
  'average cadence (steps/min)',
  'average stride (m)',
  'file',
];

/** Rounds to a multiple of `1 / scale`. A missing value is an empty cell. */
function formatNumber(value: number | null, scale: number) {
  return value === null || Number.isNaN(value) ? '' : Math.round(value * scale) / scale;
}

/** Quotes `text` (RFC 4180). A leading apostrophe keeps a spreadsheet from reading a formula. */
function formatText(text: string) {
  const prefix = /^\s*[=+\-@＝＋－＠]/.test(text) ? "'" : '';
  return `"${prefix}${text.replace(/"/g, '""')}"`;
}

function formatRow(cells: (string | number)[]) {
  return cells.join(',') + LINE_END;
}

/** One row per second and pod. `distance` is the run's total at the end of that second. */
export function createCsvEncoder(run: Run): RunEncoder {
  function formatGaitCells(pod: PodColumns, index: number) {
    return GAIT_FIELD_FORMATS.map(({name, scale}) => {
      const factor = name === 'speedMps' || name === 'strideM' ? run.distanceScale : 1;
      return formatNumber((pod[name][index] ?? NaN) * factor, scale);
    }).join(',');
  }

  function encodeChunk(chunk: Samples, startDistanceM: number) {
    let distanceM = startDistanceM;
    const route = mapRouteBySecond(chunk);
    const rows: string[] = [];
    for (let index = 0; index < chunk.secondCount; index++) {
      const timeS = chunk.startS + index;
      const timestamp = formatTimestamp(getWallTimeMs(run, timeS));
      const point = route.get(timeS);
      distanceM += (chunk.distanceM[index] ?? 0) * run.distanceScale;
      chunk.pods.forEach((pod, podIndex) => {
        const side = run.pods[podIndex]?.side ?? '';
        const leadingCells = [timestamp, timeS, side, formatNumber(distanceM, 100)];
        const positionCells = [point?.lat.toFixed(7) ?? '', point?.lon.toFixed(7) ?? ''];
        rows.push(formatRow([...leadingCells, formatGaitCells(pod, index), ...positionCells]));
      });
    }
    return strToU8(rows.join(''));
  }

  return {
    encodeHeader: () => strToU8(formatRow(SAMPLE_COLUMN_NAMES)),
    encodeChunk,
    encodeFooter: () => new Uint8Array(0),
  };
}

export const RUN_INDEX_HEADER = BYTE_ORDER_MARK + formatRow(INDEX_COLUMN_NAMES);

/** A row of an archive's list of runs. `fileName` is null for a run that was not downloaded. */
export function formatRunIndexRow(run: Run, fileName: string | null) {
  return formatRow([
    formatLocalTime(run.startedAt, run.utcOffsetMin),
    formatTimestamp(run.startedAt),
    formatText(run.title),
    formatText(run.notes),
    run.mode,
    formatNumber(run.durationS, 10),
    formatNumber(run.distanceM, 100),
    formatNumber(run.avgPaceSPerKm, 10),
    formatNumber(run.avgCadenceSpm, 10),
    formatNumber(run.avgStrideM, 1000),
    formatText(fileName ?? 'missing: not downloaded to this phone'),
  ]);
}
