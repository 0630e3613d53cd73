import {useEffect, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PanResponder, StyleSheet, View, type GestureResponderEvent} from 'react-native';
import {colors, MAX_FONT_SCALE, radii, spacing} from '../../theme';
import {formatDuration} from '../../utils/formatFigures';
import {Text} from '../Text';
import {getAxisFraction, type ValueAxis} from './chartAxes';
import type {ChartLine} from './ChartLines';

const READOUT_DURATION_MS = 4000;
const MIN_DRAG_DISTANCE = 6;
const DOT_SIZE = 12;

interface ChartReadoutProps {
  lines: ChartLine[];
  axis: ValueAxis;
  durationS: number;
  width: number;
  height: number;
  formatValue(value: number): string;
  unit: string;
  onVisibilityChange?(isVisible: boolean): void;
}

/**
 * Covers the plot, and shows the values under a tap or a sideways drag. chart-kit's scrub mode
 * keeps the touch responder, which would stop the page from scrolling over a chart.
 */
export function ChartReadout(props: ChartReadoutProps) {
  const {lines, axis, durationS, width, height, formatValue, unit, onVisibilityChange} = props;
  const {t} = useTranslation();
  const [touch, setTouch] = useState<{x: number; isDragging: boolean} | null>(null);

  // On Android `locationX` follows the view under the finger, so it is valid only at touch start.
  const plotPageX = useRef(0);

  const dragResponder = useMemo(() => {
    const endDrag = () => setTouch(current => current && {...current, isDragging: false});
    return PanResponder.create({
      onMoveShouldSetPanResponder: (_event, {dx, dy}) =>
        Math.abs(dx) > Math.max(MIN_DRAG_DISTANCE, Math.abs(dy)),
      onPanResponderMove: ({nativeEvent}) =>
        setTouch({x: nativeEvent.pageX - plotPageX.current, isDragging: true}),
      onPanResponderTerminationRequest: () => false,
      onPanResponderRelease: endDrag,
      onPanResponderTerminate: endDrag,
    });
  }, []);

  useEffect(() => {
    if (!touch || touch.isDragging) {
      return undefined;
    }
    const timer = setTimeout(() => setTouch(null), READOUT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [touch]);

  const isVisible = touch !== null;
  useEffect(() => onVisibilityChange?.(isVisible), [isVisible, onVisibilityChange]);

  function handleTouchStart({nativeEvent}: GestureResponderEvent) {
    plotPageX.current = nativeEvent.pageX - nativeEvent.locationX;
  }

  function handleTap({nativeEvent}: GestureResponderEvent) {
    setTouch({x: nativeEvent.pageX - plotPageX.current, isDragging: false});
  }

  function renderSelection(touchX: number) {
    const lastIndex = Math.max(1, (lines[0]?.values.length ?? 0) - 1);
    const index = Math.round(Math.max(0, Math.min(1, touchX / width)) * lastIndex);
    const fraction = index / lastIndex;
    const readings = lines.flatMap(({values, color, label}) => {
      const value = values[index] ?? null;
      return value === null ? [] : [{value, color, label}];
    });
    const valueText = readings
      .map(({value, label}) => (label ? `${label} ${formatValue(value)}` : formatValue(value)))
      .join(' · ');
    return (
      <View style={styles.selection}>
        <View style={[styles.cursor, {left: fraction * width}]} />
        {readings.map(({value, color}) => (
          <View
            key={color}
            style={[
              styles.dot,
              {left: fraction * width, bottom: getAxisFraction(axis, value) * height},
              {backgroundColor: color},
            ]}
          />
        ))}
        <View style={[styles.bubbleTrack, {bottom: height + spacing.xs}]}>
          <View style={{flexGrow: fraction}} />
          <View style={styles.bubble}>
            <Text variant="bodyStrong" color="onDark" maxFontSizeMultiplier={1}>
              {valueText ? `${valueText} ${unit}` : t('runDetail.chart.noData')}
            </Text>
            <Text variant="caption" color="onDarkSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {formatDuration(fraction * durationS)}
            </Text>
          </View>
          <View style={{flexGrow: 1 - fraction}} />
        </View>
      </View>
    );
  }

  return (
    <View {...dragResponder.panHandlers} style={StyleSheet.absoluteFill}>
      <View
        testID="chart-touch-area"
        onStartShouldSetResponder={() => true}
        onResponderGrant={handleTouchStart}
        onResponderRelease={handleTap}
        style={styles.touchArea}
      />
      {touch && renderSelection(touch.x)}
    </View>
  );
}

const styles = StyleSheet.create({
  touchArea: {flex: 1},
  selection: {position: 'absolute', inset: 0, pointerEvents: 'none'},
  cursor: {
    position: 'absolute',
    top: -spacing.sm,
    bottom: 0,
    width: 1,
    backgroundColor: colors.text,
  },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginLeft: -DOT_SIZE / 2,
    marginBottom: -DOT_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.pill,
  },
  bubbleTrack: {position: 'absolute', left: -spacing.lg, right: -spacing.md, flexDirection: 'row'},
  bubble: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.header,
  },
});
