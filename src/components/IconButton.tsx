import {StyleSheet} from 'react-native';
import {sizes, type ColorName} from '../theme';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** Use `onDark` in a screen's header. */
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({icon, label, onPress, color, size = 24, isDisabled}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
