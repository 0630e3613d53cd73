import {StyleSheet, View} from 'react-native';
import {colors, radii, sizes, tones, type Tone} from '../theme';
import {Icon, type IconName} from './Icon';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

/** An icon in a tinted circle. */
export function IconBadge({icon, tone = 'info', size = sizes.badge}: IconBadgeProps) {
  const {foreground, background} = tones[tone];
  return (
    <View style={[styles.badge, {width: size, height: size, backgroundColor: colors[background]}]}>
      <Icon name={icon} size={Math.round(size * 0.54)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill},
});
