import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {WorkoutProfile} from '../../components/workout/WorkoutProfile';
import {listPlannedSteps, type Workout} from '../../domain/workouts/workout';
import {useUnits} from '../../hooks/useUnits';
import {colors, radii, scaleSize, spacing} from '../../theme';
import {formatPlanName} from '../../utils/formatWorkout';

export function WorkoutRow({workout, onPress}: {workout: Workout; onPress(): void}) {
  const {t} = useTranslation();
  const planName = formatPlanName(workout, useUnits());
  const stepCount = t('workouts.stepCount', {count: listPlannedSteps(workout).length});
  const subtitle = planName === workout.name ? stepCount : `${planName} · ${stepCount}`;
  return (
    <Touchable aria-label={`${workout.name}, ${subtitle}`} onPress={onPress} style={styles.row}>
      <View style={styles.header}>
        <View style={styles.text}>
          <Text variant="bodyStrong">{workout.name}</Text>
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        </View>
        <Icon name="chevron-right" color="textSecondary" />
      </View>
      <WorkoutProfile plan={workout} height={scaleSize(28)} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.background,
  },
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  text: {flex: 1},
});
