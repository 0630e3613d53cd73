import {memo, useId} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import type {GradientStop} from '../theme';

interface GradientProps {
  stops: GradientStop[];
  style?: StyleProp<ViewStyle>;
}

/** A top-to-bottom gradient that fills its parent, behind the parent's later children. */
export const Gradient = memo(function Gradient({stops, style}: GradientProps) {
  const gradientId = `gradient${useId().replace(/\W/g, '')}`;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.gradient, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            {stops.map(({offset, color}) => (
              <Stop key={offset} offset={offset} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  gradient: {pointerEvents: 'none'},
});
