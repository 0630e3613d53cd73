import {createCore} from '../../src/core/createCore';
import type {Services} from '../../src/services/services';
import {createDeviceStandIns} from '../standIns/deviceStandIns';
import {createFakeAccountApi} from '../standIns/fakeAccountApi';
import {createFakeFeedbackApi} from '../standIns/fakeFeedbackApi';
import {createFakeMediaServices} from '../standIns/fakeMediaServices';
import {createFakePushGateway} from '../standIns/fakePushGateway';
import {createFakeSyncApi} from '../standIns/fakeSyncApi';
import {createMemoryStorage} from '../standIns/memoryStorage';
import {createSimulatedBluetooth} from '../standIns/simulatedBluetooth';
import {createSimulatedClock, flushPromises} from '../standIns/simulatedClock';

export function createTestServices(clock = createSimulatedClock()) {
  return {
    ...createDeviceStandIns(),
    createUuid: (): string => crypto.randomUUID(),
    clock,
    storage: createMemoryStorage(),
    bluetooth: createSimulatedBluetooth(clock.startNativeTimer),
    media: createFakeMediaServices(clock),
    accountApi: createFakeAccountApi(),
    feedbackApi: createFakeFeedbackApi(),
    syncApi: createFakeSyncApi(),
    push: createFakePushGateway(),
  } satisfies Services;
}

export type TestServices = ReturnType<typeof createTestServices>;

/** Launches the real core on stand-ins. `services` keeps the stand-ins' own types. */
export async function launchTestCore<Given extends Services>(services: Given) {
  const core = createCore(services);
  await core.launch();
  await flushPromises();
  return {...core, services};
}

export function createTestCore(overrides: Partial<TestServices> = {}) {
  return launchTestCore<TestServices>({...createTestServices(overrides.clock), ...overrides});
}

export type TestCore = Awaited<ReturnType<typeof createTestCore>>;

/** Ends the process with no further write. Returns the clock and storage of the next process. */
export function killTestCore({services}: Pick<TestCore, 'services'>) {
  services.storage.killProcess();
  services.clock.clearTimers();
  return {clock: services.clock, storage: createMemoryStorage(services.storage.rows)};
}

export function restartTestCore(core: TestCore, overrides: Partial<TestServices> = {}) {
  return createTestCore({...killTestCore(core), ...overrides});
}
