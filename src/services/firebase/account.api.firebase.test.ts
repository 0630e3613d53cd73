import {httpsCallable} from 'firebase/functions';
import {fetchLatestCode} from '../../../dev/emulators/inboxClient';
import {
  createSignedInClient,
  createTestClient,
  createUniqueEmail,
  getAdminAuth,
  getAdminFirestore,
} from '../../../dev/emulators/testClients';
import {getPortOffset} from '../../../dev/portOffset';
import {getPorts} from '../../../dev/ports';

async function signIn(target) {
  const {accountApi} = createTestClient();
  await accountApi.requestCode(target);
  const code = await fetchLatestCode(getPorts(getPortOffset()), target.address);
  return accountApi.signInWithCode(target, code);
}

test('signs a second phone in to the same account', async () => {
  const {email, userId} = await createSignedInClient();

  expect(await signIn({channel: 'email', address: email})).toEqual({status: 'signedIn', userId});
});

test('signs in with a code sent by SMS', async () => {
  const {userId} = await signIn({channel: 'phone', address: '+442079460123'});

  expect((await getAdminAuth().getUser(userId)).phoneNumber).toBe('+442079460123');
});

test('reports a disabled account', async () => {
  const email = createUniqueEmail();
  await getAdminAuth().createUser({email, disabled: true});

  expect(await signIn({channel: 'email', address: email})).toEqual({status: 'disabled'});
});

test('keeps a valid session at a refresh', async () => {
  const {accountApi, auth, userId} = await createSignedInClient();

  await accountApi.refreshSession();

  expect(auth.currentUser.uid).toBe(userId);
});

test.each([
  ['disabled', userId => getAdminAuth().updateUser(userId, {disabled: true})],
  ['deleted', userId => getAdminAuth().deleteUser(userId)],
])('ends the session of a %s user at a refresh', async (_, revokeSession) => {
  const {accountApi, auth, userId} = await createSignedInClient();
  await revokeSession(userId);

  await accountApi.refreshSession();

  expect(auth.currentUser).toBeNull();
});

test('repeats a deletion with the token of the deleted account', async () => {
  const {accountApi, userId} = await createSignedInClient();
  await accountApi.deleteAccount(userId);

  await accountApi.deleteAccount(userId);

  expect((await getAdminFirestore().doc(`users/${userId}`).get()).exists).toBe(false);
});

test('refuses a deletion from a signed-out caller', async () => {
  const callDeleteAccount = httpsCallable(createTestClient().functions, 'deleteAccount');

  await expect(callDeleteAccount()).rejects.toMatchObject({code: 'functions/unauthenticated'});
});

test('confirms a deletion after the session has ended', async () => {
  const {accountApi, userId} = await createSignedInClient();
  await accountApi.deleteAccount(userId);
  await accountApi.refreshSession();

  expect(await accountApi.deleteAccount(userId)).toBe('deleted');
});

test('requires a sign-in to delete an account whose session has ended', async () => {
  const {accountApi, userId} = await createSignedInClient();
  await accountApi.signOut();

  expect(await accountApi.deleteAccount(userId)).toBe('signInRequired');
});

test.each([
  ['no data', null],
  ['an unknown channel', {channel: 'fax', address: '1'}],
  ['an oversized address', {channel: 'email', address: 'a'.repeat(100_000)}],
])('refuses a code request with %s', async (_, data) => {
  const callRequestCode = httpsCallable(createTestClient().functions, 'requestCode');

  await expect(callRequestCode(data)).rejects.toMatchObject({code: 'functions/invalid-argument'});
});
