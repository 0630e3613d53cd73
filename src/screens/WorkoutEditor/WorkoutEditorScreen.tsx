import {useFormik} from 'formik';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {DiscardDraftDialog} from '../../components/DiscardDraftDialog';
import {Screen} from '../../components/Screen';
import {TextField} from '../../components/TextField';
import {showToast} from '../../components/Toast';
import {WorkoutProfile} from '../../components/workout/WorkoutProfile';
import type {Core} from '../../core/core';
import {listPresetWorkouts} from '../../core/workouts/presetWorkouts';
import {selectVisibleWorkouts} from '../../core/workouts/workouts.selectors';
import {saveWorkout} from '../../core/workouts/workouts.thunks';
import {DEFAULT_BLOCK, DEFAULT_PLAN} from '../../domain/workouts/presets';
import {
  MAX_BLOCK_COUNT,
  MAX_WORKOUT_NAME_LENGTH,
  type Workout,
} from '../../domain/workouts/workout';
import {useCore} from '../../hooks/useCore';
import {useDoubleTapGuard} from '../../hooks/useDoubleTapGuard';
import {useUnits} from '../../hooks/useUnits';
import type {RootScreenProps} from '../../navigation/routes';
import {scaleSize} from '../../theme';
import {formatPlanName} from '../../utils/formatWorkout';
import {BlockCard} from './BlockCard';
import {StepRow} from './StepRow';

/** The runner's own workout as it is, or else a new one that may start from a preset. */
function createDraft({getState, services}: Core, workoutId: string | undefined): Workout {
  const ownWorkout = selectVisibleWorkouts(getState()).find(({id}) => id === workoutId);
  const preset = listPresetWorkouts().find(({id}) => id === workoutId);
  const {warmUp, blocks, coolDown} = ownWorkout ?? preset ?? DEFAULT_PLAN;
  return {
    id: ownWorkout?.id ?? services.createUuid(),
    name: ownWorkout?.name ?? '',
    warmUp,
    blocks,
    coolDown,
  };
}

export function WorkoutEditorScreen({navigation, route}: RootScreenProps<'WorkoutEditor'>) {
  const {t} = useTranslation();
  const core = useCore();
  const units = useUnits();
  const [initialValues] = useState(() => createDraft(core, route.params.workoutId));
  // The next block's remove button moves under the finger.
  const guardTap = useDoubleTapGuard();
  const [isSaved, setIsSaved] = useState(false);
  const {values, dirty, setFieldValue, submitForm} = useFormik({
    initialValues,
    onSubmit(workout) {
      core.dispatch(
        saveWorkout({...workout, name: workout.name.trim() || formatPlanName(workout, units)}),
      );
      setIsSaved(true);
    },
  });
  const {blocks} = values;

  // Leaves on the render after saving, when `DiscardDraftDialog` no longer blocks navigation.
  useEffect(() => {
    if (isSaved) {
      showToast(t('workouts.saved'), 'success');
      navigation.goBack();
    }
  }, [isSaved, navigation, t]);

  function removeBlock(removedIndex: number) {
    void setFieldValue(
      'blocks',
      blocks.filter((_, index) => index !== removedIndex),
    );
  }

  const isNew = initialValues.id !== route.params.workoutId;
  return (
    <Screen
      title={t(isNew ? 'workouts.create' : 'workouts.editor.editTitle')}
      onBack={navigation.goBack}
      footer={<Button label={t('workouts.editor.save')} onPress={submitForm} />}>
      <Card>
        <WorkoutProfile plan={values} height={scaleSize(52)} />
        <TextField
          label={t('workouts.editor.name')}
          placeholder={formatPlanName(values, units)}
          maxLength={MAX_WORKOUT_NAME_LENGTH}
          counterLimit={MAX_WORKOUT_NAME_LENGTH}
          value={values.name}
          onChangeText={name => setFieldValue('name', name)}
        />
      </Card>
      <Card>
        <StepRow
          kind="warmUp"
          step={values.warmUp}
          onChange={step => setFieldValue('warmUp', step)}
        />
      </Card>
      {blocks.map((block, index) => (
        <BlockCard
          key={index}
          number={index + 1}
          block={block}
          onChange={changedBlock => setFieldValue(`blocks.${index}`, changedBlock)}
          onRemove={blocks.length > 1 ? () => guardTap(() => removeBlock(index)) : undefined}
        />
      ))}
      {blocks.length < MAX_BLOCK_COUNT && (
        <Button
          variant="secondary"
          size="small"
          icon="plus"
          label={t('workouts.editor.addBlock')}
          onPress={() => setFieldValue('blocks', [...blocks, DEFAULT_BLOCK])}
        />
      )}
      <Card>
        <StepRow
          kind="coolDown"
          step={values.coolDown}
          onChange={step => setFieldValue('coolDown', step)}
        />
      </Card>
      <DiscardDraftDialog hasDraft={dirty && !isSaved} />
    </Screen>
  );
}
