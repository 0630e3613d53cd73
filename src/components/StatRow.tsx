import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';
import {MetricText} from './MetricText';
import {Text} from './Text';

export interface Stat {
  label: string;
  value: string;
  unit?: string;
}

/** Two to four figures side by side, each above its label. */
export function StatRow({stats}: {stats: Stat[]}) {
  return (
    <View style={styles.row}>
      {stats.map(({label, value, unit}) => (
        <View key={label} style={styles.stat}>
          <MetricText value={value} unit={unit} label={label} />
          <Text aria-hidden variant="caption" color="textSecondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md},
  stat: {flexShrink: 1},
});
