import type {PodProfile, PodSide} from '../../src/domain/pods/pod';
import type {LocationFix} from '../../src/domain/route/locationFix';
import {RUN_MODES, type RunMode} from '../../src/domain/runs/run';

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

/** Far above any run, and far below a date in epoch milliseconds, whose replay would not end. */
const MAX_ELAPSED_MS = 30 * 24 * 3600 * 1000;

interface FieldRule {
  expected: string;
  isValid(value: unknown): boolean;
}

function expectOneOf(values: readonly string[]): FieldRule {
  return {
    expected: `one of ${values.join(', ')}`,
    isValid: value => values.includes(value as string),
  };
}

function expectRange(min: number, max: number): FieldRule {
  return {
    expected: `a number from ${min} to ${max}`,
    isValid: value => typeof value === 'number' && value >= min && value <= max,
  };
}

function expectPattern(expected: string, pattern: RegExp): FieldRule {
  return {expected, isValid: value => typeof value === 'string' && pattern.test(value)};
}

const NUMBER: FieldRule = {expected: 'a number', isValid: Number.isFinite};
const POD_ID = expectPattern('a non-empty string', /./);

const FIELD_RULES: Record<TraceAction['type'], Record<string, FieldRule>> = {
  pair: {
    podId: POD_ID,
    side: expectOneOf(['left', 'right', 'single'] satisfies PodSide[]),
    profile: expectOneOf(['gait', 'rsc'] satisfies PodProfile[]),
    calibrationFactor: NUMBER,
  },
  packet: {podId: POD_ID, hex: expectPattern('pairs of hexadecimal digits', /^([0-9a-f]{2})*$/i)},
  disconnect: {podId: POD_ID},
  reconnect: {podId: POD_ID},
  start: {mode: expectOneOf(RUN_MODES)},
  location: {lat: NUMBER, lon: NUMBER, accuracyM: NUMBER},
  clockChange: {offsetMs: NUMBER},
  pause: {},
  resume: {},
  lap: {},
  stop: {},
  suspendTimers: {},
  resumeTimers: {},
  kill: {},
  launch: {},
  probe: {},
};

function parseJsonLine(line: string) {
  try {
    return JSON.parse(line);
  } catch (error) {
    throw new Error(`expected one JSON object per line (${error})`, {cause: error});
  }
}

function parseEvent(line: string, previousAtMs: number): TraceEvent {
  const event = parseJsonLine(line);
  if (!Object.hasOwn(FIELD_RULES, event?.type)) {
    throw new Error(`type ${JSON.stringify(event?.type)} is unknown`);
  }
  const rules = {
    atMs: expectRange(previousAtMs, MAX_ELAPSED_MS),
    ...FIELD_RULES[event.type as TraceAction['type']],
  };
  for (const [field, {expected, isValid}] of Object.entries(rules)) {
    if (!isValid(event[field])) {
      throw new Error(`${field} is ${JSON.stringify(event[field])}, expected ${expected}`);
    }
  }
  return event;
}

/** Throws an error that names the first invalid line. */
export function parseTrace(text: string) {
  const events: TraceEvent[] = [];
  const pairedPodIds = new Set<string>();

  function addEvent(event: TraceEvent) {
    if (event.type === 'pair') {
      pairedPodIds.add(event.podId);
    } else if ('podId' in event && !pairedPodIds.has(event.podId)) {
      throw new Error(`podId ${JSON.stringify(event.podId)} has no earlier pair event`);
    }
    events.push(event);
  }

  text.split(/\r\n?|\n/).forEach((line, index) => {
    try {
      if (line.trim() !== '') {
        addEvent(parseEvent(line.trim(), events.at(-1)?.atMs ?? 0));
      }
    } catch (error) {
      throw new Error(`Line ${index + 1}: ${(error as Error).message}`, {cause: error});
    }
  });
  return events;
}

export function decodeHex(hex: string) {
  return Uint8Array.from(hex.match(/../g) ?? [], pair => parseInt(pair, 16));
}
