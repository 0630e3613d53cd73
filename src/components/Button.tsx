import {ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {colors, MAX_FONT_SCALE, radii, sizes, spacing, type ColorName} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const VARIANTS = {
  primary: {background: 'primary', foreground: 'onDark'},
  secondary: {background: 'tint', foreground: 'primaryStrong'},
  danger: {background: 'error', foreground: 'onDark'},
  text: {background: 'transparent', foreground: 'primary'},
  /** A text button on a tinted background. */
  link: {background: 'transparent', foreground: 'primaryStrong'},
  dangerText: {background: 'transparent', foreground: 'error'},
} as const satisfies Record<string, {background: ColorName; foreground: ColorName}>;

export type ButtonVariant = keyof typeof VARIANTS;

/** What a dialog, banner or empty state needs to draw a button. */
export interface ButtonAction {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export interface ButtonProps extends ButtonAction {
  size?: 'large' | 'small';
  /** For a label that is not unique on its screen, such as "Pair". */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
  testID,
}: ButtonProps) {
  const {background, foreground} = VARIANTS[variant];
  const isCompact = size === 'small' || background === 'transparent';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      testID={testID}
      style={[
        styles.button,
        isCompact && styles.compact,
        background === 'transparent' && styles.plain,
        {backgroundColor: colors[background]},
        style,
      ]}>
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} size={isCompact ? 18 : 22} color={foreground} />}
      <Text
        variant={isCompact ? 'bodyStrong' : 'heading'}
        color={foreground}
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  compact: {minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg},
  plain: {paddingHorizontal: spacing.xs},
  label: {flexShrink: 1},
});
