import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {colors, radii, spacing, tones, type Tone} from '../theme';
import {Button, type ButtonAction} from './Button';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  info: 'information-outline',
  success: 'check-circle',
  warning: 'alert',
  error: 'alert-circle',
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonAction;
  style?: StyleProp<ViewStyle>;
}

/** An inline notice, inside a card or between cards. */
export function Banner({message, title, tone = 'info', icon, action, style}: BannerProps) {
  const {foreground, background} = tones[tone];
  return (
    <View
      role={tone === 'error' || tone === 'warning' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, {backgroundColor: colors[background]}, style]}>
      <Icon name={icon ?? TONE_ICONS[tone]} size={20} color={foreground} />
      <View style={styles.text}>
        {title ? (
          <Text variant="bodyStrong" color={foreground}>
            {title}
          </Text>
        ) : null}
        <Text variant={title ? 'caption' : 'body'}>{message}</Text>
        {action && <Button variant="link" {...action} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.tile,
  },
  text: {flex: 1},
  action: {alignSelf: 'flex-start', marginLeft: -spacing.xs, marginBottom: -spacing.md},
});
