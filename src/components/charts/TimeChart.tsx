import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {scaleSize, spacing, typography} from '../../theme';
import {Text, type TextProps} from '../Text';
import {createTimeAxis, createValueAxis, getAxisFraction, type ValueAxisOptions} from './chartAxes';
import {ChartLines, type ChartLine} from './ChartLines';
import {ChartReadout} from './ChartReadout';

const PLOT_HEIGHT = scaleSize(124);
const VALUE_AXIS_WIDTH = 40;
const TIME_LABEL_WIDTH = 56;
/** Keeps the last label, which has the unit, clear of the card's edge. */
const LAST_LABEL_INSET = 12;
const LABEL_HEIGHT = typography.caption.lineHeight;

export interface TimeChartProps extends ValueAxisOptions {
  /** One or two, of equal length, in display units, evenly spaced over `durationS`. */
  lines: ChartLine[];
  durationS: number;
  /** Names the chart for a screen reader. */
  label: string;
  unit: string;
  formatValue(value: number): string;
  formatTick?(value: number): string;
  /** Leaves out the touch readout. */
  isStatic?: boolean;
  /** The readout floats over whatever is just above the chart. */
  onReadoutVisibilityChange?(isVisible: boolean): void;
}

/** Native text, since a view capture does not reliably keep the font of SVG text. */
export function AxisLabel(props: TextProps) {
  return <Text variant="caption" color="textSecondary" allowFontScaling={false} {...props} />;
}

function TimeLabels({durationS, width}: {durationS: number; width: number}) {
  const {t} = useTranslation();
  const {ticks, unit} = createTimeAxis(durationS);
  const getCenterX = (timeS: number) =>
    Math.min((timeS / durationS) * width, width - LAST_LABEL_INSET);
  return ticks.map(({timeS, value}, index) => (
    <AxisLabel
      key={timeS}
      align="center"
      style={[styles.timeLabel, {left: getCenterX(timeS) - TIME_LABEL_WIDTH / 2}]}>
      {index === ticks.length - 1 ? `${value} ${t(`runDetail.chart.timeUnits.${unit}`)}` : value}
    </AxisLabel>
  ));
}

export function TimeChart({
  lines,
  durationS,
  minSpan,
  isPace,
  walkingSide,
  label,
  unit,
  formatValue,
  formatTick = formatValue,
  isStatic = false,
  onReadoutVisibilityChange,
}: TimeChartProps) {
  const {t} = useTranslation();
  const [{width}, onLayout] = useLayoutSize();
  const axis = useMemo(
    () =>
      createValueAxis(
        lines.map(({values}) => values),
        {minSpan, isPace, walkingSide},
      ),
    [lines, minSpan, isPace, walkingSide],
  );
  const plot = {lines, axis, width, height: PLOT_HEIGHT};
  const range = {min: formatTick(axis.bottom), max: formatTick(axis.top)};

  return (
    <View
      accessible
      role="img"
      aria-label={t('runDetail.chart.label', {label, unit, ...range})}
      style={styles.chart}>
      <View style={styles.valueAxis}>
        {axis.ticks.map(tick => (
          <AxisLabel
            key={tick}
            style={[styles.valueLabel, {top: (1 - getAxisFraction(axis, tick)) * PLOT_HEIGHT}]}>
            {formatTick(tick)}
          </AxisLabel>
        ))}
      </View>
      <View testID="chart-plot" onLayout={onLayout} style={styles.plot}>
        {width > 0 && (
          <>
            <ChartLines {...plot} />
            <TimeLabels durationS={durationS} width={width} />
            {!isStatic && (
              <ChartReadout
                {...plot}
                durationS={durationS}
                formatValue={formatValue}
                unit={unit}
                onVisibilityChange={onReadoutVisibilityChange}
              />
            )}
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    flexDirection: 'row',
    paddingTop: spacing.xs,
    paddingRight: spacing.xs,
    paddingBottom: LABEL_HEIGHT + spacing.xs,
    userSelect: 'none',
  },
  valueAxis: {width: VALUE_AXIS_WIDTH},
  valueLabel: {position: 'absolute', marginTop: -LABEL_HEIGHT / 2},
  plot: {flex: 1, height: PLOT_HEIGHT},
  timeLabel: {position: 'absolute', top: PLOT_HEIGHT + spacing.sm, width: TIME_LABEL_WIDTH},
});
