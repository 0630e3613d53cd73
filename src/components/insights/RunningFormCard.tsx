import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {Metric, RunSummary} from '../../domain/summary/summary';
import {useUnits} from '../../hooks/useUnits';
import {colors, radii, spacing, typography} from '../../theme';
import {
  formatMetric,
  formatMetricValue,
  getMetricLabel,
  getMetricUnit,
} from '../../utils/formatMetric';
import {Card} from '../Card';
import {Icon} from '../Icon';
import {MetricText} from '../MetricText';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {findReferenceZone, ReferenceBand, type ReferenceZone} from './ReferenceBand';

/** Those with a reference band come first, so that the two tiles of a row are alike in height. */
const FORM_METRICS: Metric[] = [
  'contactMs',
  'verticalRatioPct',
  'vertOscCm',
  'pitchDeg',
  'flightMs',
  'stiffnessKnM',
  'rollDeg',
  'speedLossMps',
  'posturePowerRatioPct',
  'impactG',
];

/** The narrowest window in which every label fits on one line, at the default text size. */
const MIN_SINGLE_LINE_WIDTH = 328;

interface MetricTileProps {
  metric: Metric;
  value: number;
  zone: ReferenceZone | null;
  onSelectMetric?(metric: Metric): void;
}

function MetricTile({metric, value, zone, onSelectMetric}: MetricTileProps) {
  const {t} = useTranslation();
  const units = useUnits();
  const {width, fontScale} = useWindowDimensions();
  // Where some labels wrap, all get two lines, so that the figures of a row stay level.
  const labelLineCount = width / fontScale < MIN_SINGLE_LINE_WIDTH ? 2 : 1;
  const minLabelHeight = labelLineCount * typography.caption.lineHeight * fontScale;
  const label = getMetricLabel(metric);
  const spokenLabel = [label, formatMetric(metric, value, units), zone?.label]
    .filter(Boolean)
    .join(', ');
  const content = (
    <>
      <Text variant="caption" color="textSecondary" style={{minHeight: minLabelHeight}}>
        {label}
      </Text>
      <View style={styles.valueRow}>
        <View style={styles.value}>
          <MetricText
            value={formatMetricValue(metric, value, units)}
            unit={getMetricUnit(metric, units)}
          />
        </View>
        {onSelectMetric && <Icon name="information-outline" size={16} color="textSecondary" />}
      </View>
      {zone && (
        <View style={styles.zone}>
          <ReferenceBand zone={zone} />
          <Text variant="caption" color="textSecondary">
            {zone.label}
          </Text>
        </View>
      )}
    </>
  );
  return onSelectMetric ? (
    <Touchable
      aria-label={spokenLabel}
      accessibilityHint={t('metrics.runningForm.hint')}
      onPress={() => onSelectMetric(metric)}
      style={styles.tile}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={spokenLabel} style={styles.tile}>
      {content}
    </View>
  );
}

interface RunningFormCardProps {
  summary: RunSummary;
  /** Without it the card is static, as in the share image. */
  onSelectMetric?(metric: Metric): void;
}

/** The metrics that this run has a value for, in display order. */
export function listFormTiles(summary: RunSummary) {
  return FORM_METRICS.flatMap(metric => {
    const value = summary.averages[metric];
    return value === null ? [] : {metric, value, zone: findReferenceZone(summary, metric)};
  });
}

export function RunningFormCard({summary, onSelectMetric}: RunningFormCardProps) {
  const {t} = useTranslation();
  const tiles = listFormTiles(summary);
  if (tiles.length === 0) {
    return null;
  }
  return (
    <Card title={t('metrics.runningForm.title')}>
      <View style={styles.tiles}>
        {tiles.map(tile => (
          <MetricTile key={tile.metric} {...tile} onSelectMetric={onSelectMetric} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  tile: {
    flexBasis: '45%',
    flexGrow: 1,
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.background,
  },
  valueRow: {flexDirection: 'row', alignItems: 'center'},
  value: {flex: 1},
  zone: {gap: spacing.xs, paddingTop: spacing.xs},
});
