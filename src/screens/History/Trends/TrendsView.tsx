import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {Skeleton} from '../../../components/Skeleton';
import {selectVisibleRuns} from '../../../core/runs/runs.selectors';
import {
  BUCKET_UNITS,
  buildTrendPeriod,
  MIN_TREND_RUN_COUNT,
  type BucketUnit,
} from '../../../core/trends/trendPeriod';
import type {Run} from '../../../domain/runs/run';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAppSelector, useCore} from '../../../hooks/useCore';
import {useRunFigures} from '../../../hooks/useRunFigures';
import {spacing} from '../../../theme';
import {BalanceTrendCard} from './BalanceTrendCard';
import type {PeriodProps} from './BucketChart';
import {formatPeriod} from './bucketLabels';
import {PLOT_HEIGHT} from './BucketPlot';
import {DistanceCard} from './DistanceCard';
import {GaitTrendCard} from './GaitTrendCard';
import {RecordsCard} from './RecordsCard';
import {Stepper} from './Stepper';

/** The cards that need the stored figures of the period's `runs`. */
function FormTrends({runs, ...periodProps}: PeriodProps & {runs: Run[]}) {
  const {t} = useTranslation();
  const {status, listFigures, retryLoad} = useRunFigures(runs);
  if (status === 'error') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t('trends.error.title')}
        message={t('trends.error.message')}
        action={{label: t('common.tryAgain'), onPress: retryLoad}}
      />
    );
  }
  const bucketFigures = periodProps.buckets.map(bucket => listFigures(bucket.runs));
  const missingRunCount = runs.length - bucketFigures.flat().length;
  const isLoading = status === 'loading';
  return (
    <>
      {isLoading && (
        <Card>
          <Skeleton blockHeight={2 * PLOT_HEIGHT} />
        </Card>
      )}
      {/* Hidden, not unmounted, while another period loads: the cards keep the runner's choices. */}
      <View
        testID="form-trends"
        aria-busy={isLoading}
        style={[styles.cards, isLoading && styles.hidden]}>
        {missingRunCount > 0 && (
          <Banner
            icon="cloud-download-outline"
            message={t('trends.notDownloaded', {count: missingRunCount})}
          />
        )}
        <GaitTrendCard {...periodProps} bucketFigures={bucketFigures} />
        <BalanceTrendCard {...periodProps} bucketFigures={bucketFigures} />
      </View>
    </>
  );
}

function PeriodTrends({runs}: {runs: Run[]}) {
  const {t} = useTranslation();
  const {clock} = useCore().services;
  const [{bucketUnit, pageIndex}, setSelection] = useState({
    bucketUnit: 'week' as BucketUnit,
    pageIndex: 0,
  });
  const period = useMemo(() => {
    const now = {startedAt: clock.getWallTimeMs(), utcOffsetMin: clock.getUtcOffsetMin()};
    return buildTrendPeriod(runs, bucketUnit, pageIndex, now);
  }, [runs, bucketUnit, pageIndex, clock]);
  const {buckets, hasEarlierRuns} = period;
  const showEarlierPeriod = () => setSelection({bucketUnit, pageIndex: pageIndex + 1});

  return (
    <>
      <Card style={styles.period}>
        <SegmentedControl
          label={t('trends.period.label')}
          options={BUCKET_UNITS.map(value => ({value, label: t(`trends.period.${value}`)}))}
          value={bucketUnit}
          onChange={value => setSelection({bucketUnit: value, pageIndex: 0})}
        />
        <Stepper
          value={formatPeriod(buckets, bucketUnit)}
          previous={{
            label: t('trends.period.earlier'),
            isDisabled: !hasEarlierRuns,
            onPress: showEarlierPeriod,
          }}
          next={{
            label: t('trends.period.later'),
            isDisabled: pageIndex === 0,
            onPress: () => setSelection({bucketUnit, pageIndex: pageIndex - 1}),
          }}
        />
      </Card>
      {period.runs.length > 0 ? (
        <>
          <DistanceCard buckets={buckets} bucketUnit={bucketUnit} hasEarlierRuns={hasEarlierRuns} />
          <FormTrends buckets={buckets} bucketUnit={bucketUnit} runs={period.runs} />
        </>
      ) : (
        <EmptyState
          icon="calendar-blank-outline"
          title={t('trends.noRuns.title')}
          action={
            hasEarlierRuns
              ? {label: t('trends.noRuns.action'), onPress: showEarlierPeriod}
              : undefined
          }
        />
      )}
    </>
  );
}

/** The Trends segment of History. Its parent scrolls. */
export function TrendsView() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const runs = useAppSelector(selectVisibleRuns);
  const missingRunCount = MIN_TREND_RUN_COUNT - runs.length;
  return (
    <View style={styles.cards}>
      {missingRunCount > 0 ? (
        <EmptyState
          icon="chart-line"
          title={t('trends.tooFew.title', {runCount: MIN_TREND_RUN_COUNT})}
          message={t('trends.tooFew.message', {count: missingRunCount})}
          action={{
            label: t('trends.tooFew.action'),
            onPress: () => navigation.navigate('Tabs', {screen: 'Home'}),
          }}
        />
      ) : (
        <PeriodTrends runs={runs} />
      )}
      <RecordsCard runs={runs} />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: {gap: spacing.md},
  hidden: {display: 'none'},
  period: {gap: spacing.sm, paddingVertical: spacing.md, paddingHorizontal: spacing.md},
});
