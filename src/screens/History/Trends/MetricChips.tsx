import {ScrollView, StyleSheet} from 'react-native';
import {Chip} from '../../../components/Chip';
import type {Metric} from '../../../domain/summary/summary';
import {spacing} from '../../../theme';
import {getMetricLabel} from '../../../utils/formatMetric';

interface MetricChipsProps<Choice> {
  /** Names the group for a screen reader. */
  label: string;
  metrics: Choice[];
  value: Choice;
  onChange(metric: NoInfer<Choice>): void;
}

/** One row of choices that scrolls sideways to the edges of its card. */
export function MetricChips<Choice extends Metric>({
  label,
  metrics,
  value,
  onChange,
}: MetricChipsProps<Choice>) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}>
      {metrics.map(metric => (
        <Chip
          key={metric}
          label={getMetricLabel(metric)}
          isSelected={metric === value}
          onPress={() => onChange(metric)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: {marginHorizontal: -spacing.xl},
  chips: {gap: spacing.sm, paddingHorizontal: spacing.xl},
});
