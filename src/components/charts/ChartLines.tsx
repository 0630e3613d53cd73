import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {LineChart, type LineChartDotRenderProps} from 'react-native-chart-kit/v2';
import {Circle} from 'react-native-svg';
import type {Series} from '../../domain/summary/summary';
import {colors} from '../../theme';
import {getAxisFraction, type ValueAxis} from './chartAxes';

/** The margins that chart-kit keeps around its plot when it has no labels. */
export const CHART_KIT_PADDING = {top: 16, right: 18, bottom: 12, left: 10};

const THEME = {background: colors.transparent, plotBackground: colors.transparent};
const AREA_FILL = {fromOpacity: 0.22, toOpacity: 0.02};

export interface ChartLine {
  values: Series;
  color: string;
  /** Names the line in the readout of a chart with two lines. */
  label?: string;
}

interface ChartLinesProps {
  lines: ChartLine[];
  axis: ValueAxis;
  width: number;
  height: number;
}

/**
 * The lines and grid, filling `width` × `height` exactly. chart-kit's own labels are off: its
 * ticks are decimal, which suits neither pace nor time.
 */
export const ChartLines = memo(function ChartLines({lines, axis, width, height}: ChartLinesProps) {
  const data = (lines[0]?.values ?? []).map((_, index) => {
    const row: Record<string, number | null> = {index};
    lines.forEach(({values}, lineIndex) => {
      const value = values[index] ?? null;
      row[`line${lineIndex}`] = value === null ? null : getAxisFraction(axis, value);
    });
    return row;
  });
  const {top, right, bottom, left} = CHART_KIT_PADDING;

  /** A value between two gaps has no line to show it. */
  function renderIsolatedDot({seriesKey, dataIndex, x, y, color}: LineChartDotRenderProps) {
    const hasValue = (index: number) => typeof data[index]?.[seriesKey] === 'number';
    return hasValue(dataIndex - 1) || hasValue(dataIndex + 1) ? null : (
      <Circle cx={x} cy={y} r={1.5} fill={color} />
    );
  }

  return (
    <View aria-hidden style={styles.chart}>
      <LineChart
        data={data}
        xKey="index"
        series={lines.map(({color}, lineIndex) => ({
          yKey: `line${lineIndex}`,
          color,
          strokeWidth: 2,
        }))}
        width={left + width + right}
        height={top + height + bottom}
        yDomain={[0, 1]}
        referenceLines={axis.ticks.map(tick => ({
          y: getAxisFraction(axis, tick),
          color: colors.divider,
          opacity: 1,
          strokeWidth: 1,
        }))}
        area={lines.length === 1}
        areaFill={AREA_FILL}
        renderDot={renderIsolatedDot}
        legend={false}
        labelStrategy="hide"
        formatYLabel={() => ''}
        yAxisLabelWidth={0}
        accessibilityLabel=""
        theme={THEME}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  chart: {
    position: 'absolute',
    top: -CHART_KIT_PADDING.top,
    left: -CHART_KIT_PADDING.left,
    pointerEvents: 'none',
  },
});
