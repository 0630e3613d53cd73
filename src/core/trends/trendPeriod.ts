import type {Run} from '../../domain/runs/run';
import {getMonthIndex} from '../runs/history';

export const BUCKET_UNITS = ['week', 'month'] as const;
export type BucketUnit = (typeof BUCKET_UNITS)[number];

const BUCKET_COUNT = 12;
export const MIN_TREND_RUN_COUNT = 3;

const DAY_MS = 24 * 3600 * 1000;
/** The epoch was a Thursday, three days into a week that starts on Monday. */
const EPOCH_WEEKDAY_INDEX = 3;

type LocalTime = Pick<Run, 'startedAt' | 'utcOffsetMin'>;

/** One week or month. */
export interface Bucket {
  /** Its first and last calendar day, as midnight UTC in epoch milliseconds. */
  firstDayMs: number;
  lastDayMs: number;
  distanceM: number;
  durationS: number;
  /** Newest first. */
  runs: Run[];
}

export interface TrendPeriod {
  /** `BUCKET_COUNT` buckets, oldest first. */
  buckets: Bucket[];
  /** Newest first. */
  runs: Run[];
  hasEarlierRuns: boolean;
}

function getWeekIndex({startedAt, utcOffsetMin}: LocalTime) {
  return Math.floor(((startedAt + utcOffsetMin * 60_000) / DAY_MS + EPOCH_WEEKDAY_INDEX) / 7);
}

const CALENDARS = {
  week: {
    getIndex: getWeekIndex,
    getFirstDayMs: (index: number) => (index * 7 - EPOCH_WEEKDAY_INDEX) * DAY_MS,
  },
  month: {
    getIndex: getMonthIndex,
    getFirstDayMs: (index: number) => Date.UTC(Math.floor(index / 12), index % 12),
  },
};

/**
 * Sorts runs into weeks or months by the date in the time zone of their start. Page 0 ends with the
 * week or month of `now`, page 1 is the period before it, and so on.
 */
export function buildTrendPeriod(
  runsNewestFirst: Run[],
  unit: BucketUnit,
  pageIndex: number,
  now: LocalTime,
): TrendPeriod {
  const {getIndex, getFirstDayMs} = CALENDARS[unit];
  // After a flight west, the newest run can be dated later than today.
  const newestIndex = Math.min(getIndex(runsNewestFirst[0] ?? now), getIndex(now) + 1);
  const firstIndex = Math.max(getIndex(now), newestIndex) + 1 - (pageIndex + 1) * BUCKET_COUNT;
  const buckets = Array.from({length: BUCKET_COUNT}, (_, offset): Bucket => ({
    firstDayMs: getFirstDayMs(firstIndex + offset),
    lastDayMs: getFirstDayMs(firstIndex + offset + 1) - DAY_MS,
    distanceM: 0,
    durationS: 0,
    runs: [],
  }));
  const runs: Run[] = [];
  // No time zone is a day ahead of UTC, so the runs before this moment need no look.
  const earliestStartedAt = getFirstDayMs(firstIndex) - DAY_MS;
  for (const run of runsNewestFirst) {
    if (run.startedAt < earliestStartedAt) {
      break;
    }
    const bucket = buckets[getIndex(run) - firstIndex];
    if (bucket) {
      bucket.distanceM += run.distanceM;
      bucket.durationS += run.durationS;
      bucket.runs.push(run);
      runs.push(run);
    }
  }
  const oldestRun = runsNewestFirst.at(-1);
  return {buckets, runs, hasEarlierRuns: !!oldestRun && getIndex(oldestRun) < firstIndex};
}
