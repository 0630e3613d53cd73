import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Metric, RunSummary} from '../../domain/summary/summary';
import {useUnits} from '../../hooks/useUnits';
import {colors, sizes, spacing} from '../../theme';
import {formatPace} from '../../utils/formatFigures';
import {formatMetricValue, getMetricLabel, getMetricUnit} from '../../utils/formatMetric';
import {Card} from '../Card';
import {MetricChart} from '../charts/MetricChart';
import {Icon} from '../Icon';
import {MetricText} from '../MetricText';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import type {RunCardProps} from './runCard';

const CHART_COLORS = {
  speedMps: colors.primary,
  cadenceSpm: colors.indigo,
  strideM: colors.success,
  contactMs: colors.primary,
  vertOscCm: colors.indigo,
} satisfies Partial<Record<Metric, string>>;

export type ChartMetric = keyof typeof CHART_COLORS;

/** The charts that this run has data for, in display order. */
export function listChartMetrics({series}: RunSummary) {
  return (Object.keys(CHART_COLORS) as ChartMetric[]).filter(metric =>
    series[metric]?.some(value => value !== null),
  );
}

interface ChartCardProps extends RunCardProps {
  metric: ChartMetric;
  /** Without it the card is static, as in the share image. */
  onSelectMetric?(metric: Metric): void;
}

export function ChartCard({run, summary, metric, onSelectMetric}: ChartCardProps) {
  const {t} = useTranslation();
  const units = useUnits();
  const [isReadoutVisible, setIsReadoutVisible] = useState(false);
  const values = summary.series[metric];
  const lines = useMemo(() => values && [{values, color: CHART_COLORS[metric]}], [values, metric]);
  if (!lines) {
    return null;
  }
  const label = getMetricLabel(metric);
  const average =
    metric === 'speedMps'
      ? formatPace(run.avgPaceSPerKm, units)
      : formatMetricValue(metric, summary.averages[metric], units);
  const title = (
    <Text role="heading" variant="heading" style={styles.titleText}>
      {label}
    </Text>
  );

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {onSelectMetric ? (
          <Touchable
            aria-label={t('runDetail.chart.about', {metric: label})}
            onPress={() => onSelectMetric(metric)}
            style={styles.title}>
            {title}
            <Icon name="information-outline" size={16} color="textSecondary" />
          </Touchable>
        ) : (
          <View style={styles.title}>{title}</View>
        )}
        <View style={[styles.average, isReadoutVisible && styles.hidden]}>
          <Text aria-hidden variant="caption" color="textSecondary">
            {t('runDetail.chart.average')}
          </Text>
          <MetricText
            variant="heading"
            value={average}
            unit={getMetricUnit(metric, units)}
            label={t('runDetail.chart.averageLabel', {metric: label.toLowerCase()})}
          />
        </View>
      </View>
      <MetricChart
        metric={metric}
        lines={lines}
        durationS={run.durationS}
        isStatic={!onSelectMetric}
        onReadoutVisibilityChange={setIsReadoutVisible}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs, paddingTop: spacing.sm},
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  hidden: {opacity: 0},
  titleText: {flexShrink: 1},
  average: {flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs},
});
