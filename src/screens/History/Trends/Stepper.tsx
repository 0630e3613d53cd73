import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {colors, MAX_FONT_SCALE, radii} from '../../../theme';

interface Step {
  label: string;
  isDisabled: boolean;
  onPress(): void;
}

interface StepperProps {
  value: string;
  previous: Step;
  next: Step;
}

/** A value between the buttons that select the one before and after it. */
export function Stepper({value, previous, next}: StepperProps) {
  return (
    <View style={styles.stepper}>
      <IconButton icon="chevron-left" color="primary" {...previous} />
      <Text
        aria-live="polite"
        variant="label"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.value}>
        {value}
      </Text>
      <IconButton icon="chevron-right" color="primary" {...next} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.pill,
  },
  value: {flex: 1},
});
