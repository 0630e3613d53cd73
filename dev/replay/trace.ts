import type {PodProfile, PodSide} from '../../src/domain/pods/pod';
import type {LocationFix} from '../../src/domain/route/locationFix';
import type {RunMode} from '../../src/domain/runs/run';

/** The format is described in docs/recording.md. */
export type TraceAction =
  | {type: 'pair'; podId: string; side: PodSide; profile: PodProfile; calibrationFactor: number}
  | {type: 'packet'; podId: string; hex: string}
  | {type: 'disconnect' | 'reconnect'; podId: string}
  | {type: 'start'; mode: RunMode}
  | ({type: 'location'} & LocationFix)
  | {type: 'clockChange'; offsetMs: number}
  | {
      type:
        | 'pause'
        | 'resume'
        | 'lap'
        | 'stop'
        | 'suspendTimers'
        | 'resumeTimers'
        | 'kill'
        | 'launch'
        | 'probe';
    };

export type TraceEvent = TraceAction & {atMs: number};

const REQUIRED_FIELDS: Record<TraceAction['type'], string[]> = {
  pair: ['podId', 'side', 'profile', 'calibrationFactor'],
  packet: ['podId', 'hex'],
  disconnect: ['podId'],
  reconnect: ['podId'],
  start: ['mode'],
  location: ['lat', 'lon', 'accuracyM'],
  clockChange: ['offsetMs'],
  pause: [],
  resume: [],
  lap: [],
  stop: [],
  suspendTimers: [],
  resumeTimers: [],
  kill: [],
  launch: [],
  probe: [],
};

function parseEvent(line: string): TraceEvent {
  const event = JSON.parse(line) as TraceEvent;
  if (!Object.hasOwn(REQUIRED_FIELDS, event.type)) {
    throw new Error(`type ${JSON.stringify(event.type)} is unknown`);
  }
  if (!Number.isFinite(event.atMs)) {
    throw new Error(`atMs is ${JSON.stringify(event.atMs)}, expected a number`);
  }
  const missingField = REQUIRED_FIELDS[event.type].find(field => !(field in event));
  if (missingField) {
    throw new Error(`${event.type} event has no ${missingField}`);
  }
  if (event.type === 'packet' && !/^([0-9a-f]{2})*$/i.test(event.hex)) {
    throw new Error('hex is not a sequence of hexadecimal bytes');
  }
  return event;
}

/** Throws an error that names the first invalid line. */
export function parseTrace(text: string): TraceEvent[] {
  return text.split('\n').flatMap((line, index) => {
    try {
      return line.trim() === '' ? [] : [parseEvent(line.trim())];
    } catch (error) {
      throw new Error(`Line ${index + 1}: ${(error as Error).message}`, {cause: error});
    }
  });
}

export function decodeHex(hex: string) {
  return Uint8Array.from(hex.match(/../g) ?? [], pair => parseInt(pair, 16));
}
