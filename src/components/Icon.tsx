import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {colors, sizes, type ColorName} from '../theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or row around it carries the accessibility label. */
export function Icon({name, size = sizes.icon, color = 'text'}: IconProps) {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
