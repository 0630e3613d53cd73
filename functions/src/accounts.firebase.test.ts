import {createUniqueEmail, getAdminAuth, getAdminFirestore} from '../../dev/emulators/testClients';
import {createAccountStore} from './accounts';

const firestore = getAdminFirestore();
const auth = getAdminAuth();
const {deleteAccount, isAccountDeleted} = createAccountStore(auth, firestore);

async function createAccountWithData({feedbackCount = 1} = {}) {
  const {uid: userId} = await auth.createUser({email: createUniqueEmail()});
  const paths = [
    `users/${userId}`,
    `users/${userId}/pods/serial`,
    `users/${userId}/tombstones/purged`,
    // An interrupted upload leaves chunks without their run document.
    `users/${userId}/runs/unfinished/chunks/0`,
    ...Array.from({length: feedbackCount}, (_, index) => `feedback/${userId}-${index}`),
  ];
  const batch = firestore.batch();
  paths.forEach(path => batch.set(firestore.doc(path), {userId}));
  await batch.commit();
  return {userId, paths};
}

async function listExistingPaths(paths) {
  const snapshots = await firestore.getAll(...paths.map(path => firestore.doc(path)));
  return snapshots.filter(({exists}) => exists).map(({ref}) => ref.path);
}

async function hasAuthUser(userId) {
  return (await auth.getUsers([{uid: userId}])).users.length === 1;
}

test('removes every document, more than a page of feedback, and the Auth user', async () => {
  const {userId, paths} = await createAccountWithData({feedbackCount: 401});

  await deleteAccount(userId);

  expect(await listExistingPaths(paths)).toEqual([]);
  expect(await hasAuthUser(userId)).toBe(false);
});

test('leaves other accounts alone', async () => {
  const {userId} = await createAccountWithData();
  const otherAccount = await createAccountWithData();

  await deleteAccount(userId);

  expect(await listExistingPaths(otherAccount.paths)).toEqual(otherAccount.paths);
});

test('completes a deletion that stopped after the user document', async () => {
  const {userId, paths} = await createAccountWithData();
  await firestore.doc(`users/${userId}`).delete();

  await deleteAccount(userId);

  expect(await listExistingPaths(paths)).toEqual([]);
  expect(await hasAuthUser(userId)).toBe(false);
});

test('succeeds for an account that is already deleted', async () => {
  const {userId} = await createAccountWithData();
  await deleteAccount(userId);

  await expect(deleteAccount(userId)).resolves.toBeUndefined();
});

test.each([
  ['user document', userId => firestore.doc(`users/${userId}`).delete()],
  ['Auth user', userId => auth.deleteUser(userId)],
])('does not report an account as deleted when only its %s is gone', async (_, removePart) => {
  const {userId} = await createAccountWithData();

  await removePart(userId);

  expect(await isAccountDeleted(userId)).toBe(false);
});
