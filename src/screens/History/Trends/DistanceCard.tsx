import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {createValueAxis} from '../../../components/charts/chartAxes';
import {Divider} from '../../../components/Divider';
import {StatRow} from '../../../components/StatRow';
import {METERS_PER_UNIT} from '../../../domain/units';
import {useUnits} from '../../../hooks/useUnits';
import {formatDistance, formatDuration, getDistanceUnit} from '../../../utils/formatFigures';
import {BucketChart, type PeriodProps} from './BucketChart';

const MIN_AXIS_DISTANCE = 4;

interface DistanceCardProps extends PeriodProps {
  /** False when the runner's first run is in this period. */
  hasEarlierRuns: boolean;
}

export function DistanceCard({buckets, bucketUnit, hasEarlierRuns}: DistanceCardProps) {
  const {t} = useTranslation();
  const units = useUnits();
  const unit = getDistanceUnit(units);
  const distances = buckets.map(({distanceM}) => distanceM / METERS_PER_UNIT[units]);
  const totalDistanceM = buckets.reduce((sum, {distanceM}) => sum + distanceM, 0);
  const runCount = buckets.reduce((sum, {runs}) => sum + runs.length, 0);
  // The weeks before the runner's first run do not lower the average.
  const firstIndex = hasEarlierRuns ? 0 : buckets.findIndex(({runs}) => runs.length > 0);
  const averageDistanceM = totalDistanceM / (buckets.length - firstIndex);

  function describeBucket(index: number) {
    const {distanceM = 0, durationS = 0, runs = []} = buckets[index] ?? {};
    const runsText = t('trends.distance.runCount', {count: runs.length});
    const remark = runs.length > 0 ? `${runsText} · ${formatDuration(durationS)}` : runsText;
    return {value: formatDistance(distanceM, units, 1), unit, remark};
  }

  return (
    <Card title={t('trends.distance.title')}>
      <BucketChart
        variant="bars"
        label={t('trends.distance.title')}
        buckets={buckets}
        bucketUnit={bucketUnit}
        values={distances.map(distance => distance || null)}
        axis={createValueAxis([[0, Math.max(...distances)]], {minSpan: MIN_AXIS_DISTANCE})}
        formatTick={String}
        describeBucket={describeBucket}
      />
      <Divider />
      <StatRow
        stats={[
          {
            label: t('trends.distance.total'),
            value: formatDistance(totalDistanceM, units, 1),
            unit,
          },
          {
            label: t(`trends.distance.average.${bucketUnit}`),
            value: formatDistance(averageDistanceM, units, 1),
            unit,
          },
          {label: t('trends.distance.runs'), value: String(runCount)},
        ]}
      />
    </Card>
  );
}
