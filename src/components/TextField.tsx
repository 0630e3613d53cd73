import {useState, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {colors, MAX_FONT_SCALE, radii, sizes, spacing, typography} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** For a field whose surroundings name it. Screen readers still get `label`. */
  isLabelHidden?: boolean;
  /** Takes formik's `touched.name && errors.name` as it is. */
  error?: string | false | null;
  /** Shown under the field while there is no error. */
  hint?: string;
  unit?: string;
  icon?: IconName;
  /** Shows "length / counterLimit". Only `maxLength` stops the typing. */
  counterLimit?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  unit,
  icon,
  counterLimit,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const {t} = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const message = error || hint;
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden variant="label">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          inputProps.multiline && styles.multilineBox,
          isFocused && styles.focusedBox,
          !!error && styles.invalidBox,
        ]}>
        {icon && <Icon name={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          accessibilityHint={message}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
        />
        {unit ? <Text color="textSecondary">{unit}</Text> : null}
      </View>
      {(!!message || counterLimit !== undefined) && (
        <View style={styles.footer}>
          <Text
            role={error ? 'alert' : undefined}
            aria-live="polite"
            variant="caption"
            color={error ? 'error' : 'textSecondary'}
            style={styles.message}>
            {message}
          </Text>
          {counterLimit !== undefined && (
            <Text variant="caption" color="textSecondary">
              {t('common.characterCount', {
                length: inputProps.value?.length ?? 0,
                maxLength: counterLimit,
              })}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.xs},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: 2,
    borderColor: colors.divider,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  multilineBox: {borderRadius: radii.tile},
  focusedBox: {borderColor: colors.primary, backgroundColor: colors.surface},
  invalidBox: {borderColor: colors.error},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - spacing.xs,
    padding: 0,
    color: colors.text,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    includeFontPadding: false,
  },
  multilineInput: {
    minHeight: 120,
    maxHeight: 200,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
  footer: {flexDirection: 'row', gap: spacing.md},
  message: {flex: 1},
});
