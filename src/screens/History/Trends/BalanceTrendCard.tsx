import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {Card} from '../../../components/Card';
import type {ValueAxis} from '../../../components/charts/chartAxes';
import {formatShares} from '../../../components/run/formatRunValues';
import {Text} from '../../../components/Text';
import {
  buildBalanceTrend,
  findPersistentImbalances,
  listBalanceMetrics,
  type PersistentImbalance,
} from '../../../core/trends/balanceTrend';
import type {BucketFigures} from '../../../core/trends/gaitTrend';
import {MAX_BALANCED_DIFFERENCE_PCT} from '../../../domain/summary/formulas';
import type {BalanceMetric, Series} from '../../../domain/summary/summary';
import {NO_VALUE} from '../../../utils/formatFigures';
import {getMetricLabel} from '../../../utils/formatMetric';
import {BucketChart, type PeriodProps} from './BucketChart';
import {MetricChips} from './MetricChips';

const BALANCED_RANGE = {
  min: 50 - MAX_BALANCED_DIFFERENCE_PCT / 2,
  max: 50 + MAX_BALANCED_DIFFERENCE_PCT / 2,
};

/** Centered on an even share. */
function createShareAxis(leftPcts: Series): ValueAxis {
  const maxOffset = Math.max(...leftPcts.map(leftPct => Math.abs((leftPct ?? 50) - 50)));
  const extent = Math.max(MAX_BALANCED_DIFFERENCE_PCT, Math.floor(maxOffset) + 1);
  return {bottom: 50 - extent, top: 50 + extent, ticks: [50 - extent, 50, 50 + extent]};
}

interface ImbalanceBannerProps {
  imbalance: PersistentImbalance;
  otherCount: number;
}

function ImbalanceBanner({imbalance: {side, metric, ...counts}, otherCount}: ImbalanceBannerProps) {
  const {t} = useTranslation();
  const sentences = [
    t(`trends.balance.persistent.${side}`, {metric: getMetricLabel(metric), ...counts}),
    otherCount > 0 && t('trends.balance.others', {count: otherCount}),
    t('trends.balance.swapHint'),
  ];
  return (
    <Banner
      tone="warning"
      title={t('trends.balance.persistentTitle')}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}

interface BalanceTrendCardProps extends PeriodProps {
  bucketFigures: BucketFigures;
}

export function BalanceTrendCard({bucketFigures, ...periodProps}: BalanceTrendCardProps) {
  const {t} = useTranslation();
  const [chosenMetric, setChosenMetric] = useState<BalanceMetric>();
  const figuresNewestFirst = [...bucketFigures].reverse().flat();
  const imbalances = findPersistentImbalances(figuresNewestFirst);
  const metrics = [
    ...new Set([
      ...imbalances.map(({metric}) => metric),
      ...listBalanceMetrics(figuresNewestFirst),
    ]),
  ];
  const metric = metrics.find(candidate => candidate === chosenMetric) ?? metrics[0];

  if (!metric) {
    return (
      <Card title={t('trends.balance.title')}>
        <Text color="textSecondary">{t('trends.balance.empty')}</Text>
      </Card>
    );
  }

  const leftPcts = buildBalanceTrend(bucketFigures, metric);
  const imbalance = imbalances.find(candidate => candidate.metric === metric) ?? imbalances[0];

  function describeBucket(index: number) {
    const leftPct = leftPcts[index] ?? null;
    if (leftPct === null) {
      return {value: NO_VALUE, remark: t('trends.balance.noRuns')};
    }
    const shares = formatShares(leftPct);
    return {value: `${shares.leftPct} / ${shares.rightPct}`, unit: t('trends.balance.shareUnit')};
  }

  return (
    <Card title={t('trends.balance.title')}>
      {imbalance && <ImbalanceBanner imbalance={imbalance} otherCount={imbalances.length - 1} />}
      <MetricChips
        label={t('trends.balance.metric')}
        metrics={metrics}
        value={metric}
        onChange={setChosenMetric}
      />
      <BucketChart
        {...periodProps}
        variant="line"
        label={t('trends.balance.title')}
        values={leftPcts}
        axis={createShareAxis(leftPcts)}
        normalRange={BALANCED_RANGE}
        formatTick={tick => `${tick}%`}
        describeBucket={describeBucket}
      />
      <Text variant="caption" color="textSecondary">
        {t('trends.balance.hint')}
      </Text>
    </Card>
  );
}
