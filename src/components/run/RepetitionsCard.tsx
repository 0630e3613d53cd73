import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {METERS_PER_UNIT, type Units} from '../../domain/units';
import {
  compareRepetitions,
  type Repetition,
  type RepetitionComparison,
} from '../../domain/workouts/repetitions';
import {useUnits} from '../../hooks/useUnits';
import {i18n} from '../../i18n';
import {colors, spacing} from '../../theme';
import {formatPace, formatPaceWithUnit, getPaceUnit} from '../../utils/formatFigures';
import {formatPaceRange, formatStepEnd} from '../../utils/formatWorkout';
import {Card} from '../Card';
import {Pill} from '../Chip';
import {Divider} from '../Divider';
import {StatRow, type Stat} from '../StatRow';
import {Text} from '../Text';
import {formatChange} from './formatRunValues';
import {createPaceBarScale, findFastestIndex} from './paceBars';
import type {RunCardProps} from './runCard';

const MAX_BAR_HEIGHT = 84;
/** With more bars than this, there is room only for the fastest pace and some of the numbers. */
const MAX_LABELED_BAR_COUNT = 7;
const LABEL_WIDTH = 44;

function describePlan(
  {step: {end}, repetitions, incompleteCount}: RepetitionComparison,
  units: Units,
) {
  const count = repetitions.length + incompleteCount;
  if (end.type === 'lap') {
    return i18n.t('runDetail.repetitions.open', {count});
  }
  return i18n.t('runDetail.repetitions.plan', {count, step: formatStepEnd(end, units)});
}

function listDriftStats({drift}: RepetitionComparison, units: Units): Stat[] {
  const {paceSPerKm, cadenceSpm, contactMs} = drift;
  const stats = [
    {
      label: i18n.t('common.figures.pace'),
      change: paceSPerKm && (paceSPerKm * METERS_PER_UNIT[units]) / 1000,
      unit: `${i18n.t('runDetail.chart.timeUnits.s')}${getPaceUnit(units)}`,
    },
    {label: i18n.t('common.figures.cadence'), change: cadenceSpm, unit: i18n.t('common.units.spm')},
    {label: i18n.t('runDetail.contact'), change: contactMs, unit: i18n.t('common.units.ms')},
  ];
  return stats
    .filter(({change}) => change !== null)
    .map(({label, change, unit}) => ({label, unit, value: formatChange(change)}));
}

function RepetitionBars({repetitions, units}: {repetitions: Repetition[]; units: Units}) {
  const {t} = useTranslation();
  const paces = repetitions.map(({paceSPerKm}) => paceSPerKm);
  const getBarFraction = createPaceBarScale(paces);
  const fastestIndex = findFastestIndex(paces);
  const labelStep = Math.ceil(repetitions.length / MAX_LABELED_BAR_COUNT);
  const label = t('runDetail.repetitions.chartLabel', {
    paces: paces.map(pace => formatPace(pace, units)).join(', '),
  });
  return (
    <View accessible role="img" aria-label={label} style={styles.bars}>
      {repetitions.map(({number, paceSPerKm}, index) => (
        <View key={number} style={styles.column}>
          {(labelStep === 1 || index === fastestIndex) && (
            <Text variant="captionStrong" allowFontScaling={false} style={styles.barLabel}>
              {formatPace(paceSPerKm, units)}
            </Text>
          )}
          <View
            style={[
              styles.bar,
              index === fastestIndex && styles.fastestBar,
              {height: getBarFraction(paceSPerKm) * MAX_BAR_HEIGHT},
            ]}
          />
          <Text
            variant="caption"
            color="textSecondary"
            allowFontScaling={false}
            style={styles.barLabel}>
            {index % labelStep === 0 ? number : '\u00a0'}
          </Text>
        </View>
      ))}
    </View>
  );
}

function BlockCard({comparison}: {comparison: RepetitionComparison}) {
  const {t} = useTranslation();
  const units = useUnits();
  const {step, repetitions, inTargetCount, incompleteCount, averagePaceSPerKm} = comparison;
  const average = formatPaceWithUnit(averagePaceSPerKm, units);
  return (
    <Card title={t('runDetail.repetitions.title')} accessory={describePlan(comparison, units)}>
      <Text variant="caption" color="textSecondary" style={styles.average}>
        {t('runDetail.repetitions.average', {pace: average})}
      </Text>
      <RepetitionBars repetitions={repetitions} units={units} />
      {step.targetPace && inTargetCount !== null && (
        <View style={styles.target}>
          <Text variant="caption" color="textSecondary">
            {t('runDetail.repetitions.target', {range: formatPaceRange(step.targetPace, units)})}
          </Text>
          <Pill
            tone={inTargetCount === repetitions.length ? 'success' : 'info'}
            icon="target"
            label={t('runDetail.repetitions.inTarget', {inTargetCount, count: repetitions.length})}
          />
        </View>
      )}
      <Divider />
      <View style={styles.drift}>
        <Text variant="label">{t('runDetail.repetitions.drift')}</Text>
        <StatRow stats={listDriftStats(comparison, units)} />
      </View>
      {incompleteCount > 0 && (
        <Text variant="caption" color="textSecondary">
          {t('runDetail.repetitions.incomplete', {count: incompleteCount})}
        </Text>
      )}
    </Card>
  );
}

/** One card for each block of a workout. */
export function RepetitionsCard({summary}: Pick<RunCardProps, 'summary'>) {
  return compareRepetitions(summary.laps).map(comparison => (
    <BlockCard key={comparison.blockIndex} comparison={comparison} />
  ));
}

const styles = StyleSheet.create({
  average: {marginTop: -spacing.sm},
  bars: {flexDirection: 'row', alignItems: 'flex-end'},
  column: {flex: 1, alignItems: 'center', gap: spacing.xxs},
  bar: {
    width: '70%',
    maxWidth: 48,
    borderTopLeftRadius: 8,
    borderTopRightRadius: 8,
    backgroundColor: colors.accentSoft,
  },
  fastestBar: {backgroundColor: colors.primary},
  barLabel: {width: LABEL_WIDTH, maxWidth: LABEL_WIDTH, textAlign: 'center'},
  target: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  drift: {gap: spacing.xs},
});
