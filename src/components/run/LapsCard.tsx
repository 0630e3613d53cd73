import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Lap} from '../../domain/summary/summary';
import type {Units} from '../../domain/units';
import {useUnits} from '../../hooks/useUnits';
import {i18n} from '../../i18n';
import {colors, spacing} from '../../theme';
import {formatDuration, formatPace, formatPaceWithUnit} from '../../utils/formatFigures';
import {formatMetric} from '../../utils/formatMetric';
import {Text} from '../Text';
import {formatLapDistance, formatShares} from './formatRunValues';
import type {RowRange, RunCardProps} from './runCard';
import {TableCard, TableCell, TableHeading} from './TableCard';

function getLapName({step}: Lap, index: number) {
  return step
    ? i18n.t(`runDetail.laps.steps.${step.kind}`, {number: step.repetition?.number ?? 1})
    : i18n.t('runDetail.laps.numbered', {number: index + 1});
}

function listFormFigures({cadenceSpm, contactMs, contactLeftPct}: Lap, units: Units) {
  const parts = [
    cadenceSpm !== null && formatMetric('cadenceSpm', cadenceSpm, units),
    contactMs !== null && formatMetric('contactMs', contactMs, units),
    contactLeftPct !== null && i18n.t('runDetail.laps.balance', formatShares(contactLeftPct)),
  ];
  return parts.filter(part => part !== false);
}

function LapRow({lap, index, units}: {lap: Lap; index: number; units: Units}) {
  const name = getLapName(lap, index);
  const time = formatDuration(lap.durationS);
  const distance = formatLapDistance(lap.distanceM, units);
  const formFigures = listFormFigures(lap, units);
  const form = formFigures.join(' · ');
  const isEasyStep = lap.step !== null && lap.step.kind !== 'work';
  const color = isEasyStep ? 'textSecondary' : 'text';
  const emphasis = isEasyStep ? 'body' : 'bodyStrong';
  const spokenParts = [name, time, distance, formatPaceWithUnit(lap.paceSPerKm, units), form];
  return (
    <View
      accessible
      role="group"
      aria-label={spokenParts.filter(Boolean).join(', ')}
      style={styles.lap}>
      <View style={styles.row}>
        <TableCell
          variant={emphasis}
          color={lap.step?.kind === 'work' ? 'primary' : color}
          numberOfLines={2}
          style={styles.name}>
          {name}
        </TableCell>
        <TableCell align="right" color={color} style={styles.time}>
          {time}
        </TableCell>
        <TableCell align="right" color={color} style={styles.distance}>
          {distance}
        </TableCell>
        <TableCell align="right" variant={emphasis} color={color} style={styles.pace}>
          {formatPace(lap.paceSPerKm, units)}
        </TableCell>
      </View>
      {form ? (
        <View style={styles.form}>
          {formFigures.map((figure, figureIndex) => (
            <Text key={figure} variant="caption" color="textSecondary">
              {figureIndex < formFigures.length - 1 ? `${figure} ·` : figure}
            </Text>
          ))}
        </View>
      ) : null}
    </View>
  );
}

export function LapsCard({run, summary: {laps}, range}: RunCardProps & {range?: RowRange}) {
  const {t} = useTranslation();
  const units = useUnits();
  const header = (
    <View aria-hidden style={[styles.row, styles.header]}>
      <TableHeading style={styles.name}>
        {t(run.workoutName === null ? 'runDetail.laps.lap' : 'runDetail.laps.step')}
      </TableHeading>
      {(['time', 'distance', 'pace'] as const).map(column => (
        <TableHeading key={column} align="right" style={styles[column]}>
          {t(`common.figures.${column}`)}
        </TableHeading>
      ))}
    </View>
  );
  return (
    <TableCard
      title={t('runDetail.laps.title')}
      header={header}
      rows={laps}
      renderRow={(lap, index) => <LapRow lap={lap} index={index} units={units} />}
      showAllLabel={t('runDetail.laps.showAll', {count: laps.length})}
      range={range}
    />
  );
}

const styles = StyleSheet.create({
  header: {paddingBottom: spacing.sm},
  lap: {paddingVertical: spacing.sm, borderTopWidth: 1, borderTopColor: colors.divider},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  form: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs},
  name: {flex: 1},
  time: {minWidth: '19%'},
  distance: {minWidth: '27%'},
  pace: {minWidth: '18%'},
});
