import type {Run} from '../../domain/runs/run';
import {buildTrendPeriod} from './trendPeriod';

/** The totals since Monday, by the same weeks as Trends. */
export function getCurrentWeek(runsNewestFirst: Run[], nowMs: number, utcOffsetMin: number) {
  const {buckets} = buildTrendPeriod(runsNewestFirst, 'week', 0, {startedAt: nowMs, utcOffsetMin});
  const localNowMs = nowMs + utcOffsetMin * 60_000;
  const week = buckets.filter(bucket => bucket.firstDayMs <= localNowMs).at(-1);
  return {
    runCount: week?.runs.length ?? 0,
    distanceM: week?.distanceM ?? 0,
    durationS: week?.durationS ?? 0,
  };
}
