import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {createPaceBarScale} from '../../../components/run/paceBars';
import type {RowRange, RunCardProps} from '../../../components/run/runCard';
import {Text} from '../../../components/Text';
import {useUnits} from '../../../hooks/useUnits';
import {colors, spacing} from '../../../theme';
import {
  formatDistance,
  formatPace,
  getDistanceUnit,
  getLongPaceUnit,
} from '../../../utils/formatFigures';

export const SPLIT_GRID_COLUMN_COUNT = 5;
const CELL_RADIUS = 10;
const MAX_SHADE_OPACITY = 0.75;

/** Splits as shaded cells, for a run whose table would make the image several times as long. */
export function SplitGridCard({run, summary, range}: RunCardProps & {range: RowRange}) {
  const {t} = useTranslation();
  const units = useUnits();
  const splits = summary.splits[units];
  // The last split is usually partial, so it is named by the distance at which it ends.
  const getSplitName = (index: number) =>
    index === splits.length - 1 ? formatDistance(run.distanceM, units) : index + 1;
  const getBarFraction = createPaceBarScale(splits.map(({paceSPerKm}) => paceSPerKm));
  // Squaring spreads the shades of the faster splits, which are the majority.
  const getShade = (paceSPerKm: number | null) =>
    MAX_SHADE_OPACITY * getBarFraction(paceSPerKm) ** 2;
  const rangeLabel = t('share.image.splitRange', {
    unit: getDistanceUnit(units),
    first: range.start + 1,
    last: getSplitName(range.end - 1),
  });
  return (
    <Card title={t('runDetail.splits.title')} accessory={rangeLabel}>
      <View style={styles.grid}>
        {splits.slice(range.start, range.end).map((split, offset) => (
          <View key={offset} accessible style={styles.cell}>
            <View style={[styles.shade, {opacity: getShade(split.paceSPerKm)}]} />
            <Text variant="caption" allowFontScaling={false}>
              {getSplitName(range.start + offset)}
            </Text>
            <Text variant="bodyStrong" allowFontScaling={false} style={styles.pace}>
              {formatPace(split.paceSPerKm, units)}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption" color="textSecondary">
        {t('share.image.splitLegend', {unit: getLongPaceUnit(units)})}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xxs},
  cell: {
    width: `${100 / SPLIT_GRID_COLUMN_COUNT}%`,
    alignItems: 'center',
    paddingVertical: spacing.xs + spacing.xxs,
  },
  shade: {
    position: 'absolute',
    inset: spacing.xxs,
    borderRadius: CELL_RADIUS,
    backgroundColor: colors.accent,
  },
  pace: {marginTop: -spacing.xs},
});
