import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import type {HistoryMonth} from '../../core/runs/history';
import {useUnits} from '../../hooks/useUnits';
import {colors, radii, spacing} from '../../theme';
import {formatDate} from '../../utils/formatDate';
import {formatDistanceWithUnit} from '../../utils/formatFigures';

export function MonthHeader({month: {monthIndex, runs, distanceM}}: {month: HistoryMonth}) {
  const {t} = useTranslation();
  const distance = formatDistanceWithUnit(distanceM, useUnits(), 1);
  return (
    <View style={styles.header}>
      <Text role="heading" variant="heading">
        {formatDate(Date.UTC(Math.floor(monthIndex / 12), monthIndex % 12), 0, 'month')}
      </Text>
      <Text variant="caption" color="textSecondary">
        {t('history.monthTotals', {count: runs.length, distance})}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginTop: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.xl,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
