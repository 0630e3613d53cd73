import type {Bucket, BucketUnit} from '../../../core/trends/trendPeriod';
import {i18n} from '../../../i18n';
import {formatDate, toLocalMoment} from '../../../utils/formatDate';

function formatMonth(dayMs: number, format: 'shortMonthFormat' | 'monthFormat') {
  return toLocalMoment(dayMs, 0).format(i18n.t(`trends.period.${format}`));
}

/** "11 Jan" or "Jan". */
export function formatBucketStart({firstDayMs}: Bucket, unit: BucketUnit) {
  return unit === 'week'
    ? formatDate(firstDayMs, 0, 'day')
    : formatMonth(firstDayMs, 'shortMonthFormat');
}

/** "11 Jan – 17 Jan" or "January 2027". */
export function formatBucket(bucket: Bucket, unit: BucketUnit) {
  if (unit === 'month') {
    return formatDate(bucket.firstDayMs, 0, 'month');
  }
  const [first, last] = [formatBucketStart(bucket, unit), formatDate(bucket.lastDayMs, 0, 'day')];
  return i18n.t('trends.period.range', {first, last});
}

/** "26 Oct – 17 Jan 2027" or "Feb 2026 – Jan 2027". */
export function formatPeriod(buckets: Bucket[], unit: BucketUnit) {
  const [firstDayMs = 0, lastDayMs = 0] = [buckets[0]?.firstDayMs, buckets.at(-1)?.lastDayMs];
  const range =
    unit === 'week'
      ? {first: formatDate(firstDayMs, 0, 'day'), last: formatDate(lastDayMs, 0, 'date')}
      : {
          first: formatMonth(firstDayMs, 'monthFormat'),
          last: formatMonth(lastDayMs, 'monthFormat'),
        };
  return i18n.t('trends.period.range', range);
}
