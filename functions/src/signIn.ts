import {
  extractCodeDigits,
  parseSignInTarget,
  type SignInTarget,
} from '../../src/domain/account/signInInput';
import {
  CODE_LIFETIME_MIN,
  RESEND_COOLDOWN_S,
  type RequestCodeResponse,
  type VerifyCodeRequest,
  type VerifyCodeResponse,
} from '../../src/domain/account/signInProtocol';
import type {AccountStore} from './accounts';
import type {EmailSender, SmsSender} from './senders';
import type {CodeStore} from './signInCodes';

interface SignInOptions {
  codeStore: CodeStore;
  accountStore: AccountStore;
  emailSender: EmailSender;
  smsSender?: SmsSender;
  onDeliveryError(error: unknown): void;
}

export function createSignIn(options: SignInOptions) {
  const {codeStore, accountStore, emailSender, smsSender} = options;

  async function deliverCode({channel, address: to}: SignInTarget, code: string) {
    const subject = `${code} is your Instep code`;
    const text = `${subject}. It expires in ${CODE_LIFETIME_MIN} minutes.`;
    if (channel === 'phone') {
      await smsSender?.sendSms({to, text});
    } else {
      const advice = 'If you did not ask for it, you can ignore this email. Never share the code.';
      await emailSender.sendEmail({to, subject, text: `${text}\n\n${advice}\n`});
    }
  }

  /** Never reads the accounts, so neither the answer nor its timing shows whether one exists. */
  async function requestCode(
    request: SignInTarget,
    callerAddress: string,
  ): Promise<RequestCodeResponse> {
    const parsed = parseSignInTarget(request.channel, request.address);
    if ('problem' in parsed) {
      return {status: 'invalidTarget'};
    }
    const {target} = parsed;
    if (target.channel === 'phone' && !smsSender) {
      return {status: 'smsUnavailable'};
    }
    const result = await codeStore.issueCode(target.address, callerAddress);
    if (result.status !== 'issued') {
      return result;
    }
    try {
      await deliverCode(target, result.code);
    } catch (error) {
      options.onDeliveryError(error);
      await codeStore.discardCode(target.address);
      return {status: 'deliveryFailed'};
    }
    return {status: 'sent', retryAfterS: RESEND_COOLDOWN_S};
  }

  async function verifyCode(request: VerifyCodeRequest): Promise<VerifyCodeResponse> {
    const parsed = parseSignInTarget(request.channel, request.address);
    if ('problem' in parsed) {
      return {status: 'expired'};
    }
    const code = extractCodeDigits(request.code);
    const result = await codeStore.redeemCode(parsed.target.address, code);
    if (result.status !== 'redeemed') {
      return result;
    }
    return {status: 'verified', customToken: await accountStore.createSignInToken(parsed.target)};
  }

  return {requestCode, verifyCode};
}
