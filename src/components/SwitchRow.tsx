import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {colors, radii} from '../theme';
import {ListRow, type ListRowProps} from './ListRow';
import {Touchable} from './Touchable';

const TRACK_WIDTH = 50;
const THUMB_SIZE = 24;
const THUMB_MARGIN = 3;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_MARGIN;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, which makes it one large target and one screen reader stop. */
export function SwitchRow({value, onChange, isDisabled, ...rowProps}: SwitchRowProps) {
  const thumbStyle = useAnimatedStyle(
    () => ({transform: [{translateX: withTiming(value ? THUMB_TRAVEL : 0, {duration: 150})}]}),
    [value],
  );
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}>
      <ListRow
        {...rowProps}
        trailing={
          <View style={[styles.track, value && styles.activeTrack]}>
            <Animated.View style={[styles.thumb, thumbStyle]} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: TRACK_WIDTH,
    padding: THUMB_MARGIN,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  activeTrack: {backgroundColor: colors.primary},
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
