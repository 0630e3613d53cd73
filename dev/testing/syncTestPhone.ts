import {signedIn} from '../../src/core/account/account.slice';
import type {RootState} from '../../src/core/rootReducer';
import {selectVisibleRuns} from '../../src/core/runs/runs.selectors';
import {runsAdded} from '../../src/core/runs/runs.slice';
import type {Run} from '../../src/domain/runs/run';
import type {Workout} from '../../src/domain/workouts/workout';
import {ServerUnavailableError, type SyncApi} from '../../src/services/firebase/sync';
import {createFakeCloud, createFakeSyncApi} from '../standIns/fakeSyncApi';
import {flushPromises} from '../standIns/simulatedClock';
import {buildRun, buildSamples} from './builders';
import {createTestCore, killTestCore, type TestServices} from './createTestCore';

export const TEST_USER_ID = 'user-1';

export interface SyncRequest {
  name: keyof SyncApi;
  args: unknown[];
  /** Passes the request on to the server. */
  send(): Promise<unknown>;
}

export type RequestHandler = (request: SyncRequest) => Promise<unknown>;

export const sendRequest: RequestHandler = request => request.send();
export const dropRequest: RequestHandler = () => Promise.reject(new ServerUnavailableError());
export const refuseRequest: RequestHandler = () => Promise.reject(new Error('permission-denied'));
export const hangRequest: RequestHandler = () => new Promise(() => {});
export const dropReply: RequestHandler = request => request.send().then(() => dropRequest(request));

/** Records each call of `api`, and lets a test decide what happens to it. */
function interceptRequests(api: SyncApi) {
  const log: Pick<SyncRequest, 'name' | 'args'>[] = [];
  let handleRequest = sendRequest;
  const methods = Object.entries(api).map(([key, method]) => [
    key,
    (...args: unknown[]) => {
      const name = key as keyof SyncApi;
      log.push({name, args});
      return handleRequest({name, args, send: () => method(...args)});
    },
  ]);

  /** Requests that do not satisfy `isMatch` reach the server. */
  function setHandler(
    handler: RequestHandler,
    isMatch: (request: SyncRequest) => boolean = () => true,
  ) {
    handleRequest = request => (isMatch(request) ? handler(request) : request.send());
  }

  /** Resolves, once a request named `name` is made, with a function that lets it continue. */
  function holdNext(name: keyof SyncApi) {
    return new Promise<() => void>(onHeld => {
      const holdRequest: RequestHandler = request => {
        setHandler(sendRequest);
        return new Promise<void>(release => onHeld(release)).then(request.send);
      };
      setHandler(holdRequest, request => request.name === name);
    });
  }

  const listArgs = (name: keyof SyncApi) =>
    log.filter(request => request.name === name).map(request => request.args);

  return {
    syncApi: Object.fromEntries(methods) as SyncApi,
    requests: {log, setHandler, holdNext, listArgs},
  };
}

interface PhoneOptions extends Partial<TestServices> {
  /** Null leaves the account state as it is stored. */
  userId?: string | null;
}

/** The real core on stand-ins, signed in and synced, with control over its sync requests. */
export async function createSyncTestPhone(options: PhoneOptions = {}) {
  const {userId = TEST_USER_ID, syncApi: serverApi = createFakeSyncApi(), ...services} = options;
  const {syncApi, requests} = interceptRequests(serverApi);
  const core = await createTestCore({...services, syncApi});

  function waitForState(isExpected: (state: RootState) => boolean) {
    return new Promise<void>(resolve => {
      const checkState = () => {
        if (isExpected(core.getState())) {
          unsubscribe();
          resolve();
        }
      };
      const unsubscribe = core.store.subscribe(checkState);
      checkState();
    });
  }

  async function waitUntilIdle() {
    await waitForState(({sync}) => !sync.isSyncing && !sync.isDownloading);
    await flushPromises();
  }

  async function signIn(signedInUserId: string) {
    const target = {channel: 'email', address: 'runner@example.com'} as const;
    core.dispatch(signedIn({userId: signedInUserId, target}));
    await core.saveState();
    await waitUntilIdle();
  }

  /** Stores a finished run as the recorder does, under the current account. */
  async function addRun(overrides: Partial<Run> = {}) {
    const row = buildRun({userId: core.getState().account.userId, ...overrides});
    const samples = buildSamples(row);
    await core.chunkStore.writeSamples(row.id, samples);
    const run = await core.summaryStore.writeSummary(row, samples);
    core.dispatch(runsAdded([run]));
    await core.saveState();
    return run;
  }

  if (userId !== null) {
    await signIn(userId);
  }
  await waitUntilIdle();
  return {
    ...core,
    serverApi,
    requests,
    signIn,
    addRun,
    waitUntilIdle,
    getRun: (runId = 'run-1') => core.getState().runs.entities[runId],
    listVisibleRuns: () => selectVisibleRuns(core.getState()),
    listRunKeys: () => [...core.services.storage.rows.keys()].filter(key => key.startsWith('run/')),
    setOnline: core.services.network.setOnline,
    /** Resolves when the pass and the downloads that follow it have ended. */
    async syncAll() {
      await core.syncEngine.syncNow();
      await waitUntilIdle();
    },
  };
}

export type SyncTestPhone = Awaited<ReturnType<typeof createSyncTestPhone>>;

/** `account` is the fake cloud's data for `TEST_USER_ID`. The request log starts empty. */
export async function createPhoneWithCloud(userId: string | null = TEST_USER_ID) {
  const cloud = createFakeCloud();
  const phone = await createSyncTestPhone({syncApi: createFakeSyncApi(cloud), userId});
  phone.requests.log.length = 0;
  return {phone, cloud, account: cloud.getAccount(TEST_USER_ID), clock: phone.services.clock};
}

/** Kills the process and launches another on the same storage and server. */
export function restartSyncTestPhone(phone: SyncTestPhone, options: PhoneOptions = {}) {
  phone.requests.setHandler(hangRequest);
  const {serverApi: syncApi} = phone;
  return createSyncTestPhone({...killTestCore(phone), syncApi, userId: null, ...options});
}

export function buildIntervalWorkout(overrides: Partial<Workout> = {}): Workout {
  const targetPace = {fastestSPerKm: 230, slowestSPerKm: 250};
  return {
    id: 'workout-1',
    name: '3 × 400 m',
    warmUp: {end: {type: 'lap'}, targetPace: null},
    blocks: [
      {
        repetitionCount: 3,
        work: {end: {type: 'distance', distanceM: 400}, targetPace},
        recovery: {end: {type: 'time', durationS: 90}, targetPace: null},
      },
    ],
    coolDown: null,
    ...overrides,
  };
}
