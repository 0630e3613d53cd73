import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {HeroCard} from '../../components/HeroCard';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {ModePicker} from '../../components/startRun/ModePicker';
import {StartRunButton} from '../../components/startRun/StartRunButton';
import {SYNC_ICONS} from '../../components/SyncIcon';
import {selectVisibleRuns} from '../../core/runs/runs.selectors';
import {selectOverallSyncState} from '../../core/sync/sync.selectors';
import {getCurrentWeek} from '../../core/trends/currentWeek';
import {METERS_PER_UNIT} from '../../domain/units';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector, useCore} from '../../hooks/useCore';
import {useUnits} from '../../hooks/useUnits';
import {spacing} from '../../theme';
import {formatRelativeRunDay} from '../../utils/formatDate';
import {
  formatDistance,
  formatDuration,
  formatTrimmedNumber,
  getDistanceUnit,
} from '../../utils/formatFigures';
import {FirstRunCard, LastRunCard} from './LastRunCard';
import {PodSummary} from './PodSummary';
import {ReadinessRow} from './ReadinessRow';
import {useGpsSearch} from './useGpsSearch';

function SyncAction() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const syncState = useAppSelector(selectOverallSyncState);
  return (
    <IconButton
      icon={syncState === 'local' ? 'cloud-off-outline' : SYNC_ICONS[syncState].name}
      color={syncState === 'failed' ? 'liveBanner' : 'onDark'}
      label={t('home.syncStatus', {state: t(`sync.states.${syncState}`)})}
      onPress={() => navigation.navigate('Tabs', {screen: 'Profile'})}
    />
  );
}

/** The time as of the screen's last return to the front, when the day or week may have changed. */
function useDisplayTime() {
  const {clock} = useCore().services;
  useIsFocused();
  useAppSelector(state => state.app.isForeground);
  return {nowMs: clock.getWallTimeMs(), utcOffsetMin: clock.getUtcOffsetMin()};
}

export function HomeScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const units = useUnits();
  const runs = useAppSelector(selectVisibleRuns);
  const weeklyGoalM = useAppSelector(state => state.profile.weeklyGoalM);
  const gpsSearch = useGpsSearch();
  const {nowMs, utcOffsetMin} = useDisplayTime();
  const week = getCurrentWeek(runs, nowMs, utcOffsetMin);
  const lastRun = runs[0];

  return (
    <Screen hasLogo title={t('common.appName')} actions={<SyncAction />}>
      <HeroCard
        fraction={weeklyGoalM > 0 ? week.distanceM / weeklyGoalM : 0}
        left={{value: String(week.runCount), caption: t('home.week.runs', {count: week.runCount})}}
        center={{
          label: t('home.week.label'),
          value: formatDistance(week.distanceM, units, 1),
          caption: t('home.week.goal', {
            goal: formatTrimmedNumber(weeklyGoalM / METERS_PER_UNIT[units]),
            unit: getDistanceUnit(units),
          }),
        }}
        right={{value: formatDuration(week.durationS), caption: t('home.week.time')}}>
        <PodSummary />
        <ModePicker onSelect={mode => mode === 'outdoor' && gpsSearch.startSearch()} />
        <StartRunButton workout={null} />
        <ReadinessRow gpsSearch={gpsSearch} />
      </HeroCard>
      {lastRun ? (
        <LastRunCard run={lastRun} day={formatRelativeRunDay(lastRun, nowMs, utcOffsetMin)} />
      ) : (
        <FirstRunCard />
      )}
      <Card style={styles.workouts}>
        <ListRow
          icon="timer-outline"
          title={t('home.workouts.title')}
          subtitle={t('home.workouts.subtitle')}
          onPress={() => navigation.navigate('Workouts')}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  workouts: {paddingVertical: spacing.md},
});
