import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {colors} from '../../theme';

const WAVE_COUNT = 5;

/** The path of a foot through one stride, repeated lower and fainter. */
function createWavePath(index: number) {
  const peakY = 12 + index * 22;
  const troughY = 104 + index * 7;
  return [
    `M0 ${160 - index * 4}`,
    `C55 ${140 - index * 2} 80 ${peakY} 152 ${peakY}`,
    `S280 ${troughY} 340 ${troughY}`,
    `Q368 ${troughY} 390 ${88 + index * 11}`,
  ].join(' ');
}

/** Fills the height that the screen has to spare. */
export function StrideWaves() {
  return (
    <View aria-hidden style={styles.waves}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 390 176" preserveAspectRatio="none">
          {Array.from({length: WAVE_COUNT}, (_, index) => (
            <Path
              key={index}
              d={createWavePath(index)}
              fill="none"
              stroke={colors.onDark}
              strokeOpacity={0.6 - index * 0.09}
              strokeWidth={index === 0 ? 3 : 1.2}
            />
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  waves: {flexGrow: 3, minHeight: 48, maxHeight: 220},
});
