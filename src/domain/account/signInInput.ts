import {parseDigits, parsePhoneNumberFromString} from 'libphonenumber-js';
import {string} from 'yup';

export const CODE_LENGTH = 6;
/** The longest address that SMTP carries (RFC 5321). */
const MAX_TARGET_LENGTH = 254;

export const SIGN_IN_CHANNELS = ['email', 'phone'] as const;
export type SignInChannel = (typeof SIGN_IN_CHANNELS)[number];

export interface SignInTarget {
  channel: SignInChannel;
  /** A lowercase email address, or a phone number in E.164 format. */
  address: string;
}

export type TargetProblem = 'empty' | 'invalid' | 'missingCountryCode';
export type ParsedTarget = {target: SignInTarget} | {problem: TargetProblem};

/** yup alone accepts misplaced dots and a domain without a top-level part. */
const emailSchema = string()
  .email()
  .matches(/^[^.]+(\.[^.]+)*@.+\.[a-z][a-z0-9-]+$/);

/**
 * Converts full-width characters, Arabic digits and the CJK full stop, and drops the invisible
 * characters that a copied contact carries.
 */
function normalizeText(text: string) {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, digit => parseDigits(digit))
    .replace(/\u3002/g, '.')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, '')
    .trim();
}

function parseEmailAddress(text: string): ParsedTarget {
  const address = text.toLowerCase();
  return emailSchema.isValidSync(address)
    ? {target: {channel: 'email', address}}
    : {problem: 'invalid'};
}

function parsePhoneNumber(text: string): ParsedTarget {
  const compactText = text.replace(/[\s()[\]./\u2010-\u2015\u2212-]/g, '').replace(/^00/, '+');
  if (/^\d+$/.test(compactText)) {
    return {problem: 'missingCountryCode'};
  }
  const phoneNumber = parsePhoneNumberFromString(compactText, {extract: false});
  return phoneNumber?.isValid() && !phoneNumber.ext
    ? {target: {channel: 'phone', address: phoneNumber.number}}
    : {problem: 'invalid'};
}

/** The form and the server both use this, so one person always maps to one account. */
export function parseSignInTarget(channel: SignInChannel, typedText: string): ParsedTarget {
  const text = normalizeText(typedText);
  if (text === '') {
    return {problem: 'empty'};
  }
  if (text.length > MAX_TARGET_LENGTH) {
    return {problem: 'invalid'};
  }
  return channel === 'email' ? parseEmailAddress(text) : parsePhoneNumber(text);
}

export function formatSignInTarget({channel, address}: SignInTarget) {
  return channel === 'phone'
    ? (parsePhoneNumberFromString(address)?.formatInternational() ?? address)
    : address;
}

/** Returns at most `CODE_LENGTH` digits from a typed code, or from a whole pasted message. */
export function extractCodeDigits(typedText: string) {
  const text = normalizeText(typedText);
  const completeCode = /(?:^|\D)(\d{3}[\s-]?\d{3})(?!\d)/.exec(text)?.[1];
  return (completeCode ?? text).replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** Like `extractCodeDigits`, but a whole code that is pasted after `previousCode` replaces it. */
export function applyCodeEdit(previousCode: string, fieldText: string) {
  const appendedText = fieldText.startsWith(previousCode)
    ? fieldText.slice(previousCode.length)
    : '';
  const appendedCode = extractCodeDigits(appendedText);
  return appendedCode.length === CODE_LENGTH ? appendedCode : extractCodeDigits(fieldText);
}
