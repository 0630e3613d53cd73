import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {MetricText} from '../../../components/MetricText';
import {Text} from '../../../components/Text';
import type {Metric, MetricAverages} from '../../../domain/summary/summary';
import {useUnits} from '../../../hooks/useUnits';
import {colors, radii, spacing} from '../../../theme';
import {formatMetricValue, getMetricLabel, getMetricUnit} from '../../../utils/formatMetric';

/** Contact time is on the cover. */
const FORM_METRICS: Metric[] = [
  'flightMs',
  'vertOscCm',
  'verticalRatioPct',
  'stiffnessKnM',
  'pitchDeg',
  'rollDeg',
  'speedLossMps',
  'posturePowerRatioPct',
];

export function listFormMetrics(averages: MetricAverages) {
  return FORM_METRICS.filter(metric => averages[metric] !== null);
}

export function FormCard({averages}: {averages: MetricAverages}) {
  const {t} = useTranslation();
  const units = useUnits();
  return (
    <Card title={t('share.image.form')}>
      <View style={styles.tiles}>
        {listFormMetrics(averages).map(metric => (
          <View key={metric} style={styles.tile}>
            <MetricText
              label={getMetricLabel(metric)}
              value={formatMetricValue(metric, averages[metric], units)}
              unit={getMetricUnit(metric, units)}
            />
            <Text aria-hidden variant="caption" color="textSecondary">
              {getMetricLabel(metric)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.background,
  },
});
