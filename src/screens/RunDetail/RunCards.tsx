import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {BestEffortsCard} from '../../components/insights/BestEffortsCard';
import {FatigueCard} from '../../components/insights/FatigueCard';
import {MetricSheet} from '../../components/insights/MetricSheet';
import {RunningFormCard} from '../../components/insights/RunningFormCard';
import {BalanceCard} from '../../components/run/BalanceCard';
import {ChartCard, listChartMetrics} from '../../components/run/ChartCard';
import {LapsCard} from '../../components/run/LapsCard';
import {RepetitionsCard} from '../../components/run/RepetitionsCard';
import {RouteCard} from '../../components/run/RouteCard';
import type {RunCardProps} from '../../components/run/runCard';
import {SplitsCard} from '../../components/run/SplitsCard';
import type {Metric} from '../../domain/summary/summary';

export const RunCards = memo(function RunCards({run, summary}: RunCardProps) {
  const {t} = useTranslation();
  const [selectedMetric, setSelectedMetric] = useState<Metric | null>(null);
  const data = {run, summary};
  return (
    <>
      <RepetitionsCard summary={summary} />
      <LapsCard {...data} />
      <RouteCard summary={summary} />
      {listChartMetrics(summary).map(metric => (
        <ChartCard key={metric} {...data} metric={metric} onSelectMetric={setSelectedMetric} />
      ))}
      <RunningFormCard {...data} onSelectMetric={setSelectedMetric} />
      <BalanceCard summary={summary} onSelectMetric={setSelectedMetric} />
      <FatigueCard {...data} />
      <SplitsCard summary={summary} />
      <BestEffortsCard {...data} />
      {run.pods.every(({profile}) => profile === 'rsc') && (
        <Banner message={t('runDetail.basicPod')} />
      )}
      <MetricSheet {...data} metric={selectedMetric} onClose={() => setSelectedMetric(null)} />
    </>
  );
});
