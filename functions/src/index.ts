import {initializeApp} from 'firebase-admin/app';
import {defineSecret, defineString} from 'firebase-functions/params';
import {createAccountFunctions} from './accountFunctions';
import {createSmtpSender} from './senders';
import {DEFAULT_HOURLY_LIMITS} from './signInCodes';

const codeHashKey = defineSecret('CODE_HASH_KEY');
const smtpUrl = defineSecret('SMTP_URL');
const mailFrom = defineString('MAIL_FROM', {description: 'Sender address of sign-in emails'});

initializeApp();

// No SMS vendor is chosen. Passing an `smsSender` here turns phone sign-in on.
export const {requestCode, verifyCode, deleteAccount, checkDeletion} = createAccountFunctions({
  emailSender: createSmtpSender(() => ({url: smtpUrl.value(), from: mailFrom.value()})),
  hourlyLimits: DEFAULT_HOURLY_LIMITS,
  getHashKey: () => codeHashKey.value(),
  secrets: [codeHashKey, smtpUrl],
});

export {purgeRun} from './purgeRun';
