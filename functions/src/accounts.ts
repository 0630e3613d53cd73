import {FirebaseAuthError, type Auth} from 'firebase-admin/auth';
import {FieldValue, type Firestore} from 'firebase-admin/firestore';
import type {SignInTarget} from '../../src/domain/account/signInInput';
import {DEFAULT_PROFILE} from '../../src/domain/profile/profile';

const DELETE_PAGE_SIZE = 400;

/** `updatedAt` is 0, so that any profile edit made as a guest wins over these values. */
const INITIAL_PROFILE = {...DEFAULT_PROFILE, updatedAt: 0};

function ignoreMissingUser(error: unknown) {
  if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') {
    return null;
  }
  throw error;
}

export function createAccountStore(auth: Auth, firestore: Firestore) {
  async function findOrCreateAuthUser({channel, address}: SignInTarget) {
    if (channel === 'email') {
      const user = await auth.getUserByEmail(address).catch(ignoreMissingUser);
      return user ?? auth.createUser({email: address, emailVerified: true});
    }
    const user = await auth.getUserByPhoneNumber(address).catch(ignoreMissingUser);
    return user ?? auth.createUser({phoneNumber: address});
  }

  /** Creates the account if `target` has none. */
  async function createSignInToken(target: SignInTarget) {
    const {uid} = await findOrCreateAuthUser(target);
    const reference = firestore.doc(`users/${uid}`);
    await firestore.runTransaction(async transaction => {
      if (!(await transaction.get(reference)).exists) {
        transaction.create(reference, {
          ...INITIAL_PROFILE,
          authId: uid,
          role: 'runner',
          plan: 'free',
          createdAt: FieldValue.serverTimestamp(),
        });
      }
    });
    return auth.createCustomToken(uid);
  }

  async function deleteFeedback(userId: string) {
    const query = firestore.collection('feedback').where('userId', '==', userId);
    let page;
    do {
      page = await query.select().limit(DELETE_PAGE_SIZE).get();
      const batch = firestore.batch();
      page.forEach(snapshot => batch.delete(snapshot.ref));
      await batch.commit();
    } while (page.size === DELETE_PAGE_SIZE);
  }

  /**
   * The user document goes first, because the rules then refuse every further write. The Auth user
   * goes last, so that the caller can repeat an interrupted deletion.
   */
  async function deleteAccount(userId: string) {
    const reference = firestore.doc(`users/${userId}`);
    await reference.delete();
    await firestore.recursiveDelete(reference);
    await deleteFeedback(userId);
    await auth.deleteUser(userId).catch(ignoreMissingUser);
  }

  async function isAccountDeleted(userId: string) {
    const [user, snapshot] = await Promise.all([
      auth.getUser(userId).catch(ignoreMissingUser),
      firestore.doc(`users/${userId}`).get(),
    ]);
    return user === null && !snapshot.exists;
  }

  return {createSignInToken, deleteAccount, isAccountDeleted};
}

export type AccountStore = ReturnType<typeof createAccountStore>;
