import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {REFERENCES} from '../../domain/analysis/references';
import type {Metric} from '../../domain/summary/summary';
import {useUnits} from '../../hooks/useUnits';
import {colors, spacing} from '../../theme';
import {formatPace} from '../../utils/formatFigures';
import {formatMetricValue, getMetricLabel, getMetricUnit} from '../../utils/formatMetric';
import {MetricChart} from '../charts/MetricChart';
import {Pill} from '../Chip';
import {MetricText} from '../MetricText';
import type {RunCardProps} from '../run/runCard';
import {Sheet} from '../Sheet';
import {Text} from '../Text';
import {MetricIllustration} from './illustrations/MetricIllustration';
import {findReferenceZone, ReferenceBand} from './ReferenceBand';
import {SheetSection} from './SheetSection';
import {UsualComparison} from './UsualComparison';

const SIDES = ['left', 'right'] as const;
/** Both pods measure the same pace and cadence, so two lines would only cover each other. */
const WHOLE_BODY_METRICS: Metric[] = ['speedMps', 'cadenceSpm'];

type MetricProps = RunCardProps & {metric: Metric};

function RunChartSection({run, summary: {series, footSeries}, metric}: MetricProps) {
  const {t} = useTranslation();
  const lines = useMemo(() => {
    const footLines = SIDES.flatMap(side => {
      const values = footSeries?.[side][metric];
      return values ? {values, color: colors[side], label: t(`common.sideLetters.${side}`)} : [];
    });
    if (footLines.length === SIDES.length && !WHOLE_BODY_METRICS.includes(metric)) {
      return footLines;
    }
    const values = series[metric];
    return values ? [{values, color: colors.primary}] : [];
  }, [series, footSeries, metric, t]);
  if (lines.length === 0) {
    return null;
  }
  const legend = (
    <View style={styles.legend}>
      {SIDES.map(side => (
        <Text key={side} variant="captionStrong" color={side}>
          {t(`common.sides.${side}`)}
        </Text>
      ))}
    </View>
  );
  return (
    <SheetSection title={t('metrics.sheet.thisRun')} accessory={lines.length > 1 && legend}>
      <MetricChart metric={metric} lines={lines} durationS={run.durationS} />
    </SheetSection>
  );
}

function MetricDetails({run, summary, metric}: MetricProps) {
  const {t} = useTranslation();
  const units = useUnits();
  const average = summary.averages[metric];
  const zone = findReferenceZone(summary, metric);
  return (
    <>
      <View style={styles.average}>
        <MetricText
          variant="display"
          label={t('metrics.sheet.average')}
          value={
            metric === 'speedMps'
              ? formatPace(run.avgPaceSPerKm, units)
              : formatMetricValue(metric, average, units)
          }
          unit={getMetricUnit(metric, units)}
        />
        <Text aria-hidden variant="caption" color="textSecondary">
          {t('metrics.sheet.runAverage')}
        </Text>
      </View>
      <MetricIllustration metric={metric} />
      <Text>{t(`metrics.explanations.${metric}`)}</Text>
      <RunChartSection run={run} summary={summary} metric={metric} />
      {metric !== 'speedMps' && average !== null && (
        <UsualComparison run={run} paceBands={summary.paceBands} metric={metric} />
      )}
      {!zone && average !== null && metric in REFERENCES && (
        <SheetSection title={t('metrics.reference.garmin.title')}>
          <Text color="textSecondary">{t('metrics.reference.garmin.notRunning')}</Text>
        </SheetSection>
      )}
      {zone && (
        <SheetSection
          title={t(`metrics.reference.${zone.reference.source}.title`)}
          accessory={<Pill label={zone.label} />}>
          <ReferenceBand zone={zone} showsBoundaries />
          <Text variant="caption" color="textSecondary">
            {t(`metrics.reference.${zone.reference.source}.source`)}
          </Text>
        </SheetSection>
      )}
    </>
  );
}

interface MetricSheetProps extends RunCardProps {
  /** Null closes the sheet. */
  metric: Metric | null;
  onClose(): void;
}

export function MetricSheet({metric, onClose, ...runProps}: MetricSheetProps) {
  // Keeps the content in place while the sheet fades out.
  const [shownMetric, setShownMetric] = useState(metric);
  if (metric !== null && metric !== shownMetric) {
    setShownMetric(metric);
  }
  if (shownMetric === null) {
    return null;
  }
  return (
    <Sheet isVisible={metric !== null} title={getMetricLabel(shownMetric)} onClose={onClose}>
      <MetricDetails {...runProps} metric={shownMetric} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  average: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    marginTop: -spacing.sm,
  },
  legend: {flexDirection: 'row', gap: spacing.md},
});
