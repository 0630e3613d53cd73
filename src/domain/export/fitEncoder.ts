import {FitWriter} from '@markw65/fit-file-writer';
import type {Pause, Run} from '../runs/run';
import type {Samples} from '../samples/samples';
import {buildRunColumns, getContactLeftPct, type RunColumns} from '../summary/columns';
import {getVerticalRatioPct} from '../summary/formulas';
import type {Lap, RunSummary} from '../summary/summary';
import {
  toFitCadence,
  toFitDistance,
  toFitMillimeters,
  toFitPercent,
  toFitPosition,
  toFitPower,
  toFitSeconds,
  toFitSpeed,
  toFitStanceTime,
  toFitString,
} from './fitFields';
import {mapRouteBySecond, type RunEncoder} from './runEncoder';

const SUB_SPORTS = {indoor: 'indoor_running', treadmill: 'treadmill', outdoor: 'generic'} as const;
const LAP_TRIGGERS = {distance: 'distance', time: 'time', lap: 'manual'} as const;
const LAP_INTENSITIES = {
  warmUp: 'warmup',
  work: 'active',
  recovery: 'recovery',
  coolDown: 'cooldown',
} as const;
const NO_BYTES = new Uint8Array(0);

function buildWholeRunLap(run: Run, {averages, balance}: RunSummary): Lap {
  return {
    startS: 0,
    durationS: run.durationS,
    distanceM: run.distanceM,
    paceSPerKm: run.avgPaceSPerKm,
    cadenceSpm: averages.cadenceSpm,
    contactMs: averages.contactMs,
    contactLeftPct: balance?.contactMs?.leftPct ?? null,
    step: null,
  };
}

function getGaitFields(columns: RunColumns, index: number) {
  const getValue = (metric: keyof RunColumns['combined']) => columns.combined[metric][index] ?? NaN;
  const cadence = toFitCadence(getValue('cadenceSpm'));
  return {
    speed: toFitSpeed(getValue('speedMps')),
    cadence: cadence?.whole,
    fractional_cadence: cadence?.fraction,
    power: toFitPower(getValue('powerVertW') + getValue('powerHorizW') + getValue('powerLatW')),
    step_length: toFitMillimeters(getValue('strideM')),
    stance_time: toFitStanceTime(getValue('contactMs')),
    stance_time_balance: toFitPercent(getContactLeftPct(columns, index, index + 1)),
    vertical_oscillation: toFitMillimeters(getValue('vertOscCm') / 100),
    vertical_ratio: toFitPercent(getVerticalRatioPct(getValue('vertOscCm'), getValue('strideM'))),
  };
}

/**
 * A FIT activity, with a record at the start of each second and one at the finish. The file's
 * header holds its size, so all bytes come from `encodeFooter`.
 */
export function createFitEncoder(run: Run, summary: RunSummary): RunEncoder {
  const writer = new FitWriter();
  const startTimestamp = writer.time(Math.floor(run.startedAt / 1000) * 1000);
  const sport = {sport: 'running', sub_sport: SUB_SPORTS[run.mode]} as const;
  const wholeRun = buildWholeRunLap(run, summary);
  const laps = summary.laps.length > 0 ? summary.laps : [wholeRun];
  // A pause that Stop ended is not part of the run.
  const pendingPauses = run.pauses.filter(({atS}) => atS < run.durationS);
  let writtenLapCount = 0;
  let pausedS = 0;
  let lapStart = {timestamp: startTimestamp, pausedS};

  /** Valid while `timeS` lies between the last pause written and the next. */
  function getTimestamp(timeS: number) {
    return startTimestamp + Math.ceil(timeS) + Math.round(pausedS);
  }

  function writeTimerEvent(type: 'start' | 'stop_all', timeS: number) {
    writer.writeMessage('event', {
      timestamp: getTimestamp(timeS),
      event: 'timer',
      event_type: type,
    });
  }

  function writePause({atS, durationS}: Pause) {
    writeTimerEvent('stop_all', atS);
    pausedS += durationS;
    writeTimerEvent('start', atS);
  }

  function getTotalFields(lap: Lap, start: typeof lapStart) {
    const cadence = toFitCadence(lap.cadenceSpm);
    return {
      ...sport,
      event_type: 'stop',
      timestamp: getTimestamp(lap.startS + lap.durationS),
      start_time: start.timestamp,
      total_elapsed_time: toFitSeconds(lap.durationS + pausedS - start.pausedS),
      total_timer_time: toFitSeconds(lap.durationS),
      total_distance: toFitDistance(lap.distanceM),
      avg_speed: toFitSpeed(lap.distanceM / lap.durationS),
      avg_cadence: cadence?.whole,
      avg_fractional_cadence: cadence?.fraction,
      avg_stance_time: toFitStanceTime(lap.contactMs),
      avg_stance_time_balance: toFitPercent(lap.contactLeftPct),
    } as const;
  }

  function writeLap(lap: Lap) {
    const totalFields = getTotalFields(lap, lapStart);
    const isLastLap = writtenLapCount === laps.length - 1;
    writer.writeMessage('lap', {
      ...totalFields,
      event: 'lap',
      message_index: {value: writtenLapCount++},
      intensity: LAP_INTENSITIES[lap.step?.kind ?? 'work'],
      lap_trigger: isLastLap ? 'session_end' : LAP_TRIGGERS[lap.step?.end.type ?? 'lap'],
    });
    lapStart = {timestamp: totalFields.timestamp, pausedS};
  }

  /** Writes the laps that have ended and the pauses that have begun by `timeS`, in time order. */
  function writeEventsUntil(timeS: number) {
    for (;;) {
      const [lap, pause] = [laps[writtenLapCount], pendingPauses[0]];
      const lapEndS = lap ? lap.startS + lap.durationS : Infinity;
      if (lap && lapEndS <= Math.min(timeS, pause?.atS ?? Infinity)) {
        writeLap(lap);
      } else if (pause && pause.atS <= timeS) {
        writePause(pause);
        pendingPauses.shift();
      } else {
        return;
      }
    }
  }

  function encodeHeader() {
    writer.writeMessage('file_id', {
      type: 'activity',
      manufacturer: 'development',
      product: 0,
      product_name: toFitString('Instep'),
      time_created: startTimestamp,
    });
    writer.writeMessage('sport', {...sport, name: toFitString(run.title)});
    writeTimerEvent('start', 0);
    return NO_BYTES;
  }

  function encodeChunk(chunk: Samples, startDistanceM: number) {
    let distanceM = startDistanceM;
    const columns = buildRunColumns(run, chunk);
    const route = mapRouteBySecond(chunk);
    for (let index = 0; index < chunk.secondCount; index++) {
      const timeS = chunk.startS + index;
      writeEventsUntil(timeS);
      writer.writeMessage('record', {
        timestamp: getTimestamp(timeS),
        distance: toFitDistance(distanceM),
        ...toFitPosition(route.get(timeS)),
        ...getGaitFields(columns, index),
      });
      distanceM += (chunk.distanceM[index] ?? 0) * run.distanceScale;
    }
    return NO_BYTES;
  }

  function encodeFooter() {
    writeEventsUntil(Infinity);
    const timestamp = getTimestamp(run.durationS);
    const {strideM, vertOscCm, verticalRatioPct} = summary.averages;
    writer.writeMessage('record', {timestamp, distance: toFitDistance(run.distanceM)});
    writeTimerEvent('stop_all', run.durationS);
    writer.writeMessage('session', {
      ...getTotalFields(wholeRun, {timestamp: startTimestamp, pausedS: 0}),
      event: 'session',
      trigger: 'activity_end',
      message_index: {value: 0},
      first_lap_index: 0,
      num_laps: laps.length,
      avg_step_length: toFitMillimeters(strideM),
      avg_vertical_oscillation: toFitMillimeters((vertOscCm ?? NaN) / 100),
      avg_vertical_ratio: toFitPercent(verticalRatioPct),
    });
    writer.writeMessage('activity', {
      timestamp,
      local_timestamp: timestamp + run.utcOffsetMin * 60,
      total_timer_time: toFitSeconds(run.durationS),
      num_sessions: 1,
      type: 'manual',
      event: 'activity',
      event_type: 'stop',
    });
    const {buffer, byteOffset, byteLength} = writer.finish();
    return new Uint8Array(buffer, byteOffset, byteLength);
  }

  return {encodeHeader, encodeChunk, encodeFooter};
}
