import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import ToastMessage, {type ToastConfig, type ToastConfigParams} from 'react-native-toast-message';
import {colors, radii, shadows, spacing, tones, type Tone} from '../theme';
import {TONE_ICONS} from './Banner';
import {Icon} from './Icon';
import {Text} from './Text';

/** Shows a brief message at the top of the screen, under any open sheet or dialog. */
export function showToast(message: string, tone: Tone = 'success') {
  ToastMessage.show({type: tone, text1: message, visibilityTime: tone === 'error' ? 6000 : 3500});
  AccessibilityInfo.announceForAccessibility(message);
}

function renderToast({type, text1, isVisible}: ToastConfigParams<unknown>) {
  const tone = type as Tone;
  return isVisible ? (
    <View style={styles.toast}>
      <Icon name={TONE_ICONS[tone]} color={tones[tone].foreground} />
      <Text variant="label" style={styles.message}>
        {text1}
      </Text>
    </View>
  ) : null;
}

const TOAST_CONFIG: ToastConfig = Object.fromEntries(
  Object.keys(tones).map(tone => [tone, renderToast]),
);

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <ToastMessage config={TOAST_CONFIG} topOffset={insets.top + 64} />;
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '92%',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.toast,
  },
  message: {flexShrink: 1},
});
