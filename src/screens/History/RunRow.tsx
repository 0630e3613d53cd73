import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {IconName} from '../../components/Icon';
import {IconBadge} from '../../components/IconBadge';
import {SyncIcon} from '../../components/SyncIcon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import type {Run, RunMode} from '../../domain/runs/run';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useUnits} from '../../hooks/useUnits';
import {colors, MAX_FONT_SCALE, radii, spacing} from '../../theme';
import {formatRunDate} from '../../utils/formatDate';
import {
  formatDistance,
  formatDistanceWithUnit,
  formatDuration,
  formatPaceWithUnit,
  getDistanceUnit,
} from '../../utils/formatFigures';

const MODE_ICONS: Record<RunMode, IconName> = {
  indoor: 'home-roof',
  treadmill: 'run',
  outdoor: 'map-marker-path',
};

export const RunRow = memo(function RunRow({run, isLast}: {run: Run; isLast: boolean}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const units = useUnits();
  const day = formatRunDate(run, 'weekday');
  const duration = formatDuration(run.durationS);
  const pace = formatPaceWithUnit(run.avgPaceSPerKm, units);
  // Starts with the visible text in its visible order, which voice control matches against.
  const spokenParts = [
    run.title,
    formatDistanceWithUnit(run.distanceM, units),
    day,
    duration,
    pace,
    t(`common.modes.${run.mode}`),
    t(`sync.states.${run.syncState}`),
  ];

  return (
    <View style={[styles.surface, isLast && styles.lastSurface]}>
      <Touchable
        aria-label={spokenParts.join(', ')}
        onPress={() => navigation.navigate('RunDetail', {runId: run.id})}
        style={styles.row}>
        <IconBadge icon={run.workoutName === null ? MODE_ICONS[run.mode] : 'run-fast'} />
        <View style={styles.lines}>
          <View style={styles.line}>
            <Text variant="bodyStrong" numberOfLines={1} style={styles.title}>
              {run.title}
            </Text>
            <Text variant="heading" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {formatDistance(run.distanceM, units)}
              <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {` ${getDistanceUnit(units)}`}
              </Text>
            </Text>
          </View>
          <View style={[styles.line, styles.wrappingLine]}>
            <Text variant="caption" color="textSecondary">
              {day}
            </Text>
            <Text variant="caption" color="textSecondary">
              {`${duration} · ${pace}`}
            </Text>
          </View>
        </View>
        <SyncIcon syncState={run.syncState} />
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  surface: {paddingHorizontal: spacing.xl, backgroundColor: colors.surface},
  lastSurface: {
    paddingBottom: spacing.sm,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  lines: {flex: 1},
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  wrappingLine: {flexWrap: 'wrap'},
  title: {flex: 1},
});
