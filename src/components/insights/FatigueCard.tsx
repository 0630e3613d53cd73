import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Fatigue, FatigueComparison} from '../../domain/analysis/fatigue';
import type {RunSummary} from '../../domain/summary/summary';
import {useUnits} from '../../hooks/useUnits';
import {MAX_FONT_SCALE, spacing, type Tone} from '../../theme';
import {formatNumber, formatPaceWithUnit} from '../../utils/formatFigures';
import {formatMetric, getMetricLabel} from '../../utils/formatMetric';
import {Card} from '../Card';
import {Divider} from '../Divider';
import {Icon, type IconName} from '../Icon';
import {IconBadge} from '../IconBadge';
import {Text, type TextProps} from '../Text';
import {describeFatigue} from './describeFatigue';

const TREND_ICON_SIZE = 16;

/** A change is not marked as bad: a higher cadence late in a race, for example, is no fault. */
function getBadge(fatigue: Fatigue): {icon: IconName; tone: Tone} {
  if (fatigue.status !== 'compared') {
    return {icon: 'timer-sand', tone: 'neutral'};
  }
  return fatigue.comparisons.some(({hasChanged}) => hasChanged)
    ? {icon: 'chart-timeline-variant', tone: 'info'}
    : {icon: 'check', tone: 'success'};
}

function Cell(textProps: TextProps) {
  return (
    <Text align="right" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.cell} {...textProps} />
  );
}

function ComparisonRow({metric, earlyValue, lateValue, hasChanged}: FatigueComparison) {
  const {t} = useTranslation();
  const units = useUnits();
  const formatValue = (value: number) =>
    metric === 'contactLeftPct' ? `${formatNumber(value, 1)}%` : formatMetric(metric, value, units);
  const label =
    metric === 'contactLeftPct' ? t('metrics.fatigue.leftShare') : getMetricLabel(metric);
  const [early, late] = [formatValue(earlyValue), formatValue(lateValue)];
  return (
    <View
      accessible
      role="group"
      aria-label={t('metrics.fatigue.row', {label, early, late})}
      style={styles.row}>
      <Text style={styles.label}>{label}</Text>
      <Cell color="textSecondary">{early}</Cell>
      <Cell variant={hasChanged ? 'bodyStrong' : 'body'}>{late}</Cell>
      <View style={styles.trend}>
        {hasChanged && (
          <Icon
            name={lateValue > earlyValue ? 'arrow-up' : 'arrow-down'}
            size={TREND_ICON_SIZE}
            color="primary"
          />
        )}
      </View>
    </View>
  );
}

export function FatigueCard({summary: {fatigue, averages}}: {summary: RunSummary}) {
  const {t} = useTranslation();
  const units = useUnits();
  if (averages.cadenceSpm === null) {
    return null;
  }
  return (
    <Card title={t('metrics.fatigue.title')}>
      <View style={styles.verdict}>
        <IconBadge {...getBadge(fatigue)} />
        <Text style={styles.sentence}>{describeFatigue(fatigue)}</Text>
      </View>
      {fatigue.status === 'compared' && (
        <>
          <Divider />
          <View style={styles.table}>
            <View aria-hidden style={styles.row}>
              <View style={styles.label} />
              <Cell variant="caption" color="textSecondary">
                {t('metrics.fatigue.early')}
              </Cell>
              <Cell variant="caption" color="textSecondary">
                {t('metrics.fatigue.late')}
              </Cell>
              <View style={styles.trend} />
            </View>
            {fatigue.comparisons.map(comparison => (
              <ComparisonRow key={comparison.metric} {...comparison} />
            ))}
          </View>
          <Text variant="caption" color="textSecondary">
            {t('metrics.fatigue.basis', {
              minutes: Math.round(fatigue.matchedDurationS / 60),
              pace: formatPaceWithUnit(fatigue.paceSPerKm, units),
            })}
          </Text>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  verdict: {flexDirection: 'row', gap: spacing.md},
  sentence: {flex: 1},
  table: {gap: spacing.sm},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  label: {flex: 5},
  cell: {flex: 4},
  trend: {width: TREND_ICON_SIZE},
});
