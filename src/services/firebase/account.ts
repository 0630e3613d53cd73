import type {SignInTarget} from '../../domain/account/signInInput';
import type {CodeRefusal, RequestCodeResponse} from '../../domain/account/signInProtocol';
import type {Unsubscribe} from '../../utils/emitter';

export type SignInResult =
  {status: 'signedIn'; userId: string} | {status: 'disabled'} | CodeRefusal;

/** A refusal is a result. A method rejects only if the server is unreachable or fails. */
export interface AccountApi {
  /** False in a build that has no Firebase project configured. */
  isAvailable: boolean;
  requestCode(target: SignInTarget): Promise<RequestCodeResponse>;
  signInWithCode(target: SignInTarget, code: string): Promise<SignInResult>;
  /** Calls `listener` once the stored session has been read, then on each change. */
  subscribeToSession(listener: (userId: string | null) => void): Unsubscribe;
  /** Asks the server whether the session is still valid. A revoked one ends. */
  refreshSession(): Promise<void>;
  signOut(): Promise<void>;
  /**
   * Removes the user's cloud data and Auth user, and can be repeated. `signInRequired`: the session
   * has ended and the account still exists.
   */
  deleteAccount(userId: string): Promise<'deleted' | 'signInRequired'>;
}
