import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {Sheet} from '../../components/Sheet';
import {ModePicker} from '../../components/startRun/ModePicker';
import {StartRunButton} from '../../components/startRun/StartRunButton';
import {showToast} from '../../components/Toast';
import {WorkoutProfile} from '../../components/workout/WorkoutProfile';
import {deleteWorkout} from '../../core/workouts/workouts.thunks';
import type {Workout} from '../../domain/workouts/workout';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppDispatch} from '../../hooks/useCore';
import {scaleSize} from '../../theme';
import {WorkoutSteps} from './WorkoutSteps';

interface WorkoutSheetProps {
  workout: Workout;
  isPreset: boolean;
  isVisible: boolean;
  onClose(): void;
}

export function WorkoutSheet({workout, isPreset, isVisible, onClose}: WorkoutSheetProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [isDeleting, setIsDeleting] = useState(false);

  function openEditor() {
    onClose();
    navigation.navigate('WorkoutEditor', {workoutId: workout.id});
  }

  function requestDeletion() {
    onClose();
    setIsDeleting(true);
  }

  function confirmDeletion() {
    setIsDeleting(false);
    dispatch(deleteWorkout(workout.id));
    showToast(t('workouts.deleted'), 'success');
  }

  const footer = (
    <>
      <ModePicker />
      <StartRunButton workout={workout} label={t('workouts.start')} onLeave={onClose} />
    </>
  );

  return (
    <>
      <Sheet isVisible={isVisible} title={workout.name} footer={footer} onClose={onClose}>
        <WorkoutProfile plan={workout} height={scaleSize(52)} />
        <WorkoutSteps plan={workout} />
        <View style={styles.actions}>
          <Button
            variant="text"
            icon="pencil-outline"
            label={t(isPreset ? 'workouts.copy' : 'workouts.edit')}
            onPress={openEditor}
          />
          {!isPreset && (
            <Button
              variant="dangerText"
              icon="trash-can-outline"
              label={t('common.delete')}
              onPress={requestDeletion}
            />
          )}
        </View>
      </Sheet>
      <Dialog
        isVisible={isDeleting}
        icon="trash-can-outline"
        tone="error"
        title={t('workouts.deleteTitle')}
        message={t('workouts.deleteMessage')}
        actions={[
          {label: t('workouts.deleteConfirm'), variant: 'danger', onPress: confirmDeletion},
          {label: t('common.cancel'), onPress: () => setIsDeleting(false)},
        ]}
        onClose={() => setIsDeleting(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', justifyContent: 'space-evenly'},
});
