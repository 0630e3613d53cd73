import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {MetricText} from '../../components/MetricText';
import {Text} from '../../components/Text';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {useUnits} from '../../hooks/useUnits';
import {colors, radii, spacing, typography} from '../../theme';
import {formatPace, getLongPaceUnit, NO_VALUE} from '../../utils/formatFigures';
import {formatPaceRange} from '../../utils/formatWorkout';
import {LiveRoute} from './LiveRoute';
import {StepPanel} from './StepPanel';
import {useLiveValue} from './useLiveValue';

const MAX_CAPTION_FONT_SCALE = 1.1;
/** The label above the pace and the unit below it. */
const CAPTIONS_HEIGHT = 2 * typography.body.lineHeight * MAX_CAPTION_FONT_SCALE;
const MIN_PACE_FONT_SIZE = 32;
const SPLIT_PACE_FONT_SIZE = typography.hero.fontSize * 0.62;

const PACE_STATUS_STYLES = {
  tooFast: {icon: 'chevron-double-down', color: colors.liveBanner},
  inRange: {icon: 'check-bold', color: colors.liveSuccess},
  tooSlow: {icon: 'chevron-double-up', color: colors.liveBanner},
} as const;

function Caption({text}: {text: string}) {
  return (
    <Text color="onDarkSecondary" maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}>
      {text}
    </Text>
  );
}

function PaceStatus() {
  const {t} = useTranslation();
  const status = useLiveValue(run => run.figures.stepProgress?.paceStatus);
  if (!status) {
    return <Caption text={t('common.figures.pace')} />;
  }
  const {icon, color} = PACE_STATUS_STYLES[status];
  return (
    <View style={[styles.status, {backgroundColor: color}]}>
      <Icon name={icon} size={16} />
      <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}>
        {t(`liveRun.step.paceStatus.${status}`)}
      </Text>
    </View>
  );
}

function PaceUnit() {
  const units = useUnits();
  const target = useLiveValue(run => run.figures.stepProgress?.step.targetPace);
  return <Caption text={target ? formatPaceRange(target, units) : getLongPaceUnit(units)} />;
}

function PaceValue({fontSize}: {fontSize: number}) {
  const {t} = useTranslation();
  const units = useUnits();
  const pace = useLiveValue(run => formatPace(run.figures.paceSPerKm, units)) ?? NO_VALUE;
  return (
    <MetricText
      isLive
      value={pace}
      accessibilityLabel={`${t('common.figures.pace')}, ${pace} ${getLongPaceUnit(units)}`}
      variant="hero"
      fontSize={fontSize}
      color="onDark"
      testID="live-pace"
    />
  );
}

/** The dominant figure. It shares its row with the workout step, or else with the route. */
export function PaceHero() {
  const [{height}, handleLayout] = useLayoutSize();
  const isWorkout = useLiveValue(run => run.workoutName !== null);
  const hasRoute = useLiveValue(run => run.isLocationUsed);
  const isSplit = isWorkout || hasRoute;
  const fontSize = Math.min(
    isSplit ? SPLIT_PACE_FONT_SIZE : typography.hero.fontSize,
    Math.max(MIN_PACE_FONT_SIZE, (height - CAPTIONS_HEIGHT) / 1.2),
  );
  return (
    <View onLayout={handleLayout} style={styles.hero}>
      <View style={[styles.pace, isSplit && styles.splitPace]}>
        <PaceStatus />
        <PaceValue fontSize={fontSize} />
        <PaceUnit />
      </View>
      {isSplit && <View style={styles.panel}>{isWorkout ? <StepPanel /> : <LiveRoute />}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flex: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  pace: {flex: 1, alignItems: 'center'},
  splitPace: {alignItems: 'flex-start', marginLeft: spacing.sm},
  panel: {width: '45%', height: '100%', maxHeight: 176},
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm + spacing.xxs,
    borderRadius: radii.pill,
  },
});
