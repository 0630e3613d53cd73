import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {selectVisibleRuns} from '../../core/runs/runs.selectors';
import {
  compareWithUsual,
  MIN_USUAL_VALUE_RUN_COUNT,
  USUAL_VALUE_RUN_COUNT,
} from '../../core/trends/gaitTrend';
import type {PaceBandFigures} from '../../domain/analysis/paceBands';
import type {Run} from '../../domain/runs/run';
import type {GaitMetric} from '../../domain/summary/summary';
import {useAppSelector} from '../../hooks/useCore';
import {useRunFigures} from '../../hooks/useRunFigures';
import {useUnits} from '../../hooks/useUnits';
import {
  formatMetricChange,
  formatMetricValue,
  formatPaceBand,
  getMetricUnit,
} from '../../utils/formatMetric';
import {Banner} from '../Banner';
import {Skeleton} from '../Skeleton';
import {StatRow} from '../StatRow';
import {Text} from '../Text';
import {SheetSection} from './SheetSection';

interface UsualComparisonProps {
  run: Run;
  paceBands: PaceBandFigures[];
  metric: GaitMetric;
}

/** This run beside the runner's earlier runs at the same pace. */
export function UsualComparison({run, paceBands, metric}: UsualComparisonProps) {
  const {t} = useTranslation();
  const units = useUnits();
  const runs = useAppSelector(selectVisibleRuns);
  const earlierRuns = useMemo(
    () => runs.filter(({startedAt}) => startedAt < run.startedAt).slice(0, USUAL_VALUE_RUN_COUNT),
    [runs, run.startedAt],
  );
  const {status, listFigures, retryLoad} = useRunFigures(earlierRuns);
  const comparison = compareWithUsual(paceBands, listFigures(earlierRuns), metric);

  if (!comparison) {
    const isSteady = paceBands.some(({averages}) => metric in averages);
    return (
      <SheetSection title={t('metrics.sheet.usual')}>
        {status === 'loading' && <Skeleton lineCount={2} />}
        {status === 'error' && (
          <Banner
            tone="error"
            message={t('metrics.sheet.usualError')}
            action={{label: t('common.tryAgain'), onPress: retryLoad}}
          />
        )}
        {status === 'ready' && (
          <Text color="textSecondary">
            {isSteady
              ? t('metrics.sheet.usualPending', {runCount: MIN_USUAL_VALUE_RUN_COUNT})
              : t('metrics.sheet.usualUnsteady')}
          </Text>
        )}
      </SheetSection>
    );
  }

  const {fastestSPerKm, value, usualValue, runCount} = comparison;
  const stats = [
    {label: t('metrics.sheet.thisRun'), value: formatMetricValue(metric, value, units)},
    {label: t('metrics.sheet.usual'), value: formatMetricValue(metric, usualValue, units)},
    {label: t('metrics.sheet.difference'), value: formatMetricChange(metric, usualValue, value)},
  ];
  return (
    <SheetSection
      title={t('metrics.sheet.usualTitle', {paceBand: formatPaceBand(fastestSPerKm, units)})}>
      <StatRow stats={stats.map(stat => ({...stat, unit: getMetricUnit(metric, units)}))} />
      <Text variant="caption" color="textSecondary">
        {t('metrics.sheet.usualBasis', {runCount})}
      </Text>
    </SheetSection>
  );
}
