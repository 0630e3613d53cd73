import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {colors, radii} from '../theme';

const LINE_WIDTHS = ['45%', '100%', '80%'] as const;

/** Runs on the UI thread, so it stays smooth while JavaScript is busy loading the content. */
function usePulseStyle() {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, {duration: 800}), -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity]);
  return useAnimatedStyle(() => ({opacity: opacity.get()}), [opacity]);
}

interface SkeletonProps {
  lineCount?: number;
  /** Adds a block under the lines, in place of a chart or map. */
  blockHeight?: number;
}

/** The loading state of a card's content. */
export function Skeleton({lineCount = 3, blockHeight = 0}: SkeletonProps) {
  const {t} = useTranslation();
  const pulseStyle = usePulseStyle();
  return (
    <Animated.View
      style={[styles.skeleton, pulseStyle]}
      accessible
      role="progressbar"
      aria-label={t('common.loading')}>
      {Array.from({length: lineCount}, (_, index) => (
        <View key={index} style={[styles.line, {width: LINE_WIDTHS[index % LINE_WIDTHS.length]}]} />
      ))}
      {blockHeight > 0 && <View style={[styles.block, {height: blockHeight}]} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  skeleton: {gap: 12, paddingVertical: 4},
  line: {height: 14, borderRadius: radii.pill, backgroundColor: colors.divider},
  block: {borderRadius: radii.tile, backgroundColor: colors.divider},
});
