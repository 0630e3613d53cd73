import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {listPresetWorkouts} from '../../core/workouts/presetWorkouts';
import {selectVisibleWorkouts} from '../../core/workouts/workouts.selectors';
import type {Workout} from '../../domain/workouts/workout';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../hooks/useCore';
import {WorkoutRow} from './WorkoutRow';
import {WorkoutSheet} from './WorkoutSheet';

export function WorkoutsScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const ownWorkouts = useAppSelector(selectVisibleWorkouts);
  // The selection outlasts the sheet, which keeps its content while it fades out.
  const [selection, setSelection] = useState<{workout: Workout; isPreset: boolean} | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function renderRow(workout: Workout, isPreset: boolean) {
    function openSheet() {
      setSelection({workout, isPreset});
      setIsSheetVisible(true);
    }
    return <WorkoutRow key={workout.id} workout={workout} onPress={openSheet} />;
  }

  return (
    <Screen title={t('workouts.title')} onBack={navigation.goBack}>
      <Card title={t('workouts.own')}>
        {ownWorkouts.map(workout => renderRow(workout, false))}
        {ownWorkouts.length === 0 && <Text color="textSecondary">{t('workouts.ownEmpty')}</Text>}
        <Button
          variant="secondary"
          size="small"
          icon="plus"
          label={t('workouts.create')}
          onPress={() => navigation.navigate('WorkoutEditor', {})}
        />
      </Card>
      <Card title={t('workouts.presets')}>
        {listPresetWorkouts().map(workout => renderRow(workout, true))}
      </Card>
      {selection && (
        <WorkoutSheet
          {...selection}
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </Screen>
  );
}
