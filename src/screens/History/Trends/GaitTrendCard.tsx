import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {createValueAxis} from '../../../components/charts/chartAxes';
import {MIN_SPANS} from '../../../components/charts/MetricChart';
import {Text} from '../../../components/Text';
import {
  buildGaitTrend,
  listPaceBands,
  listTrendMetrics,
  type BucketFigures,
} from '../../../core/trends/gaitTrend';
import type {GaitMetric} from '../../../domain/summary/summary';
import {useUnits} from '../../../hooks/useUnits';
import {
  formatMetricChange,
  formatMetricValue,
  formatPaceBand,
  getMetricLabel,
  getMetricUnit,
} from '../../../utils/formatMetric';
import {BucketChart, type PeriodProps} from './BucketChart';
import {formatBucketStart} from './bucketLabels';
import {MetricChips} from './MetricChips';
import {Stepper} from './Stepper';

interface GaitTrendProps extends PeriodProps {
  bucketFigures: BucketFigures;
}

interface GaitChartProps extends GaitTrendProps {
  metric: GaitMetric;
  bandPace: number;
}

function GaitChart({buckets, bucketUnit, bucketFigures, metric, bandPace}: GaitChartProps) {
  const {t} = useTranslation();
  const units = useUnits();
  const unit = getMetricUnit(metric, units);
  const values = buildGaitTrend(bucketFigures, bandPace, metric);
  const firstIndex = values.findIndex(value => value !== null);

  function describeChange(index: number) {
    const [firstValue = null, value = null] = [values[firstIndex], values[index]];
    const firstBucket = buckets[firstIndex];
    if (!firstBucket || firstValue === null || value === null) {
      return t('trends.gait.noRunning');
    }
    if (index === firstIndex) {
      return undefined;
    }
    const change = formatMetricChange(metric, firstValue, value);
    const date = formatBucketStart(firstBucket, bucketUnit);
    return Number(change) === 0
      ? t('trends.gait.noChange', {date})
      : t('trends.gait.change', {change: `${change} ${unit}`, date});
  }

  return (
    <BucketChart
      variant="line"
      label={getMetricLabel(metric)}
      buckets={buckets}
      bucketUnit={bucketUnit}
      values={values}
      axis={createValueAxis([values], {minSpan: MIN_SPANS[metric]})}
      formatTick={tick => formatMetricValue(metric, tick, units)}
      describeBucket={index => ({
        value: formatMetricValue(metric, values[index] ?? null, units),
        unit,
        remark: describeChange(index),
      })}
    />
  );
}

export function GaitTrendCard(props: GaitTrendProps) {
  const {t} = useTranslation();
  const units = useUnits();
  const [chosenMetric, setChosenMetric] = useState<GaitMetric>();
  const [chosenBandPace, setChosenBandPace] = useState<number>();
  const figuresList = props.bucketFigures.flat();
  const metrics = listTrendMetrics(figuresList);
  const {bandPaces, mainBandPace} = listPaceBands(figuresList);
  // A choice that this period has no data for gives way to the default.
  const metric = metrics.find(candidate => candidate === chosenMetric) ?? metrics[0];
  const bandPace = bandPaces.find(candidate => candidate === chosenBandPace) ?? mainBandPace;

  if (!metric || bandPace === null) {
    return (
      <Card title={t('trends.gait.title')}>
        <Text color="textSecondary">{t('trends.gait.empty')}</Text>
      </Card>
    );
  }

  const bandIndex = bandPaces.indexOf(bandPace);
  const createStep = (label: string, targetPace: number | undefined) => ({
    label,
    isDisabled: targetPace === undefined,
    onPress: () => setChosenBandPace(targetPace),
  });
  return (
    <Card title={t('trends.gait.title')}>
      <MetricChips
        label={t('trends.gait.metric')}
        metrics={metrics}
        value={metric}
        onChange={setChosenMetric}
      />
      <Stepper
        value={formatPaceBand(bandPace, units)}
        previous={createStep(t('trends.gait.faster'), bandPaces[bandIndex - 1])}
        next={createStep(t('trends.gait.slower'), bandPaces[bandIndex + 1])}
      />
      <GaitChart {...props} metric={metric} bandPace={bandPace} />
      <Text variant="caption" color="textSecondary">
        {t('trends.gait.hint')}
      </Text>
    </Card>
  );
}
