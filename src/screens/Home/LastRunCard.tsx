import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {Divider} from '../../components/Divider';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {MetricText} from '../../components/MetricText';
import {RouteLine} from '../../components/route/RouteLine';
import {StatRow} from '../../components/StatRow';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import type {Run} from '../../domain/runs/run';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useRunSummary} from '../../hooks/useRunSummary';
import {useUnits} from '../../hooks/useUnits';
import {scaleSize, spacing} from '../../theme';
import {
  formatDistance,
  formatDuration,
  formatNumber,
  formatPace,
  getDistanceUnit,
  getPaceUnit,
} from '../../utils/formatFigures';

function RouteThumbnail({run}: {run: Run}) {
  const segments = useRunSummary(run).summary?.route?.segments;
  return segments && <RouteLine segments={segments} width={scaleSize(96)} height={scaleSize(58)} />;
}

export function FirstRunCard() {
  const {t} = useTranslation();
  return (
    <Card>
      <ListRow
        icon="run"
        title={t('home.lastRun.emptyTitle')}
        subtitle={t('home.lastRun.emptyMessage')}
      />
    </Card>
  );
}

/** `day` is the run's date in words, such as "Yesterday". */
export function LastRunCard({run, day}: {run: Run; day: string}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const units = useUnits();
  return (
    <Touchable onPress={() => navigation.navigate('RunDetail', {runId: run.id})}>
      <Card
        title={t('home.lastRun.title')}
        style={styles.card}
        accessory={
          <View style={styles.day}>
            <Text variant="caption" color="textSecondary">
              {day}
            </Text>
            <Icon name="chevron-right" size={18} color="textSecondary" />
          </View>
        }>
        <View style={styles.summary}>
          <View style={styles.distance}>
            <MetricText
              variant="display"
              value={formatDistance(run.distanceM, units)}
              unit={getDistanceUnit(units)}
            />
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {run.title}
            </Text>
          </View>
          {run.mode === 'outdoor' && <RouteThumbnail run={run} />}
        </View>
        <Divider />
        <StatRow
          stats={[
            {label: t('common.figures.time'), value: formatDuration(run.durationS)},
            {
              label: t('common.figures.pace'),
              value: formatPace(run.avgPaceSPerKm, units),
              unit: getPaceUnit(units),
            },
            {
              label: t('common.figures.cadence'),
              value: formatNumber(run.avgCadenceSpm),
              unit: t('common.units.spm'),
            },
          ]}
        />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  day: {flexDirection: 'row', alignItems: 'center', gap: spacing.xxs, marginRight: -spacing.xs},
  summary: {flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: -spacing.xs},
  distance: {flex: 1},
});
