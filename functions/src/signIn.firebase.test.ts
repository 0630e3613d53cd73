import {randomInt, randomUUID} from 'node:crypto';
import {createUniqueEmail, getAdminAuth, getAdminFirestore} from '../../dev/emulators/testClients';
import {createAccountStore} from './accounts';
import {createSignIn} from './signIn';
import {createCodeStore, DEFAULT_HOURLY_LIMITS} from './signInCodes';

const firestore = getAdminFirestore();
const auth = getAdminAuth();

function createServer({hasSmsSender = true, hourlyLimits = DEFAULT_HOURLY_LIMITS} = {}) {
  const server = {timeMs: Date.now(), isDeliveryFailing: false, messages: [], deliveryErrors: []};
  async function sendMessage(message) {
    if (server.isDeliveryFailing) {
      throw new Error('550 mailbox unavailable');
    }
    server.messages.push(message);
  }
  const signIn = createSignIn({
    // A key of its own gives each test its own code and rate limit documents.
    codeStore: createCodeStore({
      firestore,
      hashKey: randomUUID(),
      hourlyLimits,
      getTimeMs: () => server.timeMs,
    }),
    accountStore: createAccountStore(auth, firestore),
    emailSender: {sendEmail: sendMessage},
    smsSender: hasSmsSender ? {sendSms: sendMessage} : undefined,
    onDeliveryError: error => server.deliveryErrors.push(error),
  });
  return Object.assign(server, {
    requestCode: (target, callerAddress = '192.0.2.1') => signIn.requestCode(target, callerAddress),
    verifyCode: (target, code) => signIn.verifyCode({...target, code}),
    getLastCode: () => server.messages.at(-1).text.slice(0, 6),
  });
}

function createEmailTarget() {
  return {channel: 'email', address: createUniqueEmail()};
}

async function createServerWithCode() {
  const server = createServer();
  const target = createEmailTarget();
  await server.requestCode(target);
  const code = server.getLastCode();
  return {server, target, code, wrongCode: code === '000000' ? '000001' : '000000'};
}

describe('requestCode', () => {
  test('emails a 6-digit code', async () => {
    const server = createServer();
    const target = createEmailTarget();

    const response = await server.requestCode(target);

    expect(response).toEqual({status: 'sent', retryAfterS: 30});
    expect(server.messages).toEqual([
      {
        to: target.address,
        subject: expect.stringMatching(/^\d{6} is your Instep code$/),
        text: expect.stringContaining('It expires in 10 minutes.'),
      },
    ]);
  });

  test('stores neither the code nor the address', async () => {
    const {target} = await createServerWithCode();

    const {docs} = await firestore.collection('signInCodes').orderBy('sentAt', 'desc').get();

    expect(docs.map(({id}) => id)).not.toContain(target.address);
    expect(docs[0].data()).toEqual({
      codeHash: expect.stringMatching(/^[0-9a-f]{64}$/),
      attemptCount: expect.any(Number),
      sentAt: expect.anything(),
      expiresAt: expect.anything(),
    });
  });

  test('answers the same for an existing account and an unknown address', async () => {
    const server = createServer();
    const existingTarget = createEmailTarget();
    await auth.createUser({email: existingTarget.address});

    const response = await server.requestCode(existingTarget);

    expect(response).toEqual(await server.requestCode(createEmailTarget()));
  });

  test('creates no account', async () => {
    const {target} = await createServerWithCode();

    await expect(auth.getUserByEmail(target.address)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  test('sends nothing during the cooldown', async () => {
    const {server, target} = await createServerWithCode();
    server.timeMs += 12_000;

    expect(await server.requestCode(target)).toEqual({status: 'cooldown', retryAfterS: 18});
    expect(server.messages).toHaveLength(1);
  });

  test('sends one code for parallel requests', async () => {
    const server = createServer();
    const target = createEmailTarget();

    await Promise.all([server.requestCode(target), server.requestCode(target)]);

    expect(server.messages).toHaveLength(1);
  });

  test('limits a target to five codes within any hour, whoever asks', async () => {
    const server = createServer();
    const target = createEmailTarget();
    for (let requestIndex = 0; requestIndex < 5; requestIndex++) {
      await server.requestCode(target, `192.0.2.${requestIndex}`);
      server.timeMs += 60_000;
    }

    expect(await server.requestCode(target)).toEqual({status: 'rateLimited', retryAfterS: 3300});
    server.timeMs += 3_300_000;
    expect(await server.requestCode(target)).toMatchObject({status: 'sent'});
  });

  test('limits one caller address across targets', async () => {
    const server = createServer({hourlyLimits: {perTarget: 5, perCaller: 1}});
    await server.requestCode(createEmailTarget(), '192.0.2.1');

    const sameCaller = await server.requestCode(createEmailTarget(), '192.0.2.1');
    const otherCaller = await server.requestCode(createEmailTarget(), '192.0.2.2');

    expect([sameCaller.status, otherCaller.status]).toEqual(['rateLimited', 'sent']);
  });

  test('refuses a target that holds a second recipient', async () => {
    const server = createServer();

    const response = await server.requestCode({
      channel: 'email',
      address: 'a@example.com\r\nBcc: b@example.com',
    });

    expect(response).toEqual({status: 'invalidTarget'});
    expect(server.messages).toEqual([]);
  });

  test('refuses a phone number when there is no SMS sender', async () => {
    const server = createServer({hasSmsSender: false});

    const response = await server.requestCode({channel: 'phone', address: '+12025550143'});

    expect(response).toEqual({status: 'smsUnavailable'});
  });

  test('reports a failed delivery and starts no cooldown', async () => {
    const server = createServer();
    const target = createEmailTarget();
    server.isDeliveryFailing = true;

    expect(await server.requestCode(target)).toEqual({status: 'deliveryFailed'});
    expect(server.deliveryErrors).toHaveLength(1);
    server.isDeliveryFailing = false;
    expect(await server.requestCode(target)).toMatchObject({status: 'sent'});
  });
});

describe('verifyCode', () => {
  test('creates the user document with the server-only fields', async () => {
    const {server, target, code} = await createServerWithCode();

    await server.verifyCode(target, code);

    const {uid} = await auth.getUserByEmail(target.address);
    expect((await firestore.doc(`users/${uid}`).get()).data()).toEqual({
      authId: uid,
      role: 'runner',
      plan: 'free',
      createdAt: expect.anything(),
      displayName: '',
      units: 'km',
      weeklyGoalM: 20_000,
      heightCm: null,
      weightKg: null,
      updatedAt: 0,
    });
  });

  test('leaves an existing user document unchanged', async () => {
    const {server, target, code} = await createServerWithCode();
    const {uid} = await auth.createUser({email: target.address});
    await firestore.doc(`users/${uid}`).set({plan: 'paid'});

    await server.verifyCode(target, code);

    expect((await firestore.doc(`users/${uid}`).get()).data()).toEqual({plan: 'paid'});
  });

  test('accepts an address with capitals and spaces, and a code with a space', async () => {
    const {server, target, code} = await createServerWithCode();

    const response = await server.verifyCode(
      {channel: 'email', address: ` ${target.address.toUpperCase()} `},
      `${code.slice(0, 3)} ${code.slice(3)}`,
    );

    expect(response.status).toBe('verified');
  });

  test('treats differently written phone numbers as one target', async () => {
    const server = createServer();
    const lineNumber = `01${randomInt(10, 100)}`;
    await server.requestCode({channel: 'phone', address: `+1 (202) 555-${lineNumber}`});

    const response = await server.verifyCode(
      {channel: 'phone', address: `001202555${lineNumber}`},
      server.getLastCode(),
    );

    expect(response.status).toBe('verified');
  });

  test('accepts a code once, also in parallel', async () => {
    const {server, target, code} = await createServerWithCode();

    const responses = await Promise.all([1, 2].map(() => server.verifyCode(target, code)));

    expect(responses.map(({status}) => status).sort()).toEqual(['expired', 'verified']);
  });

  test.each([
    [599_999, 'verified'],
    [600_000, 'expired'],
  ])('answers a code that is %d ms old with %s', async (ageMs, expectedStatus) => {
    const {server, target, code} = await createServerWithCode();
    server.timeMs += ageMs;

    expect((await server.verifyCode(target, code)).status).toBe(expectedStatus);
  });

  test("refuses another target's code", async () => {
    const {server, code} = await createServerWithCode();

    expect(await server.verifyCode(createEmailTarget(), code)).toEqual({status: 'expired'});
  });

  test('refuses the right code after five wrong ones', async () => {
    const {server, target, code, wrongCode} = await createServerWithCode();
    for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) {
      await server.verifyCode(target, wrongCode);
    }

    expect(await server.verifyCode(target, code)).toEqual({status: 'exhausted'});
  });

  test('counts each of eight parallel wrong guesses until five are used', async () => {
    const {server, target, wrongCode} = await createServerWithCode();

    const responses = await Promise.all(
      Array.from({length: 8}, () => server.verifyCode(target, wrongCode)),
    );

    const remainingCounts = responses.map(response => response.remainingAttemptCount ?? 0);
    expect(remainingCounts.sort()).toEqual([0, 0, 0, 0, 1, 2, 3, 4]);
  });

  test('gives a resent code five new attempts', async () => {
    const {server, target, wrongCode} = await createServerWithCode();
    await server.verifyCode(target, wrongCode);
    server.timeMs += 30_000;
    await server.requestCode(target);

    expect(await server.verifyCode(target, 'none')).toEqual({
      status: 'wrong',
      remainingAttemptCount: 4,
    });
  });
});
