import {createHmac, randomInt, timingSafeEqual} from 'node:crypto';
import {Timestamp, type DocumentSnapshot, type Firestore} from 'firebase-admin/firestore';
import {CODE_LENGTH} from '../../src/domain/account/signInInput';
import {
  CODE_LIFETIME_MIN,
  MAX_ATTEMPT_COUNT,
  RESEND_COOLDOWN_S,
  type CodeRefusal,
} from '../../src/domain/account/signInProtocol';

const RATE_WINDOW_MS = 3_600_000;

/** How many codes can be requested within any hour. */
export interface HourlyLimits {
  perTarget: number;
  perCaller: number;
}

export const DEFAULT_HOURLY_LIMITS: HourlyLimits = {perTarget: 5, perCaller: 30};

interface CodeDocument {
  codeHash: string;
  attemptCount: number;
  sentAt: Timestamp;
  expiresAt: Timestamp;
}

interface CodeStoreOptions {
  firestore: Firestore;
  hashKey: string;
  hourlyLimits: HourlyLimits;
  getTimeMs(): number;
}

type IssueResult =
  {status: 'issued'; code: string} | {status: 'cooldown' | 'rateLimited'; retryAfterS: number};

function generateCode() {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

function getCooldownMs(codeSnapshot: DocumentSnapshot, timeMs: number) {
  const stored = codeSnapshot.data() as CodeDocument | undefined;
  return stored ? stored.sentAt.toMillis() + RESEND_COOLDOWN_S * 1000 - timeMs : 0;
}

/** `waitMs` is the time until fewer than `limit` requests lie within the last hour. */
function readRateWindow(snapshot: DocumentSnapshot, limit: number, timeMs: number) {
  const storedTimesMs: number[] = snapshot.get('requestTimesMs') ?? [];
  const requestTimesMs = storedTimesMs.filter(storedMs => storedMs > timeMs - RATE_WINDOW_MS);
  const blockingTimeMs = requestTimesMs.at(-limit);
  const waitMs = blockingTimeMs === undefined ? 0 : blockingTimeMs + RATE_WINDOW_MS - timeMs;
  return {reference: snapshot.ref, requestTimesMs, waitMs};
}

/** Codes, targets and caller addresses are stored only as keyed hashes. */
export function createCodeStore({firestore, hashKey, hourlyLimits, getTimeMs}: CodeStoreOptions) {
  const computeHash = (...parts: string[]) =>
    createHmac('sha256', hashKey).update(JSON.stringify(parts)).digest('hex');
  const getCodeReference = (address: string) =>
    firestore.doc(`signInCodes/${computeHash('target', address)}`);
  const getLimitReference = (scope: 'target' | 'caller', address: string) =>
    firestore.doc(`rateLimits/${computeHash(scope, address)}`);

  /** Replaces the target's earlier code, unless the cooldown or a limit applies. */
  function issueCode(address: string, callerAddress: string) {
    return firestore.runTransaction<IssueResult>(async transaction => {
      const codeSnapshot = await transaction.get(getCodeReference(address));
      const targetSnapshot = await transaction.get(getLimitReference('target', address));
      const callerSnapshot = await transaction.get(getLimitReference('caller', callerAddress));
      const timeMs = getTimeMs();
      const cooldownMs = getCooldownMs(codeSnapshot, timeMs);
      if (cooldownMs > 0) {
        return {status: 'cooldown', retryAfterS: Math.ceil(cooldownMs / 1000)};
      }
      const windows = [
        readRateWindow(targetSnapshot, hourlyLimits.perTarget, timeMs),
        readRateWindow(callerSnapshot, hourlyLimits.perCaller, timeMs),
      ];
      const waitMs = Math.max(...windows.map(window => window.waitMs));
      if (waitMs > 0) {
        return {status: 'rateLimited', retryAfterS: Math.ceil(waitMs / 1000)};
      }
      for (const {reference, requestTimesMs} of windows) {
        transaction.set(reference, {
          requestTimesMs: [...requestTimesMs, timeMs],
          expiresAt: Timestamp.fromMillis(timeMs + RATE_WINDOW_MS),
        });
      }
      const code = generateCode();
      transaction.set(codeSnapshot.ref, {
        codeHash: computeHash('code', address, code),
        attemptCount: 0,
        sentAt: Timestamp.fromMillis(timeMs),
        expiresAt: Timestamp.fromMillis(timeMs + CODE_LIFETIME_MIN * 60_000),
      } satisfies CodeDocument);
      return {status: 'issued', code};
    });
  }

  /** The transaction keeps parallel guesses within `MAX_ATTEMPT_COUNT` and a code to one use. */
  function redeemCode(address: string, code: string) {
    const reference = getCodeReference(address);
    const guessHash = Buffer.from(computeHash('code', address, code));
    return firestore.runTransaction<{status: 'redeemed'} | CodeRefusal>(async transaction => {
      const stored = (await transaction.get(reference)).data() as CodeDocument | undefined;
      if (!stored || stored.expiresAt.toMillis() <= getTimeMs()) {
        return {status: 'expired'};
      }
      if (stored.attemptCount >= MAX_ATTEMPT_COUNT) {
        return {status: 'exhausted'};
      }
      if (timingSafeEqual(guessHash, Buffer.from(stored.codeHash))) {
        transaction.delete(reference);
        return {status: 'redeemed'};
      }
      const attemptCount = stored.attemptCount + 1;
      transaction.update(reference, {attemptCount});
      return attemptCount < MAX_ATTEMPT_COUNT
        ? {status: 'wrong', remainingAttemptCount: MAX_ATTEMPT_COUNT - attemptCount}
        : {status: 'exhausted'};
    });
  }

  async function discardCode(address: string) {
    await getCodeReference(address).delete();
  }

  return {issueCode, redeemCode, discardCode};
}

export type CodeStore = ReturnType<typeof createCodeStore>;
