import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {HttpsError, onCall, type CallableOptions} from 'firebase-functions/https';
import {error as logError} from 'firebase-functions/logger';
import {object, string, type Schema} from 'yup';
import {SIGN_IN_CHANNELS} from '../../src/domain/account/signInInput';
import {createAccountStore} from './accounts';
import {getCallerAddress} from './callerAddress';
import type {EmailSender, SmsSender} from './senders';
import {createSignIn} from './signIn';
import {createCodeStore, type HourlyLimits} from './signInCodes';

const MAX_FIELD_LENGTH = 1000;
const DELETION_TIMEOUT_S = 540;
const USER_ID_PATTERN = /^[A-Za-z0-9]{1,128}$/;

const targetSchema = object({
  channel: string().oneOf(SIGN_IN_CHANNELS).required(),
  address: string().max(MAX_FIELD_LENGTH).required(),
}).required();
const verificationSchema = targetSchema.shape({code: string().max(MAX_FIELD_LENGTH).required()});
const deletionCheckSchema = object({
  userId: string().matches(USER_ID_PATTERN).required(),
}).required();

export interface AccountFunctionOptions {
  emailSender: EmailSender;
  /** Without one, a phone sign-in is refused with `smsUnavailable`. */
  smsSender?: SmsSender;
  hourlyLimits: HourlyLimits;
  getHashKey(): string;
  /** The secrets that `getHashKey` and the senders read. */
  secrets?: CallableOptions['secrets'];
}

function validateData<Data>(schema: Schema<Data>, data: unknown) {
  return schema.validate(data, {strict: true}).catch((error: Error) => {
    throw new HttpsError('invalid-argument', error.message);
  });
}

export function createAccountFunctions(options: AccountFunctionOptions) {
  const {emailSender, smsSender, hourlyLimits, secrets = []} = options;
  const getAccountStore = () => createAccountStore(getAuth(), getFirestore());
  const getSignIn = () =>
    createSignIn({
      codeStore: createCodeStore({
        firestore: getFirestore(),
        hashKey: options.getHashKey(),
        hourlyLimits,
        getTimeMs: Date.now,
      }),
      accountStore: getAccountStore(),
      emailSender,
      smsSender,
      onDeliveryError: error => logError('Sign-in code delivery failed', error),
    });

  return {
    requestCode: onCall({secrets}, async ({data, rawRequest}) =>
      getSignIn().requestCode(
        await validateData(targetSchema, data),
        getCallerAddress(rawRequest.get('x-forwarded-for')),
      ),
    ),
    verifyCode: onCall({secrets}, async ({data}) =>
      getSignIn().verifyCode(await validateData(verificationSchema, data)),
    ),
    deleteAccount: onCall({timeoutSeconds: DELETION_TIMEOUT_S}, async ({auth}) => {
      if (!auth) {
        throw new HttpsError('unauthenticated', 'deleteAccount requires an ID token');
      }
      await getAccountStore().deleteAccount(auth.uid);
    }),
    // Needs no ID token, since a deleted account has none. A user ID is random and names nobody.
    checkDeletion: onCall(async ({data}) => {
      const {userId} = await validateData(deletionCheckSchema, data);
      return {isDeleted: await getAccountStore().isAccountDeleted(userId)};
    }),
  };
}
