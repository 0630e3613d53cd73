import type {SignInTarget} from './signInInput';

export const CODE_LIFETIME_MIN = 10;
export const MAX_ATTEMPT_COUNT = 5;
export const RESEND_COOLDOWN_S = 30;

export interface VerifyCodeRequest extends SignInTarget {
  code: string;
}

/** `cooldown`: a code that is still valid was sent less than `RESEND_COOLDOWN_S` ago. */
export type RequestCodeResponse =
  | {status: 'sent' | 'cooldown' | 'rateLimited'; retryAfterS: number}
  | {status: 'invalidTarget' | 'smsUnavailable' | 'deliveryFailed'};

/** `expired` also answers a code that was already used or never requested. */
export type CodeRefusal =
  {status: 'wrong'; remainingAttemptCount: number} | {status: 'expired' | 'exhausted'};

export type VerifyCodeResponse = {status: 'verified'; customToken: string} | CodeRefusal;
