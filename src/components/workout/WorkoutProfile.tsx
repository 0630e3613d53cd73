import {StyleSheet, View} from 'react-native';
import {listPlannedSteps, type StepEnd, type WorkoutPlan} from '../../domain/workouts/workout';
import {colors} from '../../theme';
import {STEP_STYLES} from './stepStyles';

const NOMINAL_SPEED_MPS = 3.3;
const NOMINAL_OPEN_STEP_S = 120;
const MAX_BAR_COUNT = 40;

/** The square root keeps a 20 s sprint visible beside a 10-minute warm-up. */
function getRelativeWidth(end: StepEnd) {
  if (end.type === 'lap') {
    return Math.sqrt(NOMINAL_OPEN_STEP_S);
  }
  return Math.sqrt(end.type === 'time' ? end.durationS : end.distanceM / NOMINAL_SPEED_MPS);
}

function limitRepetitions(plan: WorkoutPlan): WorkoutPlan {
  const maxCount = Math.floor(MAX_BAR_COUNT / 2 / plan.blocks.length);
  const blocks = plan.blocks.map(block => ({
    ...block,
    repetitionCount: Math.min(block.repetitionCount, maxCount),
  }));
  return {...plan, blocks};
}

/** A sketch of a workout's shape: one bar per step. The text beside it carries the facts. */
export function WorkoutProfile({plan, height}: {plan: WorkoutPlan; height: number}) {
  return (
    <View aria-hidden style={[styles.profile, {height}]}>
      {listPlannedSteps(limitRepetitions(plan)).map(({kind, end}, index) => {
        const {color, effort} = STEP_STYLES[kind];
        const size = {
          flex: getRelativeWidth(end),
          height: height * effort,
          borderRadius: height / 10,
        };
        return <View key={index} style={[size, {backgroundColor: colors[color]}]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  profile: {flexDirection: 'row', alignItems: 'flex-end', gap: 2},
});
