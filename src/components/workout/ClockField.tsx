import {useField} from 'formik';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useUnits} from '../../hooks/useUnits';
import {spacing} from '../../theme';
import {getLongPaceUnit} from '../../utils/formatFigures';
import {Text} from '../Text';
import {TextField} from '../TextField';
import type {ClockText} from './clockForm';

const PARTS = [
  {part: 'minutes', unitKey: 'workouts.clock.minuteUnit'},
  {part: 'seconds', unitKey: 'workouts.clock.secondUnit'},
] as const;

/** Minutes and seconds, for the `ClockText` field `name` of the enclosing form. */
export function ClockField({name, label}: {name: string; label: string}) {
  const {t} = useTranslation();
  const [{value}, {error, touched}, {setValue}] = useField<ClockText>(name);
  const shownError = touched && error;
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label">
        {label}
      </Text>
      <View style={styles.row}>
        {PARTS.map(({part, unitKey}) => (
          <View key={part} style={styles.part}>
            <TextField
              isLabelHidden
              label={t(`workouts.clock.${part}`, {label})}
              unit={t(unitKey)}
              keyboardType="number-pad"
              selectTextOnFocus
              value={value[part]}
              onChangeText={text => setValue({...value, [part]: text})}
            />
          </View>
        ))}
      </View>
      {shownError ? (
        <Text role="alert" variant="caption" color="error">
          {shownError}
        </Text>
      ) : null}
    </View>
  );
}

/** For a form with the fields of `PaceRangeText`. */
export function PaceRangeFields() {
  const {t} = useTranslation();
  const unit = getLongPaceUnit(useUnits());
  return (
    <>
      <ClockField name="fastest" label={t('workouts.pace.fastest', {unit})} />
      <ClockField name="slowest" label={t('workouts.pace.slowest', {unit})} />
    </>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.xs},
  row: {flexDirection: 'row', gap: spacing.sm},
  part: {flex: 1},
});
