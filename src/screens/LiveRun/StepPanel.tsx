import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {MetricText} from '../../components/MetricText';
import {Text} from '../../components/Text';
import {useUnits} from '../../hooks/useUnits';
import {colors, radii, scaleSize, spacing} from '../../theme';
import {formatDuration} from '../../utils/formatFigures';
import {formatStepName, formatStepRemainder} from '../../utils/formatWorkout';
import {useLiveValue} from './useLiveValue';

/** The panel's height is fixed by the layout around it. */
const MAX_PANEL_FONT_SCALE = 1.1;

function PanelText({text, isTitle = false}: {text: string; isTitle?: boolean}) {
  return (
    <Text
      variant={isTitle ? 'bodyStrong' : 'caption'}
      color={isTitle ? 'onDark' : 'onDarkSecondary'}
      maxFontSizeMultiplier={MAX_PANEL_FONT_SCALE}>
      {text}
    </Text>
  );
}

export function StepPanel() {
  const {t} = useTranslation();
  const units = useUnits();
  const step = useLiveValue(
    ({figures: {stepProgress: progress, currentLap}}) =>
      progress && {
        name: formatStepName(progress.step),
        nextKind: progress.nextStep?.kind,
        completedPct: Math.round((progress.completedFraction ?? 0) * 100),
        isOpenEnded: progress.remaining === null,
        ...(progress.remaining === null
          ? {value: formatDuration(Math.floor(currentLap.durationS)), unit: undefined}
          : formatStepRemainder(progress.step.end, progress.remaining, units)),
      },
  );

  if (!step) {
    return (
      <View style={[styles.panel, styles.completePanel]}>
        <Icon name="flag-checkered" size={28} color="liveSuccess" />
        <PanelText isTitle text={t('liveRun.step.complete')} />
        <PanelText text={t('liveRun.step.completeMessage')} />
      </View>
    );
  }
  const nextStepText = step.nextKind
    ? t('liveRun.step.next', {step: t(`workouts.kinds.${step.nextKind}`)})
    : t('liveRun.step.last');
  return (
    <View style={styles.panel}>
      <PanelText isTitle text={step.name} />
      <View>
        <MetricText
          isLive
          label={t(step.isOpenEnded ? 'liveRun.step.elapsed' : 'liveRun.step.remaining')}
          value={step.value}
          unit={step.unit}
          variant="tile"
          fontSize={scaleSize(38)}
          color="onDark"
          unitColor="onDarkSecondary"
        />
        {!step.isOpenEnded && (
          <View style={styles.track}>
            <View style={[styles.progress, {width: `${step.completedPct}%`}]} />
          </View>
        )}
      </View>
      <PanelText text={step.isOpenEnded ? t('workouts.untilLap') : nextStepText} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    justifyContent: 'space-evenly',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md + spacing.xxs,
    borderRadius: radii.card,
    backgroundColor: colors.darkSurface,
  },
  completePanel: {justifyContent: 'center', gap: spacing.xs},
  track: {height: 6, borderRadius: radii.pill, backgroundColor: colors.darkSurface},
  progress: {height: 6, borderRadius: radii.pill, backgroundColor: colors.accent},
});
