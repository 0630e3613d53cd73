import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, type ReactNode, type Ref} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
  type ViewStyle,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, gradients, radii, shadows, spacing} from '../theme';
import {Gradient} from './Gradient';
import {ScreenHeader, type ScreenHeaderProps} from './ScreenHeader';

const GRADIENT_HEIGHT = 480;

/** The `contentContainerStyle` of a list in a `Screen`: margins, clear of the tab and home bars. */
export function useScreenPadding(): ViewStyle {
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();
  return {
    padding: spacing.md,
    paddingBottom: spacing.md + (isInTabs ? radii.tabBar : insets.bottom),
  };
}

interface ScreenProps extends ScreenHeaderProps {
  /** False for a screen that brings its own list; give that list `useScreenPadding()`. */
  isScrollable?: boolean;
  scrollProps?: ScrollViewProps & {ref?: Ref<ScrollView>};
  /** Pinned under the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Owns the header, gradient, scrolling and safe areas. Stacks cards with a gap between them. */
export function Screen({
  isScrollable = true,
  scrollProps,
  footer,
  children,
  ...headerProps
}: ScreenProps) {
  const padding = useScreenPadding();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScreenHeader {...headerProps} />
      <View style={styles.body}>
        <Gradient stops={gradients.screen} style={styles.gradient} />
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            {...scrollProps}
            contentContainerStyle={[styles.content, padding]}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </View>
      {footer ? (
        <View style={[styles.footer, {paddingBottom: Math.max(insets.bottom, spacing.lg)}]}>
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, overflow: 'hidden', backgroundColor: colors.background},
  body: {flex: 1},
  // Starts behind the header's rounded corners.
  gradient: {top: -radii.header, height: GRADIENT_HEIGHT},
  content: {gap: spacing.md},
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.xl,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
});
