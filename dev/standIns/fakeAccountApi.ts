import type {SignInTarget} from '../../src/domain/account/signInInput';
import {
  MAX_ATTEMPT_COUNT,
  RESEND_COOLDOWN_S,
  type RequestCodeResponse,
} from '../../src/domain/account/signInProtocol';
import type {AccountApi} from '../../src/services/firebase/account';
import {createEmitter} from '../../src/utils/emitter';

export const FAKE_CODE = '246810';

export function getFakeUserId(address: string) {
  return `user-${address}`;
}

/**
 * The SDK and the account functions in memory. A new instance reports nothing about its session
 * until one is set, so a test core that restarts with a new instance stays signed in.
 */
export function createFakeAccountApi() {
  const sessionChanges = createEmitter<string | null>();
  const attemptCounts = new Map<string, number>();
  const requestedTargets: SignInTarget[] = [];
  const deletedUserIds: string[] = [];
  const faults = {
    isUnreachable: false,
    /** `deleteAccount` takes effect, but its caller sees a failure. */
    isDeletionReplyLost: false,
    requestRefusal: null as RequestCodeResponse | null,
  };
  let sessionUserId: string | null | undefined;
  let isSessionRevoked = false;

  function assertReachable() {
    if (faults.isUnreachable) {
      throw new Error('functions/internal');
    }
  }

  function setSession(userId: string | null) {
    sessionUserId = userId;
    isSessionRevoked = false;
    sessionChanges.emit(userId);
  }

  const api: AccountApi = {
    isAvailable: true,
    async requestCode(target) {
      assertReachable();
      if (faults.requestRefusal) {
        return faults.requestRefusal;
      }
      requestedTargets.push(target);
      attemptCounts.set(target.address, 0);
      return {status: 'sent', retryAfterS: RESEND_COOLDOWN_S};
    },
    async signInWithCode({address}, code) {
      assertReachable();
      const attemptCount = attemptCounts.get(address);
      if (attemptCount === undefined) {
        return {status: 'expired'};
      }
      if (code === FAKE_CODE && attemptCount < MAX_ATTEMPT_COUNT) {
        attemptCounts.delete(address);
        const firstUserId = getFakeUserId(address);
        const userId = deletedUserIds.includes(firstUserId) ? `${firstUserId}-2` : firstUserId;
        setSession(userId);
        return {status: 'signedIn', userId};
      }
      attemptCounts.set(address, attemptCount + 1);
      const remainingAttemptCount = MAX_ATTEMPT_COUNT - attemptCount - 1;
      return remainingAttemptCount > 0
        ? {status: 'wrong', remainingAttemptCount}
        : {status: 'exhausted'};
    },
    subscribeToSession(listener) {
      void Promise.resolve().then(() => sessionUserId !== undefined && listener(sessionUserId));
      return sessionChanges.subscribe(listener);
    },
    async refreshSession() {
      assertReachable();
      if (isSessionRevoked) {
        setSession(null);
      }
    },
    signOut: async () => setSession(null),
    async deleteAccount(userId) {
      assertReachable();
      if (sessionUserId !== userId) {
        return deletedUserIds.includes(userId) ? 'deleted' : 'signInRequired';
      }
      deletedUserIds.push(userId);
      isSessionRevoked = true;
      if (faults.isDeletionReplyLost) {
        throw new Error('functions/deadline-exceeded');
      }
      return 'deleted';
    },
  };

  return {
    ...api,
    faults,
    requestedTargets,
    deletedUserIds,
    setSession,
    getSessionUserId: () => sessionUserId,
    expireCodes: () => attemptCounts.clear(),
    /** The app learns of it at its next `refreshSession`. */
    revokeSession() {
      isSessionRevoked = true;
    },
  };
}
