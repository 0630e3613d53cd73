import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {Touchable} from '../../components/Touchable';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {colors, radii, sizes, spacing} from '../../theme';
import {IsOnScreenContext} from './useLiveValue';

const SNAP_DURATION_MS = 220;
/** A released swipe is projected this far ahead at its velocity, so that a flick turns the page. */
const PROJECTION_S = 0.25;
const MIN_SWIPE_FRACTION = 0.25;

export interface Page {
  label: string;
  content: ReactNode;
}

export function Pager({pages}: {pages: Page[]}) {
  const [{width}, handleLayout] = useLayoutSize();
  const [pageIndex, setPageIndex] = useState(0);
  const [isSwiping, setIsSwiping] = useState(false);
  // In pages, so 0.5 is halfway between the first two.
  const position = useSharedValue(0);
  const lastIndex = pages.length - 1;

  function showPage(index: number) {
    const boundedIndex = Math.min(lastIndex, Math.max(0, index));
    position.set(withTiming(boundedIndex, {duration: SNAP_DURATION_MS}));
    setPageIndex(boundedIndex);
    setIsSwiping(false);
  }

  const swipeGesture = usePanGesture({
    testID: 'page-swipe',
    activeOffsetX: [-12, 12],
    onActivate: () => {
      'worklet';
      scheduleOnRN(setIsSwiping, true);
    },
    onUpdate: ({translationX}) => {
      'worklet';
      position.set(Math.min(lastIndex, Math.max(0, pageIndex - translationX / width)));
    },
    onDeactivate: ({translationX, velocityX}) => {
      'worklet';
      const distance = translationX + velocityX * PROJECTION_S;
      const isPageTurned = Math.abs(distance) > width * MIN_SWIPE_FRACTION;
      scheduleOnRN(showPage, pageIndex - (isPageTurned ? Math.sign(distance) : 0));
    },
  });
  const stripStyle = useAnimatedStyle(
    () => ({transform: [{translateX: -position.get() * width}]}),
    [position, width],
  );

  return (
    <>
      <GestureDetector gesture={swipeGesture}>
        <View collapsable={false} onLayout={handleLayout} style={styles.viewport}>
          <Animated.View style={[styles.strip, {width: `${pages.length * 100}%`}, stripStyle]}>
            {pages.map(({label, content}, index) => (
              <View key={label} aria-hidden={index !== pageIndex} style={styles.page}>
                <IsOnScreenContext value={isSwiping || index === pageIndex}>
                  {content}
                </IsOnScreenContext>
              </View>
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      <View role="tablist" style={styles.dots}>
        {pages.map(({label}, index) => (
          <Touchable
            key={label}
            role="tab"
            aria-label={label}
            aria-selected={index === pageIndex}
            onPress={() => showPage(index)}
            style={styles.dotTarget}>
            <View style={[styles.dot, index === pageIndex && styles.selectedDot]} />
          </Touchable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  viewport: {flex: 5, maxHeight: 280, overflow: 'hidden'},
  strip: {flex: 1, flexDirection: 'row'},
  page: {flex: 1, paddingHorizontal: spacing.md},
  dots: {flexDirection: 'row', justifyContent: 'center'},
  dotTarget: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    paddingTop: spacing.lg,
  },
  dot: {width: 32, height: 5, borderRadius: radii.pill, backgroundColor: colors.darkTrack},
  selectedDot: {backgroundColor: colors.onDark},
});
