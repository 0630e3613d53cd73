import {StyleSheet, View} from 'react-native';
import {colors, MAX_FONT_SCALE, radii, sizes, spacing, tones, type Tone} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A small status label. */
export function Pill({label, tone = 'info', icon}: PillProps) {
  const {foreground, background} = tones[tone];
  return (
    <View style={[styles.pill, {backgroundColor: colors[background]}]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="captionStrong" color={foreground} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </Text>
    </View>
  );
}

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  icon?: IconName;
}

/** One choice among several that are too many or too long for a segmented control. */
export function Chip({label, isSelected, onPress, icon}: ChipProps) {
  const color = isSelected ? 'onDark' : 'textSecondary';
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selectedChip]}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="label" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  selectedChip: {backgroundColor: colors.header},
});
