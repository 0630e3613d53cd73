import type {RequestCodeOutcome, SignInOutcome} from '../../core/account/signIn.thunks';
import {i18n} from '../../i18n';

export type Outcome = RequestCodeOutcome | SignInOutcome;

/** Whether repeating the same request can succeed. */
export function isRetryable(outcome: Outcome | null) {
  return ['offline', 'unreachable', 'deliveryFailed'].includes(outcome?.status ?? '');
}

/** The message about the code itself, shown beside the code field. */
export function getCodeError(outcome: Outcome | null): string | null {
  switch (outcome?.status) {
    case 'wrong':
      return i18n.t('account.code.wrong', {count: outcome.remainingAttemptCount});
    case 'expired':
    case 'exhausted':
      return i18n.t(`account.code.${outcome.status}`);
    default:
      return null;
  }
}

/** The message about any other refusal or failure, shown in a banner. */
export function getProblemMessage(outcome: Outcome | null): string | null {
  switch (outcome?.status) {
    case 'rateLimited':
      return i18n.t('account.problems.rateLimited', {count: Math.ceil(outcome.retryAfterS / 60)});
    case 'offline':
    case 'unreachable':
    case 'deliveryFailed':
    case 'invalidTarget':
    case 'smsUnavailable':
    case 'disabled':
    case 'recording':
    case 'operationPending':
      return i18n.t(`account.problems.${outcome.status}`);
    default:
      return null;
  }
}
