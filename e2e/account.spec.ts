import {createUniqueEmail, getAdminAuth, getAdminFirestore} from '../dev/emulators/testClients';
import {getPortOffset} from '../dev/portOffset';
import {getPorts} from '../dev/ports';
import {
  COLD_START_TIMEOUT_MS,
  enterDeliveredCode,
  openFeedback,
  openSignedIn,
  requestEmailCode,
  sendFeedback,
} from './support/account';
import {expect, test} from './support/fixtures';

const FEEDBACK_TEXT = 'The left pod drops out on steep hills.';

async function listRunIds(userId: string) {
  const {docs} = await getAdminFirestore().collection(`users/${userId}/runs`).get();
  return docs.map(({id}) => id);
}

async function listFeedbackTexts(userId: string) {
  const query = getAdminFirestore().collection('feedback').where('userId', '==', userId);
  return (await query.get()).docs.map(snapshot => snapshot.get('text'));
}

test.describe('accounts', {tag: '@firebase'}, () => {
  test('an emailed code signs in and creates the user row', async ({app}) => {
    const {userId, email} = await openSignedIn(app);

    expect((await getAdminAuth().getUser(userId)).email).toBe(email);
    expect((await getAdminFirestore().doc(`users/${userId}`).get()).get('role')).toBe('runner');
  });

  test('a texted code signs in with a loosely typed phone number', async ({app, page}) => {
    await app.open();
    await page.getByRole('button', {name: 'Sign in or sign up'}).click();
    await page.getByRole('radio', {name: 'Phone'}).click();
    await page.getByRole('textbox', {name: 'Phone number'}).fill(' +44 (0)20 7946-0958 ');
    await page.getByRole('button', {name: 'Send code'}).click();

    const userId = await enterDeliveredCode(app, '+442079460958');

    await expect(page.getByRole('tab', {name: 'Home'})).toBeVisible();
    expect((await getAdminAuth().getUser(userId)).phoneNumber).toBe('+442079460958');
  });

  test('a sign-in survives a restart while offline', async ({app, page}) => {
    const {userId} = await openSignedIn(app);
    await app.setOnline(false);

    await app.relaunch();

    await app.openTab('Profile');
    await expect(page.getByText('Signed in', {exact: true})).toBeVisible();
    await app.setOnline(true);
    const run = await app.addRun({durationS: 120});
    await expect.poll(() => listRunIds(userId)).toEqual([run.id]);
  });

  test('guest runs are uploaded when the user agrees', async ({app, page}) => {
    const email = createUniqueEmail();
    await app.openAsGuest();
    const runs = [await app.addRun({durationS: 120}), await app.addRun({durationS: 180})];
    await app.openTab('Profile');
    await page.getByRole('button', {name: 'Sign in or sign up'}).click();
    await requestEmailCode(app, email);
    const userId = await enterDeliveredCode(app, email);

    const dialog = page.getByRole('dialog', {name: 'Upload 2 guest runs?'});
    await dialog.getByRole('button', {name: 'Upload'}).click();

    await expect(page.getByRole('tab', {name: 'Home', selected: true})).toBeVisible();
    await expect.poll(() => listRunIds(userId)).toEqual(runs.map(({id}) => id).sort());
  });

  test('feedback written offline is queued, then sent once when online', async ({app, page}) => {
    const {userId} = await openSignedIn(app);
    await app.setOnline(false);
    await openFeedback(app);
    await sendFeedback(app, FEEDBACK_TEXT);
    await expect(page.getByText('Queued', {exact: true})).toBeVisible();
    expect(await listFeedbackTexts(userId)).toEqual([]);

    await app.setOnline(true);

    await expect(page.getByText('Sent', {exact: true})).toBeVisible();
    await expect(page.getByRole('heading', {name: 'Waiting to send'})).toBeHidden();
    expect(await listFeedbackTexts(userId)).toEqual([FEEDBACK_TEXT]);
  });

  test('deleting the account removes its cloud rows and local runs', async ({app, page}) => {
    const {userId} = await openSignedIn(app);
    const run = await app.addRun({durationS: 120});
    await openFeedback(app);
    await sendFeedback(app, FEEDBACK_TEXT);
    await expect.poll(() => listRunIds(userId)).toEqual([run.id]);
    await expect.poll(() => listFeedbackTexts(userId)).toEqual([FEEDBACK_TEXT]);
    await page.getByRole('button', {name: 'Back', exact: true}).click();

    await page.getByRole('button', {name: 'Delete account'}).click();
    await page.getByRole('textbox', {name: 'Type DELETE to confirm'}).fill('delete ');
    await page.getByRole('dialog').getByRole('button', {name: 'Delete account'}).click();

    await expect(page.getByText('Your account was deleted')).toBeVisible({
      timeout: COLD_START_TIMEOUT_MS,
    });
    const userReference = getAdminFirestore().doc(`users/${userId}`);
    expect((await userReference.get()).exists).toBe(false);
    expect(await userReference.listCollections()).toEqual([]);
    expect(await listFeedbackTexts(userId)).toEqual([]);
    expect((await getAdminAuth().getUsers([{uid: userId}])).users).toEqual([]);
    const storageKeys = await page.evaluate(() => window.instep.core.storage.getAllKeys());
    expect(storageKeys.filter(key => key.includes(run.id))).toEqual([]);
    expect((await app.getState()).runs.ids).toEqual([]);
  });
});

test('a guest makes no Firebase request', async ({app, page}) => {
  const {auth, firestore, functions} = getPorts(getPortOffset());
  const firebaseUrls: string[] = [];
  page.on('request', request => {
    if ([auth, firestore, functions].includes(Number(new URL(request.url()).port))) {
      firebaseUrls.push(request.url());
    }
  });

  await app.openAsGuest();
  await app.addRun({durationS: 120});
  await app.setUnits('mi');
  await openFeedback(app);
  await sendFeedback(app, FEEDBACK_TEXT);
  await expect(page.getByText('Queued', {exact: true})).toBeVisible();
  await app.relaunch();
  await page.evaluate(() => window.instep.core.syncEngine.syncNow());
  await app.fastForward(400);

  expect(firebaseUrls).toEqual([]);
});
