import {StyleSheet, View} from 'react-native';
import {colors, MAX_FONT_SCALE, radii, sizes, spacing} from '../theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

const PALETTES = {
  onCard: {track: 'background', thumb: 'header', text: 'textSecondary', selectedText: 'onDark'},
  onGradient: {track: 'darkSurface', thumb: 'surface', text: 'onDark', selectedText: 'text'},
} as const;

interface SegmentedControlProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  /** Also called when the selected option is pressed again. */
  onChange(value: Value): void;
  variant?: keyof typeof PALETTES;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  variant = 'onCard',
}: SegmentedControlProps<Value>) {
  const palette = PALETTES[variant];
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, {backgroundColor: colors[palette.track]}]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}>
            <View style={[styles.thumb, isSelected && {backgroundColor: colors[palette.thumb]}]}>
              <Text
                variant="label"
                color={isSelected ? palette.selectedText : palette.text}
                align="center"
                maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {flexDirection: 'row', paddingHorizontal: spacing.xs, borderRadius: radii.pill},
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget + spacing.xs,
    paddingVertical: spacing.xs,
  },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
});
