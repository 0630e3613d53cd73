import {FirebaseError} from 'firebase/app';
import {AuthErrorCodes, onAuthStateChanged, signInWithCustomToken, signOut} from 'firebase/auth';
import {httpsCallable} from 'firebase/functions';
import type {SignInTarget} from '../../domain/account/signInInput';
import type {
  RequestCodeResponse,
  VerifyCodeRequest,
  VerifyCodeResponse,
} from '../../domain/account/signInProtocol';
import type {AccountApi} from './account';
import type {FirebaseClient} from './firebaseClient';

const CALL_TIMEOUT_MS = 30_000;
const DELETION_TIMEOUT_MS = 120_000;

/** The SDK ends a session itself for a disabled user or an expired token, but not for these. */
const INVALID_SESSION_CODES = ['auth/invalid-refresh-token', AuthErrorCodes.INVALID_AUTH];

function hasErrorCode(error: unknown, codes: string[]) {
  return error instanceof FirebaseError && codes.includes(error.code);
}

export function createAccountApi({auth, functions}: FirebaseClient): AccountApi {
  const callRequestCode = httpsCallable<SignInTarget, RequestCodeResponse>(
    functions,
    'requestCode',
    {timeout: CALL_TIMEOUT_MS},
  );
  const callVerifyCode = httpsCallable<VerifyCodeRequest, VerifyCodeResponse>(
    functions,
    'verifyCode',
    {timeout: CALL_TIMEOUT_MS},
  );
  const callDeleteAccount = httpsCallable(functions, 'deleteAccount', {
    timeout: DELETION_TIMEOUT_MS,
  });
  const callCheckDeletion = httpsCallable<{userId: string}, {isDeleted: boolean}>(
    functions,
    'checkDeletion',
    {timeout: CALL_TIMEOUT_MS},
  );

  async function refreshSession() {
    try {
      await auth.currentUser?.reload();
    } catch (error) {
      if (hasErrorCode(error, INVALID_SESSION_CODES)) {
        await signOut(auth);
      } else if (auth.currentUser) {
        throw error;
      }
    }
  }

  async function deleteAccount(userId: string) {
    const hasSession = () => auth.currentUser?.uid === userId;
    await auth.authStateReady();
    if (hasSession()) {
      try {
        await callDeleteAccount();
        return 'deleted';
      } catch (error) {
        await refreshSession();
        if (hasSession()) {
          throw error;
        }
      }
    }
    // A deletion whose reply was lost ends the session, but so does any Auth error at launch.
    const {data} = await callCheckDeletion({userId});
    return data.isDeleted ? 'deleted' : 'signInRequired';
  }

  return {
    isAvailable: true,
    requestCode: async target => (await callRequestCode(target)).data,
    async signInWithCode(target, code) {
      const {data} = await callVerifyCode({...target, code});
      if (data.status !== 'verified') {
        return data;
      }
      try {
        const {user} = await signInWithCustomToken(auth, data.customToken);
        return {status: 'signedIn', userId: user.uid};
      } catch (error) {
        if (hasErrorCode(error, [AuthErrorCodes.USER_DISABLED])) {
          return {status: 'disabled'};
        }
        throw error;
      }
    },
    subscribeToSession: listener => onAuthStateChanged(auth, user => listener(user?.uid ?? null)),
    refreshSession,
    signOut: () => signOut(auth),
    deleteAccount,
  };
}
