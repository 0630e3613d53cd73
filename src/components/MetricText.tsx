import {memo, useState} from 'react';
import {StyleSheet, useWindowDimensions, View, type LayoutChangeEvent} from 'react-native';
import {MAX_FONT_SCALE, spacing, typography, type ColorName, type TextVariant} from '../theme';
import {Text} from './Text';

/** Advance widths of Poppins SemiBold, in em. Poppins has no tabular digits. */
const CHARACTER_WIDTHS: Record<string, number> = {
  '0': 0.646,
  '1': 0.362,
  '2': 0.574,
  '3': 0.599,
  '4': 0.661,
  '5': 0.644,
  '6': 0.64,
  '7': 0.548,
  '8': 0.643,
  '9': 0.626,
  ':': 0.263,
  '.': 0.26,
  ',': 0.254,
  '-': 0.583,
  '/': 0.486,
  '%': 0.829,
  ' ': 0.238,
};
const OTHER_CHARACTER_WIDTH = 0.72;
const DIGIT_CELL_WIDTH = 0.61;
/** Covers the rounding of glyph positions to pixels. */
const ROUNDING_MARGIN = 2;

function getCharacterWidth(character: string, isLive: boolean) {
  if (isLive && character >= '0' && character <= '9') {
    return DIGIT_CELL_WIDTH;
  }
  return CHARACTER_WIDTHS[character] ?? OTHER_CHARACTER_WIDTH;
}

interface FigureStyle {
  variant: TextVariant;
  color: ColorName;
  fontSize: number;
  lineHeight: number;
}

function FigureText({text, variant, color, ...style}: FigureStyle & {text: string}) {
  return (
    <Text allowFontScaling={false} variant={variant} color={color} style={style}>
      {text}
    </Text>
  );
}

/** Memoized, because a packet usually changes only a figure's last digit. */
const CharacterCell = memo(function CharacterCell({
  character,
  ...style
}: FigureStyle & {character: string}) {
  return (
    <View style={[styles.cell, {width: getCharacterWidth(character, true) * style.fontSize}]}>
      <View style={[styles.cell, {width: style.fontSize}]}>
        <FigureText text={character} {...style} />
      </View>
    </View>
  );
});

export interface MetricTextProps {
  value: string;
  /** Drawn small after the value. */
  unit?: string;
  /** Read before the value by a screen reader: "Pace, 5:07 /km". */
  label?: string;
  /** Replaces the label that is built from `label`, `value` and `unit`. */
  accessibilityLabel?: string;
  variant?: TextVariant;
  /** Overrides the size of `variant` and the system text scale. */
  fontSize?: number;
  color?: ColorName;
  unitColor?: ColorName;
  /** Gives each digit a cell of the same width, so that a changing figure does not jitter. */
  isLive?: boolean;
  testID?: string;
}

/** A figure that shrinks to the available width, and never wraps or is cut. */
export const MetricText = memo(function MetricText({
  value,
  unit,
  label,
  accessibilityLabel,
  variant = 'title',
  fontSize,
  color = 'text',
  unitColor = 'textSecondary',
  isLive = false,
  testID,
}: MetricTextProps) {
  const {fontScale} = useWindowDimensions();
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const characters = [...value];
  const variantStyle = typography[variant];
  const fullSize = fontSize ?? variantStyle.fontSize * Math.min(fontScale, MAX_FONT_SCALE);
  const widthEm = characters.reduce((sum, item) => sum + getCharacterWidth(item, isLive), 0);
  const fullWidth = Math.ceil(widthEm * fullSize) + ROUNDING_MARGIN;
  const fittedSize = Math.max(1, Math.min(fullSize, (availableWidth - ROUNDING_MARGIN) / widthEm));
  const lineHeight = Math.round((fullSize * variantStyle.lineHeight) / variantStyle.fontSize);
  const textStyle = {variant, color, fontSize: fittedSize, lineHeight};
  const valueWithUnit = unit ? `${value} ${unit}` : value;

  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent) {
    const isConstrained = layout.width > 0 && layout.width < fullWidth - 1;
    setAvailableWidth(isConstrained ? layout.width : Infinity);
  }

  return (
    <View
      accessible
      role="group"
      aria-label={accessibilityLabel ?? (label ? `${label}, ${valueWithUnit}` : valueWithUnit)}
      testID={testID}
      style={styles.row}>
      <View onLayout={handleLayout} style={[styles.value, {width: fullWidth}]}>
        {isLive ? (
          characters.map((character, index) => (
            <CharacterCell key={index} character={character} {...textStyle} />
          ))
        ) : (
          // The spare width keeps a figure on one line until its first layout has been measured.
          <View style={{width: fullWidth * 2}}>
            <FigureText text={value} {...textStyle} />
          </View>
        )}
      </View>
      {unit ? (
        <Text variant="caption" color={unitColor} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {unit}
        </Text>
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'baseline', gap: spacing.xxs, maxWidth: '100%'},
  value: {flexDirection: 'row', flexShrink: 1, overflow: 'hidden'},
  cell: {alignItems: 'center'},
});
