import {useEffect} from 'react';
import ContentLoader, {Rect} from 'react-content-loader/native';
import {useTranslation} from 'react-i18next';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {colors} from '../theme';

const LINE_HEIGHT = 14;
const LINE_SPACING = 26;
const LINE_WIDTHS = ['45%', '100%', '80%'];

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
  const linesHeight = lineCount * LINE_SPACING;
  return (
    <Animated.View
      style={pulseStyle}
      accessible
      role="progressbar"
      aria-label={t('common.loading')}>
      <ContentLoader
        animate={false}
        width="100%"
        height={linesHeight + blockHeight}
        backgroundColor={colors.divider}
        foregroundColor={colors.divider}>
        {Array.from({length: lineCount}, (_, index) => (
          <Rect
            key={index}
            y={index * LINE_SPACING + 4}
            width={LINE_WIDTHS[index % LINE_WIDTHS.length]}
            height={LINE_HEIGHT}
            rx={LINE_HEIGHT / 2}
          />
        ))}
        {blockHeight > 0 && <Rect y={linesHeight} width="100%" height={blockHeight} rx={16} />}
      </ContentLoader>
    </Animated.View>
  );
}
