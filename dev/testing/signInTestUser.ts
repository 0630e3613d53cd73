import {signedIn} from '../../src/core/account/account.slice';
import {getFakeUserId} from '../standIns/fakeAccountApi';
import {flushPromises} from '../standIns/simulatedClock';
import {createTestCore, type TestCore} from './createTestCore';

/** Puts `core` in the state that a completed sign-in leaves. Returns the user ID. */
export async function signInTestUser(core: TestCore, email = 'runner@example.com') {
  const userId = getFakeUserId(email);
  core.services.accountApi.setSession(userId);
  core.dispatch(signedIn({userId, target: {channel: 'email', address: email}}));
  await flushPromises();
  return userId;
}

export async function createSignedInTestCore(email?: string) {
  const core = await createTestCore();
  return {...core, userId: await signInTestUser(core, email)};
}
