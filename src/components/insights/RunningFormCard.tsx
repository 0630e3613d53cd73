import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Metric, RunSummary} from '../../domain/summary/summary';
import {useUnits} from '../../hooks/useUnits';
import {colors, radii, spacing} from '../../theme';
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
import {findReferenceZone, ReferenceBand} from './ReferenceBand';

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

interface MetricTileProps {
  metric: Metric;
  value: number;
  onPress(): void;
}

function MetricTile({metric, value, onPress}: MetricTileProps) {
  const {t} = useTranslation();
  const units = useUnits();
  const label = getMetricLabel(metric);
  const zone = findReferenceZone(metric, value);
  return (
    <Touchable
      aria-label={[label, formatMetric(metric, value, units), zone?.label]
        .filter(Boolean)
        .join(', ')}
      accessibilityHint={t('metrics.runningForm.hint')}
      onPress={onPress}
      style={styles.tile}>
      <Text variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <View style={styles.valueRow}>
        <View style={styles.value}>
          <MetricText
            value={formatMetricValue(metric, value, units)}
            unit={getMetricUnit(metric, units)}
          />
        </View>
        <Icon name="information-outline" size={16} color="textSecondary" />
      </View>
      {zone && (
        <View style={styles.zone}>
          <ReferenceBand zone={zone} />
          <Text variant="caption" color="textSecondary">
            {zone.label}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

interface RunningFormCardProps {
  summary: RunSummary;
  onSelectMetric(metric: Metric): void;
}

export function RunningFormCard({summary, onSelectMetric}: RunningFormCardProps) {
  const {t} = useTranslation();
  const tiles = FORM_METRICS.flatMap(metric => {
    const value = summary.averages[metric];
    return value === null ? [] : {metric, value};
  });
  if (tiles.length === 0) {
    return null;
  }
  return (
    <Card title={t('metrics.runningForm.title')}>
      <View style={styles.tiles}>
        {tiles.map(tile => (
          <MetricTile key={tile.metric} {...tile} onPress={() => onSelectMetric(tile.metric)} />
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
  // Keeps the figures of a row level when one label wraps.
  label: {flexGrow: 1},
  valueRow: {flexDirection: 'row', alignItems: 'center'},
  value: {flex: 1},
  zone: {gap: spacing.xs, paddingTop: spacing.xs},
});
