import {string} from 'yup';
import {i18n} from '../i18n';

export type NumberError = 'empty' | 'invalid' | 'ambiguous' | 'fractional';
export type ParsedNumber = {value: number; error: null} | {value: null; error: NumberError};

export interface NumberFormat {
  /** In a whole-number field, "1,600" and "1.600" both mean 1600. */
  isInteger?: boolean;
}

const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,' ])\d{3}(\1\d{3})*$/;
const GROUPED_DECIMAL = /^[1-9]\d{0,2}([.,' ])\d{3}(\1\d{3})*(?!\1)[.,]\d+$/;
const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
const AMBIGUOUS = /^[1-9]\d{0,2},\d{3}$/;

/** Maps full-width digits and punctuation to ASCII, and any run of spaces to one space. */
export function normalizeTypedText(text: string) {
  return text.normalize('NFKC').replace(/。/g, '.').replace(/’/g, "'").replace(/\s+/g, ' ').trim();
}

function readMagnitude(text: string, isInteger: boolean) {
  if (DECIMAL.test(text) && !(isInteger && GROUPED_INTEGER.test(text))) {
    return Number(text.replace(',', '.'));
  }
  if (GROUPED_INTEGER.test(text)) {
    return Number(text.replace(/\D/g, ''));
  }
  if (GROUPED_DECIMAL.test(text)) {
    return Number(text.replace(/\D(?=.*\D)/g, '').replace(',', '.'));
  }
  return NaN;
}

export function parseNumber(text: string, {isInteger = false}: NumberFormat = {}): ParsedNumber {
  const normalizedText = normalizeTypedText(text);
  if (normalizedText === '') {
    return {value: null, error: 'empty'};
  }
  const unsignedText = normalizedText.replace(/^[+-]/, '');
  if (!isInteger && AMBIGUOUS.test(unsignedText)) {
    return {value: null, error: 'ambiguous'};
  }
  const magnitude = readMagnitude(unsignedText, isInteger);
  if (!Number.isFinite(magnitude)) {
    return {value: null, error: 'invalid'};
  }
  if (isInteger && !Number.isInteger(magnitude)) {
    return {value: null, error: 'fractional'};
  }
  return {value: normalizedText.startsWith('-') ? -magnitude : magnitude, error: null};
}

export interface NumberRules extends NumberFormat {
  min: number;
  max: number;
  isOptional?: boolean;
  /** Replaces the default "Enter a number from min to max." */
  rangeMessage?: string;
}

/** Returns the message to show beside the field, or null if `text` satisfies `rules`. */
export function getNumberError(text: string, rules: NumberRules): string | null {
  const {min, max} = rules;
  const {value, error} = parseNumber(text, rules);
  switch (error) {
    case null:
      return value >= min && value <= max
        ? null
        : (rules.rangeMessage ?? i18n.t('common.number.outOfRange', {min, max}));
    case 'empty':
      return rules.isOptional ? null : i18n.t('common.number.empty');
    case 'invalid':
      return i18n.t('common.number.invalid', {example: Math.round((min + max) / 2)});
    case 'fractional':
      return i18n.t('common.number.fractional');
    case 'ambiguous': {
      const typedText = normalizeTypedText(text);
      return i18n.t('common.number.ambiguous', {
        text: typedText,
        whole: typedText.replace(',', ''),
        decimal: Number(typedText.replace(',', '.')),
      });
    }
  }
}

/** Validates a number field's text. Read the value with `parseNumber` on submit. */
export function createNumberSchema(rules: NumberRules) {
  return string().test('number', (text, context) => {
    const message = getNumberError(text ?? '', rules);
    return message === null || context.createError({message: () => message});
  });
}
