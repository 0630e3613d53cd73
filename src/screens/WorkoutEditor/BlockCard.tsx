import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import {MAX_REPETITION_COUNT, type WorkoutBlock} from '../../domain/workouts/workout';
import {colors, radii} from '../../theme';
import {StepRow} from './StepRow';

function RepetitionStepper({count, onChange}: {count: number; onChange(count: number): void}) {
  const {t} = useTranslation();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        color="primaryStrong"
        label={t('workouts.editor.fewer')}
        isDisabled={count <= 1}
        onPress={() => onChange(count - 1)}
      />
      <Text aria-live="polite" variant="heading" align="center" style={styles.count}>
        {t('workouts.editor.repetitionCount', {count})}
      </Text>
      <IconButton
        icon="plus"
        color="primaryStrong"
        label={t('workouts.editor.more')}
        isDisabled={count >= MAX_REPETITION_COUNT}
        onPress={() => onChange(count + 1)}
      />
    </View>
  );
}

interface BlockCardProps {
  number: number;
  block: WorkoutBlock;
  onChange(block: WorkoutBlock): void;
  /** Absent for the only block. */
  onRemove?(): void;
}

export function BlockCard({number, block, onChange, onRemove}: BlockCardProps) {
  const {t} = useTranslation();
  const removeButton = onRemove && (
    <IconButton
      icon="trash-can-outline"
      color="error"
      label={t('workouts.editor.removeBlock', {number})}
      onPress={onRemove}
    />
  );
  return (
    <Card title={t('workouts.editor.block', {number})} accessory={removeButton}>
      <ListRow
        icon="repeat"
        title={t('workouts.editor.repetitions')}
        trailing={
          <RepetitionStepper
            count={block.repetitionCount}
            onChange={repetitionCount => onChange({...block, repetitionCount})}
          />
        }
      />
      <StepRow
        kind="work"
        step={block.work}
        onChange={work => onChange({...block, work: work ?? block.work})}
      />
      <StepRow
        kind="recovery"
        step={block.recovery}
        onChange={recovery => onChange({...block, recovery})}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  count: {minWidth: 40},
});
