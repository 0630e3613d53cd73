import fc from 'fast-check';
import {createFakeCloud, createFakeSyncApi} from '../../../dev/standIns/fakeSyncApi';
import {flushPromises} from '../../../dev/standIns/simulatedClock';
import {buildRun} from '../../../dev/testing/builders';
import {pairTestPod} from '../../../dev/testing/pairTestPod';
import {
  createSyncTestPhone,
  dropReply,
  dropRequest,
  hangRequest,
  refuseRequest,
  restartSyncTestPhone,
  sendRequest,
  TEST_USER_ID,
} from '../../../dev/testing/syncTestPhone';
import {selectLastSyncedAt} from '../profile/profile.slice';
import {runsAdded} from '../runs/runs.slice';
import {deleteRun, editRun} from '../runs/runs.thunks';
import {selectSyncStatus} from './sync.selectors';

async function createTwoPhones() {
  const syncApi = createFakeSyncApi(createFakeCloud());
  return [await createSyncTestPhone({syncApi}), await createSyncTestPhone({syncApi})];
}

async function startRecording(phone) {
  await pairTestPod(phone);
  await phone.recording.startRun({mode: 'treadmill'});
  await phone.waitUntilIdle();
  phone.requests.log.length = 0;
}

describe('triggers', () => {
  test('a guest makes no request', async () => {
    const phone = await createSyncTestPhone({userId: null});

    await phone.addRun();
    await phone.dispatch(editRun('run-1', {title: 'Tempo'}));
    await phone.syncAll();
    await phone.dispatch(deleteRun('run-1'));

    expect(phone.requests.log).toEqual([]);
  });

  test('an offline run stays local however long it waits', async () => {
    const phone = await createSyncTestPhone();
    phone.setOnline(false);

    await phone.addRun();
    await phone.services.clock.advanceTime(3_600_000);

    expect(phone.getRun().syncState).toBe('local');
  });

  test('going offline during an upload leaves the run local, without an error', async () => {
    const phone = await createSyncTestPhone();
    phone.requests.setHandler(hangRequest);
    await phone.addRun();

    phone.setOnline(false);
    await phone.waitUntilIdle();

    expect(phone.getRun().syncState).toBe('local');
    expect(phone.services.crashReporter.recordedErrors).toEqual([]);
  });

  test('reconnecting uploads without waiting for the backoff', async () => {
    const phone = await createSyncTestPhone();
    phone.requests.setHandler(dropRequest);
    await phone.addRun();
    await phone.waitUntilIdle();
    phone.requests.setHandler(sendRequest);

    phone.setOnline(false);
    phone.setOnline(true);
    await phone.waitUntilIdle();

    expect(phone.getRun().syncState).toBe('synced');
  });

  test('returning to the foreground pulls new runs', async () => {
    const [firstPhone, secondPhone] = await createTwoPhones();
    secondPhone.services.appState.setForeground(false);
    await firstPhone.addRun();
    await firstPhone.waitUntilIdle();

    secondPhone.services.appState.setForeground(true);
    await secondPhone.waitUntilIdle();

    expect(secondPhone.listVisibleRuns()).toEqual(firstPhone.listVisibleRuns());
  });

  test('a run uploads while JS timers are suspended', async () => {
    const phone = await createSyncTestPhone();
    phone.services.clock.setTimersSuspended(true);

    await phone.addRun();
    await phone.waitUntilIdle();

    expect(phone.getRun().syncState).toBe('synced');
  });

  test('calls of Sync now that are made together share one pass', async () => {
    const phone = await createSyncTestPhone();
    phone.requests.log.length = 0;

    await Promise.all([phone.syncEngine.syncNow(), phone.syncEngine.syncNow()]);

    expect(phone.requests.listArgs('listRunChanges')).toHaveLength(1);
  });

  test('automatic sync waits during a recording', async () => {
    const phone = await createSyncTestPhone();
    await startRecording(phone);

    await phone.addRun();
    phone.services.appState.setForeground(false);
    phone.services.appState.setForeground(true);
    await flushPromises();

    expect(phone.requests.log).toEqual([]);
    expect(selectSyncStatus(phone.getState())).toBe('held');
  });

  test('a recorded run is uploaded when it is finished', async () => {
    const phone = await createSyncTestPhone();
    await startRecording(phone);
    await phone.services.clock.advanceTime(90_000);

    await phone.recording.finishRun();
    await phone.waitUntilIdle();

    expect(phone.listVisibleRuns().map(run => run.syncState)).toEqual(['synced']);
  });
});

describe('pull', () => {
  test('reads all pages', async () => {
    const [firstPhone, secondPhone] = await createTwoPhones();
    const runs = Array.from({length: 250}, (_, index) =>
      buildRun({id: `run-${index}`, userId: TEST_USER_ID, durationS: 1}),
    );
    firstPhone.dispatch(runsAdded(runs));
    await firstPhone.waitUntilIdle();

    await secondPhone.syncAll();

    expect(secondPhone.listVisibleRuns()).toHaveLength(250);
  });

  test('leaves the runs slice untouched when nothing changed', async () => {
    const phone = await createSyncTestPhone();
    await phone.addRun();
    await phone.waitUntilIdle();
    const {runs} = phone.getState();

    await phone.syncAll();

    expect(phone.getState().runs).toBe(runs);
  });

  test('still happens when the profile is refused', async () => {
    const [firstPhone, secondPhone] = await createTwoPhones();
    await firstPhone.addRun();
    await firstPhone.waitUntilIdle();
    secondPhone.requests.setHandler(refuseRequest, ({name}) => name === 'readProfile');

    await secondPhone.syncAll();

    expect(secondPhone.listVisibleRuns()).toHaveLength(1);
  });

  test('is reported as failed after its three retries', async () => {
    const phone = await createSyncTestPhone();
    phone.requests.setHandler(dropRequest);
    await phone.syncAll();

    await phone.services.clock.advanceTime(334_999);
    const statusBeforeLastRetry = selectSyncStatus(phone.getState());
    await phone.services.clock.advanceTime(1);

    expect(statusBeforeLastRetry).toBe('retrying');
    expect(selectSyncStatus(phone.getState())).toBe('failed');
  });

  test('stops when the sign-in turns out to be revoked', async () => {
    const phone = await createSyncTestPhone();
    phone.services.accountApi.revokeSession();
    phone.requests.setHandler(refuseRequest);

    await phone.syncAll();

    expect(selectSyncStatus(phone.getState())).toBe('signedOut');
  });
});

describe('last sync time', () => {
  test('is the end of the last complete pass', async () => {
    const phone = await createSyncTestPhone();
    await phone.services.clock.advanceTime(60_000);

    await phone.syncAll();

    expect(selectLastSyncedAt(phone.getState())).toBe(phone.services.clock.getWallTimeMs());
  });

  test('does not move while a run is not uploaded', async () => {
    const phone = await createSyncTestPhone();
    const lastSyncedAt = selectLastSyncedAt(phone.getState());
    await phone.services.clock.advanceTime(60_000);
    phone.requests.setHandler(refuseRequest, ({name}) => name === 'writeRun');

    await phone.addRun();
    await phone.waitUntilIdle();

    expect(selectLastSyncedAt(phone.getState())).toBe(lastSyncedAt);
  });
});

test('two phones converge after any sequence of changes, faults and kills', async () => {
  const handlers = [sendRequest, dropRequest, dropReply, hangRequest];
  const operations = {
    add: (phone, _runId, stepIndex) => phone.addRun({id: `run-${stepIndex}`, durationS: 5}),
    edit: (phone, runId, stepIndex) => phone.dispatch(editRun(runId, {title: `${stepIndex}`})),
    delete: (phone, runId) => phone.dispatch(deleteRun(runId)),
    sync: phone => void phone.syncEngine.syncNow(),
    toggleNetwork: phone => phone.setOnline(!phone.services.network.isOnline()),
    rewindClock: phone => phone.services.clock.shiftWallTime(-60_000),
    wait: phone => phone.services.clock.advanceTime(70_000),
  };
  const step = fc.record({
    phoneIndex: fc.nat(1),
    name: fc.constantFrom('kill', 'add', 'edit', ...Object.keys(operations)),
    runIndex: fc.nat(),
    handler: fc.constantFrom(sendRequest, sendRequest, ...handlers),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(step, {minLength: 10, maxLength: 40}), async steps => {
      const phones = await createTwoPhones();
      const expectedIds = new Set();
      for (const [stepIndex, {phoneIndex, name, runIndex, handler}] of steps.entries()) {
        const phone = phones[phoneIndex];
        const runs = phone.listVisibleRuns();
        const runId = runs[runIndex % runs.length]?.id ?? 'absent';
        phone.requests.setHandler(handler);
        if (name === 'kill') {
          phones[phoneIndex] = await restartSyncTestPhone(phone);
        } else {
          await operations[name](phone, runId, stepIndex);
          await flushPromises();
        }
        if (name === 'add') {
          expectedIds.add(`run-${stepIndex}`);
        } else if (name === 'delete') {
          expectedIds.delete(runId);
        }
      }

      for (const phone of [...phones, ...phones]) {
        phone.requests.setHandler(sendRequest);
        phone.setOnline(false);
        phone.setOnline(true);
        await phone.syncAll();
      }

      const [firstPhone, secondPhone] = phones;
      expect(new Set(Object.keys(firstPhone.getState().runs.entities))).toEqual(expectedIds);
      expect(secondPhone.getState().runs.entities).toEqual(firstPhone.getState().runs.entities);
      expect(secondPhone.listRunKeys().sort()).toEqual(firstPhone.listRunKeys().sort());
    }),
    {numRuns: 40},
  );
}, 30_000);
