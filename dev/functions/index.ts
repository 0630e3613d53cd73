import {initializeApp} from 'firebase-admin/app';
import {createAccountFunctions} from '../../functions/src/accountFunctions';
import {createSmtpSender} from '../../functions/src/senders';
import {DEFAULT_HOURLY_LIMITS} from '../../functions/src/signInCodes';
import {getPortOffset} from '../portOffset';
import {getPorts, LOOPBACK_HOST} from '../ports';
import {createFakeSmsSender} from './fakeSmsSender';

const ports = getPorts(getPortOffset());

initializeApp();

export const {requestCode, verifyCode, deleteAccount, checkDeletion} = createAccountFunctions({
  emailSender: createSmtpSender(() => ({
    url: `smtp://${LOOPBACK_HOST}:${ports.smtp}`,
    from: 'Instep <sign-in@instep.example>',
  })),
  smsSender: createFakeSmsSender(ports),
  // Every local client has the same caller address.
  hourlyLimits: {...DEFAULT_HOURLY_LIMITS, perCaller: 10_000},
  getHashKey: () => 'development-hash-key',
});

export {purgeRun} from '../../functions/src/purgeRun';
