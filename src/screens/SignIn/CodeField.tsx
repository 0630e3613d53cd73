import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {Text} from '../../components/Text';
import {applyCodeEdit, CODE_LENGTH} from '../../domain/account/signInInput';
import {CODE_LIFETIME_MIN} from '../../domain/account/signInProtocol';
import {colors, MAX_FONT_SCALE, radii, sizes, spacing} from '../../theme';

interface CodeFieldProps {
  code: string;
  error: string | null;
  onChange(code: string): void;
}

/** One invisible input lies over the digit cells, so paste and autofill work as in any field. */
export function CodeField({code, error, onChange}: CodeFieldProps) {
  const {t} = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(code.length, CODE_LENGTH - 1);
  const message = error ?? t('account.code.hint', {count: CODE_LIFETIME_MIN});
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label">
        {t('account.code.label')}
      </Text>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({length: CODE_LENGTH}, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                error !== null && styles.invalidCell,
                isFocused && index === activeIndex && styles.activeCell,
              ]}>
              <Text variant="title" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {code[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          autoFocus
          caretHidden
          aria-label={t('account.code.label')}
          accessibilityHint={message}
          autoComplete="one-time-code"
          keyboardType="number-pad"
          value={code}
          onChangeText={text => onChange(applyCodeEdit(code, text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
      <Text
        role={error === null ? undefined : 'alert'}
        aria-live="polite"
        variant="caption"
        color={error === null ? 'textSecondary' : 'error'}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.xs},
  cells: {flexDirection: 'row', gap: spacing.sm},
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: sizes.button,
    borderWidth: 2,
    borderColor: colors.divider,
    borderRadius: radii.tile - spacing.xs,
    backgroundColor: colors.background,
  },
  invalidCell: {borderColor: colors.error, backgroundColor: colors.errorTint},
  activeCell: {borderColor: colors.primary, backgroundColor: colors.surface},
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: {position: 'absolute', inset: 0, opacity: 0.02, color: colors.transparent},
});
