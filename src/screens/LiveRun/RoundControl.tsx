import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable, type TouchableProps} from '../../components/Touchable';
import {colors, MAX_FONT_SCALE, radii, scaleSize, spacing, type ColorName} from '../../theme';

export const SIDE_CONTROL_SIZE = scaleSize(62);
export const MAIN_CONTROL_SIZE = scaleSize(84);

interface RoundControlProps extends TouchableProps {
  label: string;
  icon: IconName;
  iconColor?: ColorName;
  isMain?: boolean;
  /** Drawn over the circle. */
  overlay?: ReactNode;
}

export function RoundControl({
  label,
  icon,
  iconColor = 'onDark',
  isMain = false,
  overlay,
  ...touchableProps
}: RoundControlProps) {
  return (
    <Touchable aria-label={label} {...touchableProps} style={styles.control}>
      <View style={[styles.circle, isMain && styles.mainCircle]}>
        <Icon name={icon} size={isMain ? 42 : 28} color={isMain ? 'text' : iconColor} />
        {overlay}
      </View>
      <Text variant="caption" color="onDark" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: {flex: 1, alignItems: 'center', gap: spacing.xs},
  circle: {
    width: SIDE_CONTROL_SIZE,
    height: SIDE_CONTROL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.darkSurface,
  },
  mainCircle: {width: MAIN_CONTROL_SIZE, height: MAIN_CONTROL_SIZE, backgroundColor: colors.accent},
});
