import {signedIn} from '../../src/core/account/account.slice';
import {getFakeUserId} from '../standIns/fakeAccountApi';
import {flushPromises} from '../standIns/simulatedClock';
import type {TestCore} from './createTestCore';

/** Puts `core` in the state that a completed sign-in leaves. Returns the user ID. */
export async function signInTestUser(core: TestCore, email = 'runner@example.com') {
  const userId = getFakeUserId(email);
  core.services.accountApi.setSession(userId);
  core.dispatch(signedIn({userId, target: {channel: 'email', address: email}}));
  await flushPromises();
  return userId;
}
