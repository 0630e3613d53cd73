import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDoubleTapGuard} from '../hooks/useDoubleTapGuard';
import {colors, radii, spacing} from '../theme';
import {Button} from './Button';
import {Text} from './Text';

const BAR_HEIGHT = 10;
/** Keeps the bar's rounded start visible. */
const MIN_FILLED_PCT = 4;

interface TaskProgressProps {
  label: string;
  percent: number;
  onCancel(): void;
}

export function TaskProgress({label, percent, onCancel}: TaskProgressProps) {
  const {t} = useTranslation();
  // Cancel appears where the button that started the task was.
  const guardTap = useDoubleTapGuard({isMountedByTap: true});

  return (
    <View style={styles.container}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.progress}>
        <View style={styles.labels}>
          <Text variant="bodyStrong" style={styles.label}>
            {label}
          </Text>
          <Text color="textSecondary">{`${percent}${t('common.units.percent')}`}</Text>
        </View>
        <View style={styles.track}>
          <View style={[styles.fill, {width: `${Math.max(MIN_FILLED_PCT, percent)}%`}]} />
        </View>
      </View>
      <Button
        variant="secondary"
        size="small"
        label={t('common.cancel')}
        onPress={() => guardTap(onCancel)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.lg},
  progress: {gap: spacing.sm},
  labels: {flexDirection: 'row', gap: spacing.sm},
  label: {flex: 1},
  track: {borderRadius: radii.pill, backgroundColor: colors.divider},
  fill: {height: BAR_HEIGHT, borderRadius: radii.pill, backgroundColor: colors.primary},
});
