import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {getAxisFraction} from '../../../components/charts/chartAxes';
import {AxisLabel} from '../../../components/charts/TimeChart';
import {MetricText} from '../../../components/MetricText';
import {Text} from '../../../components/Text';
import type {Bucket, BucketUnit} from '../../../core/trends/trendPeriod';
import {useLayoutSize} from '../../../hooks/useLayoutSize';
import {spacing, typography} from '../../../theme';
import {formatBucket, formatBucketStart} from './bucketLabels';
import {BucketPlot, PLOT_HEIGHT, PLOT_MARGIN, type BucketPlotProps} from './BucketPlot';

const VALUE_AXIS_WIDTH = 36;
const DATE_LABEL_WIDTH = 64;
/** Every third bucket is labeled, starting with the second, so that no label overhangs the plot. */
const DATE_LABEL_STEP = 3;
const LABEL_HEIGHT = typography.caption.lineHeight;

export interface PeriodProps {
  buckets: Bucket[];
  bucketUnit: BucketUnit;
}

interface BucketChartProps extends PeriodProps, Omit<BucketPlotProps, 'selectedIndex' | 'width'> {
  /** Names the chart for a screen reader. */
  label: string;
  formatTick(value: number): string;
  /** The figure and remark that are shown for the selected bucket. */
  describeBucket(index: number): {value: string; unit?: string; remark?: string};
}

/** A chart of weeks or months. A tap selects one; at first it is the latest that has a value. */
export function BucketChart(props: BucketChartProps) {
  const {buckets, bucketUnit, label, formatTick, describeBucket, ...plotProps} = props;
  const [{width}, onLayout] = useLayoutSize();
  const [tappedBucketMs, setTappedBucketMs] = useState<number | null>(null);
  const tappedIndex = buckets.findIndex(({firstDayMs}) => firstDayMs === tappedBucketMs);
  const latestIndex = plotProps.values.map(value => value !== null).lastIndexOf(true);
  const selectedIndex = tappedIndex >= 0 ? tappedIndex : Math.max(0, latestIndex);
  const selectedBucket = buckets[selectedIndex];
  const dates = selectedBucket && formatBucket(selectedBucket, bucketUnit);
  const {value, unit, remark} = describeBucket(selectedIndex);
  const columnWidth = width / buckets.length;

  function selectBucket(index: number) {
    const bucket = buckets[Math.max(0, Math.min(buckets.length - 1, index))];
    setTappedBucketMs(bucket?.firstDayMs ?? null);
  }

  return (
    <View
      accessible
      // With role="slider", iOS lacks the trait that lets VoiceOver step through the values.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={buckets.length - 1}
      aria-valuenow={selectedIndex}
      aria-valuetext={[dates, unit ? `${value} ${unit}` : value, remark].filter(Boolean).join(', ')}
      accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
      onAccessibilityAction={({nativeEvent: {actionName}}) =>
        selectBucket(selectedIndex + (actionName === 'increment' ? 1 : -1))
      }>
      <View style={styles.readout}>
        <MetricText value={value} unit={unit} />
        <Text variant="caption" color="textSecondary">
          {[dates, remark].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <View style={styles.chart}>
        <View style={styles.valueAxis}>
          {plotProps.axis.ticks.map(tick => (
            <AxisLabel
              key={tick}
              style={[
                styles.valueLabel,
                {top: (1 - getAxisFraction(plotProps.axis, tick)) * PLOT_HEIGHT},
              ]}>
              {formatTick(tick)}
            </AxisLabel>
          ))}
        </View>
        <View onLayout={onLayout} style={styles.plot}>
          {width > 0 && <BucketPlot {...plotProps} selectedIndex={selectedIndex} width={width} />}
          {buckets.map(
            (bucket, index) =>
              index % DATE_LABEL_STEP === 1 && (
                <AxisLabel
                  key={bucket.firstDayMs}
                  align="center"
                  style={[styles.dateLabel, {left: (index + 0.5) * columnWidth}]}>
                  {formatBucketStart(bucket, bucketUnit)}
                </AxisLabel>
              ),
          )}
          <View
            testID="bucket-touch-area"
            onStartShouldSetResponder={() => true}
            onResponderRelease={({nativeEvent}) =>
              selectBucket(Math.floor(nativeEvent.locationX / columnWidth))
            }
            style={StyleSheet.absoluteFill}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: {paddingBottom: spacing.sm},
  chart: {flexDirection: 'row', userSelect: 'none'},
  valueAxis: {width: VALUE_AXIS_WIDTH},
  valueLabel: {position: 'absolute', marginTop: PLOT_MARGIN - LABEL_HEIGHT / 2},
  plot: {flex: 1, height: PLOT_HEIGHT + 2 * PLOT_MARGIN + LABEL_HEIGHT},
  dateLabel: {
    position: 'absolute',
    bottom: 0,
    width: DATE_LABEL_WIDTH,
    marginLeft: -DATE_LABEL_WIDTH / 2,
  },
});
