import {StyleSheet, View} from 'react-native';
import {
  getZoneIndex,
  isRunningAverage,
  REFERENCES,
  type Reference,
} from '../../domain/analysis/references';
import type {Metric, RunSummary} from '../../domain/summary/summary';
import {i18n} from '../../i18n';
import {colors, MAX_FONT_SCALE, radii, spacing} from '../../theme';
import {formatDisplayValue} from '../../utils/formatMetric';
import {Text} from '../Text';

export interface ReferenceZone {
  reference: Reference;
  index: number;
  label: string;
}

/** Null for a metric without a published reference, or whose average is not one of running. */
export function findReferenceZone(summary: RunSummary, metric: Metric): ReferenceZone | null {
  const reference = REFERENCES[metric];
  const value = summary.averages[metric];
  if (!reference || value === null) {
    return null;
  }
  if (reference.source === 'garmin' && !isRunningAverage(summary, metric)) {
    return null;
  }
  // The displayed figure decides, so that it never seems to lie outside its zone.
  const index = getZoneIndex(reference, Number(formatDisplayValue(metric, value)));
  const context = metric === 'contactMs' ? 'duration' : undefined;
  const label = i18n.t(`metrics.zones.${reference.zones[index] ?? 'typical'}`, {context});
  return {reference, index, label};
}

interface ReferenceBandProps {
  zone: ReferenceZone;
  showsBoundaries?: boolean;
}

/** The zones from low to high values, with the runner's zone filled. */
export function ReferenceBand({zone: {reference, index}, showsBoundaries}: ReferenceBandProps) {
  return (
    <View>
      <View style={styles.zones}>
        {reference.zones.map((name, zoneIndex) => (
          <View
            key={name}
            style={[
              styles.zone,
              showsBoundaries && styles.tallZone,
              zoneIndex === index && styles.currentZone,
            ]}
          />
        ))}
      </View>
      {showsBoundaries && (
        <View style={[styles.boundaries, {paddingHorizontal: `${50 / reference.zones.length}%`}]}>
          {reference.boundaries.map(boundary => (
            <Text
              key={boundary}
              variant="caption"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.boundary}>
              {boundary}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  zones: {flexDirection: 'row', gap: spacing.xxs},
  zone: {flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: colors.accentSoft},
  tallZone: {height: 10},
  currentZone: {backgroundColor: colors.primary},
  boundaries: {flexDirection: 'row', paddingTop: spacing.xs},
  boundary: {flex: 1},
});
