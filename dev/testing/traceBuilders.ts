import type {PodProfile, PodReading, PodSide} from '../../src/domain/pods/pod';
import type {RunMode} from '../../src/domain/runs/run';
import type {TraceAction, TraceEvent} from '../replay/trace';
import {encodeGaitPacket, encodeRscPacket} from '../standIns/packetEncoders';
import {buildReading} from './builders';

// Times are seconds from Start. The runner moves at 4 m/s, from before Start until after Stop.
const START_AT_S = 20;
export const SPEED_MPS = 4;
const METERS_PER_LATITUDE_DEGREE = 111_195;

export function buildEvent(timeS: number, action: TraceAction): TraceEvent {
  return {atMs: Math.round((START_AT_S + timeS) * 1000), ...action};
}

export interface PodScript {
  side?: PodSide;
  profile?: PodProfile;
  calibrationFactor?: number;
  fromS?: number;
  toS?: number;
  intervalS?: number;
  getReading?(timeS: number): Partial<PodReading>;
  /** When the packet measured at `timeS` arrives; null if it is lost. */
  getArrivalS?(timeS: number): number | null;
}

/** Pairs a pod, whose ID is its side, and sends its packets. */
export function buildPodEvents(script: PodScript = {}): TraceEvent[] {
  const {side = 'single', profile = 'gait', calibrationFactor = 1} = script;
  const {fromS = -3, toS = 100, intervalS = 1, getReading, getArrivalS = timeS => timeS} = script;
  const encodePacket = profile === 'gait' ? encodeGaitPacket : encodeRscPacket;
  const events = [
    buildEvent(-START_AT_S, {type: 'pair', podId: side, side, profile, calibrationFactor}),
  ];
  for (let index = 0; fromS + index * intervalS <= toS; index++) {
    const timeS = fromS + index * intervalS;
    const arrivalS = getArrivalS(timeS);
    const reading = buildReading({
      uptimeMs: (7200 + timeS) * 1000,
      totalDistanceM: 2000 + SPEED_MPS * timeS,
      ...getReading?.(timeS),
    });
    if (arrivalS !== null) {
      const hex = Buffer.from(encodePacket(reading)).toString('hex');
      events.push(buildEvent(arrivalS, {type: 'packet', podId: side, hex}));
    }
  }
  return events;
}

export function buildDropout(side: PodSide, fromS: number, toS: number) {
  return [
    buildEvent(fromS, {type: 'disconnect', podId: side}),
    buildEvent(toS, {type: 'reconnect', podId: side}),
  ];
}

export function buildPause(fromS: number, toS: number) {
  return [buildEvent(fromS, {type: 'pause'}), buildEvent(toS, {type: 'resume'})];
}

export function buildKill(fromS: number, toS: number) {
  return [buildEvent(fromS, {type: 'kill'}), buildEvent(toS, {type: 'launch'})];
}

/** A fix on a meridian, `northM` from latitude 45. */
export function buildFix(timeS: number, northM: number, accuracyM = 5) {
  const lat = 45 + northM / METERS_PER_LATITUDE_DEGREE;
  return buildEvent(timeS, {type: 'location', lat, lon: 10, accuracyM});
}

/** Sorts by time; events with equal times keep their order. */
export function sortEvents(events: TraceEvent[]) {
  return [...events].sort((first, second) => first.atMs - second.atMs);
}

/** Adds Start and, unless `stopS` is null, Stop. */
export function buildTrace(
  events: (TraceEvent | TraceEvent[])[],
  {mode = 'treadmill', stopS = 100}: {mode?: RunMode; stopS?: number | null} = {},
) {
  const stopEvents = stopS === null ? [] : [buildEvent(stopS, {type: 'stop'})];
  return sortEvents([...events.flat(), buildEvent(0, {type: 'start', mode}), ...stopEvents]);
}
