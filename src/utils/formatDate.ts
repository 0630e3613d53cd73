import moment from 'moment';
import type {Run} from '../domain/runs/run';
import {i18n} from '../i18n';
import type {common} from '../i18n/en/common';

export type DateStyle = keyof typeof common.dateFormats;
type RunStart = Pick<Run, 'startedAt' | 'utcOffsetMin'>;

/** A UTC moment whose fields read as the local time at `utcOffsetMin`. */
export function toLocalMoment(timeMs: number, utcOffsetMin: number) {
  return moment.utc(timeMs + utcOffsetMin * 60_000);
}

export function formatDate(timeMs: number, utcOffsetMin: number, style: DateStyle) {
  return toLocalMoment(timeMs, utcOffsetMin).format(i18n.t(`common.dateFormats.${style}`));
}

/** Uses the run's own UTC offset, so the result does not follow the phone's time zone. */
export function formatRunDate({startedAt, utcOffsetMin}: RunStart, style: DateStyle) {
  return formatDate(startedAt, utcOffsetMin, style);
}

/** "Today", "Yesterday", "9 Jan", or "9 Jan 2026" in another year. */
export function formatRelativeRunDay(run: RunStart, nowMs: number, utcOffsetMin: number): string {
  const runDay = toLocalMoment(run.startedAt, run.utcOffsetMin).startOf('day');
  const today = toLocalMoment(nowMs, utcOffsetMin).startOf('day');
  switch (today.diff(runDay, 'days')) {
    case 0:
      return i18n.t('common.today');
    case 1:
      return i18n.t('common.yesterday');
    default:
      return formatRunDate(run, today.isSame(runDay, 'year') ? 'day' : 'date');
  }
}
