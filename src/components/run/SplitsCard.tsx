import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {Interval} from '../../domain/summary/summary';
import {METERS_PER_UNIT, type Units} from '../../domain/units';
import {useUnits} from '../../hooks/useUnits';
import {colors, MAX_FONT_SCALE, radii, spacing} from '../../theme';
import {
  formatDistance,
  formatNumber,
  formatPace,
  formatPaceWithUnit,
  getDistanceUnit,
} from '../../utils/formatFigures';
import {formatMetric} from '../../utils/formatMetric';
import {createPaceBarScale, findFastestIndex} from './paceBars';
import type {RowRange, RunCardProps} from './runCard';
import {TableCard, TableCell, TableHeading} from './TableCard';

/** At the default text size. */
const COLUMN_WIDTHS = {number: 34, pace: 43, cadence: 30, contact: 54};

function isPartialSplit({distanceM}: Interval, units: Units) {
  return distanceM < METERS_PER_UNIT[units] - 1;
}

function analyzeSplits(splits: Interval[], units: Units) {
  const fullPaces = splits.map(split => (isPartialSplit(split, units) ? null : split.paceSPerKm));
  const fullCount = fullPaces.filter(pace => pace !== null).length;
  return {
    // A last split of a few meters can have any pace, so it does not set the scale.
    getBarFraction: createPaceBarScale(
      fullCount > 0 ? fullPaces : splits.map(split => split.paceSPerKm),
    ),
    fastestIndex: fullCount > 1 ? findFastestIndex(fullPaces) : -1,
    hasCadence: splits.some(({cadenceSpm}) => cadenceSpm !== null),
    hasContact: splits.some(({contactMs}) => contactMs !== null),
  };
}

export function SplitsCard({summary, range}: Pick<RunCardProps, 'summary'> & {range?: RowRange}) {
  const {t} = useTranslation();
  const units = useUnits();
  const unit = getDistanceUnit(units);
  const textScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const getColumnStyle = (column: keyof typeof COLUMN_WIDTHS) => ({
    minWidth: COLUMN_WIDTHS[column] * textScale,
  });
  const splits = summary.splits[units];
  const {getBarFraction, fastestIndex, hasCadence, hasContact} = useMemo(
    () => analyzeSplits(splits, units),
    [splits, units],
  );

  function renderSplit(split: Interval, index: number) {
    const isFastest = index === fastestIndex;
    const isPartial = isPartialSplit(split, units);
    const name = isPartial ? formatDistance(split.distanceM, units) : String(index + 1);
    const spokenParts = [
      isPartial ? t('runDetail.splits.partial', {distance: name, unit}) : `${unit} ${name}`,
      formatPaceWithUnit(split.paceSPerKm, units),
      hasCadence && formatMetric('cadenceSpm', split.cadenceSpm, units),
      hasContact && formatMetric('contactMs', split.contactMs, units),
      isFastest && t('runDetail.splits.fastest'),
    ];
    return (
      <View
        accessible
        role="group"
        aria-label={spokenParts.filter(Boolean).join(', ')}
        style={styles.row}>
        <TableCell color={isPartial ? 'textSecondary' : 'text'} style={getColumnStyle('number')}>
          {name}
        </TableCell>
        <TableCell variant="bodyStrong" style={getColumnStyle('pace')}>
          {formatPace(split.paceSPerKm, units)}
        </TableCell>
        <View style={styles.track}>
          <View
            style={[
              styles.bar,
              isFastest && styles.fastestBar,
              {width: `${getBarFraction(split.paceSPerKm) * 100}%`},
            ]}
          />
        </View>
        {hasCadence && (
          <TableCell align="right" style={getColumnStyle('cadence')}>
            {formatNumber(split.cadenceSpm)}
          </TableCell>
        )}
        {hasContact && (
          <TableCell align="right" style={getColumnStyle('contact')}>
            {formatNumber(split.contactMs)}
          </TableCell>
        )}
      </View>
    );
  }

  const header = (
    <View aria-hidden style={styles.row}>
      <TableHeading style={getColumnStyle('number')}>{unit}</TableHeading>
      <TableHeading style={getColumnStyle('pace')}>{t('common.figures.pace')}</TableHeading>
      <View style={styles.track} />
      {hasCadence && (
        <TableHeading align="right" style={getColumnStyle('cadence')}>
          {t('common.units.spm')}
        </TableHeading>
      )}
      {hasContact && (
        <TableHeading align="right" style={getColumnStyle('contact')}>
          {t('runDetail.contact')}
        </TableHeading>
      )}
    </View>
  );

  return (
    <TableCard
      title={t('runDetail.splits.title')}
      accessory={
        fastestIndex >= 0
          ? t('runDetail.splits.fastestSplit', {unit, number: fastestIndex + 1})
          : undefined
      }
      header={header}
      rows={splits}
      renderRow={renderSplit}
      showAllLabel={t('runDetail.splits.showAll', {count: splits.length})}
      range={range}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: 30},
  track: {flex: 1},
  bar: {height: 12, borderRadius: radii.pill, backgroundColor: colors.accentSoft},
  fastestBar: {backgroundColor: colors.primary},
});
