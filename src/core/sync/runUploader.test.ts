import {flushPromises} from '../../../dev/standIns/simulatedClock';
import {buildRun} from '../../../dev/testing/builders';
import {
  createPhoneWithCloud,
  dropRequest,
  hangRequest,
  refuseRequest,
  sendRequest,
  TEST_USER_ID,
} from '../../../dev/testing/syncTestPhone';
import {runsAdded} from '../runs/runs.slice';
import {editRun} from '../runs/runs.thunks';
import {REQUEST_TIMEOUT_MS} from './syncSession';

const isRunWrite = request => request.name === 'writeRun';

async function addRunAndWait(phone, overrides = {}) {
  await phone.addRun(overrides);
  await phone.waitUntilIdle();
}

async function addFailedRun(phone) {
  phone.requests.setHandler(refuseRequest, isRunWrite);
  await addRunAndWait(phone);
  await phone.services.clock.advanceTime(335_000);
}

describe('upload', () => {
  test('writes the chunks before the run document', async () => {
    const {phone} = await createPhoneWithCloud();

    await addRunAndWait(phone, {durationS: 7200});

    const writes = phone.requests.log.map(({name}) => name).filter(name => /^write/.test(name));
    expect(writes).toEqual(['writeChunks', 'writeChunks', 'writeRun']);
    expect(phone.getRun().syncState).toBe('synced');
  });

  test('shows a run as syncing while it uploads', async () => {
    const {phone} = await createPhoneWithCloud();
    phone.requests.setHandler(hangRequest);

    await phone.addRun();

    expect(phone.getRun().syncState).toBe('syncing');
  });

  test('sends no chunk for an edit', async () => {
    const {phone, account} = await createPhoneWithCloud();
    await addRunAndWait(phone);
    phone.requests.log.length = 0;

    await phone.dispatch(editRun('run-1', {title: 'Tempo'}));
    await phone.waitUntilIdle();

    expect(phone.requests.listArgs('writeChunks')).toEqual([]);
    expect(account.runs.getRow('run-1').title).toBe('Tempo');
  });

  test.each(['writeChunks', 'writeRun'])('keeps an edit made during %s', async name => {
    const {phone, account} = await createPhoneWithCloud();
    const heldRequest = phone.requests.holdNext(name);
    await phone.addRun();
    const releaseRequest = await heldRequest;

    await phone.dispatch(editRun('run-1', {title: 'Tempo'}));
    releaseRequest();
    await phone.waitUntilIdle();

    expect(account.runs.getRow('run-1').title).toBe('Tempo');
    expect(phone.getRun()).toMatchObject({title: 'Tempo', syncState: 'synced'});
  });

  test.each([
    ['lost', rows => rows.delete('run/run-1/chunk/0')],
    ['not base64', rows => rows.set('run/run-1/chunk/0', 'x')],
  ])('uploads the rest of a run with a chunk that is %s', async (_, damageChunk) => {
    const {phone, account} = await createPhoneWithCloud();
    phone.setOnline(false);
    await phone.addRun();
    damageChunk(phone.services.storage.rows);

    phone.setOnline(true);
    await phone.waitUntilIdle();

    expect([...account.chunks.get('run-1').keys()]).toEqual([1]);
    expect(phone.getRun().syncState).toBe('synced');
  });

  test('uploads a run whose chunk fails its checksum and whose summary is lost', async () => {
    const {phone} = await createPhoneWithCloud();
    const {rows} = phone.services.storage;
    phone.setOnline(false);
    await phone.addRun();
    rows.set('run/run-1/chunk/0', `${rows.get('run/run-1/chunk/0').slice(0, -12)}AAAAAAAAAAAA`);
    rows.delete('run/run-1/summary');

    phone.setOnline(true);
    await phone.waitUntilIdle();

    expect(phone.getRun().syncState).toBe('synced');
  });

  test('continues a long run after its last uploaded chunk', async () => {
    const {phone, clock} = await createPhoneWithCloud();
    const isSecondHour = ({name, args}) => name === 'writeChunks' && args[2][0].index === 12;
    phone.requests.setHandler(dropRequest, isSecondHour);
    await addRunAndWait(phone, {durationS: 7200});

    phone.requests.setHandler(sendRequest);
    await clock.advanceTime(5000);

    const firstIndexes = phone.requests.listArgs('writeChunks').map(args => args[2][0].index);
    expect(firstIndexes).toEqual([0, 12, 12]);
  });

  test('sends nothing of a run while the state cannot be stored', async () => {
    const {phone} = await createPhoneWithCloud();
    phone.services.storage.faults.areWritesFailing = true;

    phone.dispatch(runsAdded([buildRun({userId: TEST_USER_ID})]));
    await phone.waitUntilIdle();

    expect(phone.requests.listArgs('writeChunks')).toEqual([]);
    expect(phone.getRun().syncState).toBe('local');
  });

  test('applies the results of 500 uploads in one state change', async () => {
    const {phone} = await createPhoneWithCloud();
    const runs = Array.from({length: 500}, (_, index) =>
      buildRun({id: `run-${index}`, userId: TEST_USER_ID, durationS: 1}),
    );
    phone.setOnline(false);
    phone.dispatch(runsAdded(runs));
    const syncedCounts = [];
    phone.watchState(
      state => state.runs.entities,
      entities =>
        syncedCounts.push(Object.values(entities).filter(run => run.syncState === 'synced').length),
    );

    phone.setOnline(true);
    await phone.waitUntilIdle();

    expect(syncedCounts).toEqual([0, 500]);
  });
});

describe('failure', () => {
  test('retries after 5 s, 30 s and 5 min, then marks the run failed', async () => {
    const {phone, clock} = await createPhoneWithCloud();
    const attempts = [];
    phone.requests.setHandler(request => {
      attempts.push(clock.getElapsedMs());
      return refuseRequest(request);
    }, isRunWrite);

    await addRunAndWait(phone);
    await clock.advanceTime(3_600_000);

    expect(attempts).toEqual([0, 5000, 35_000, 335_000]);
    expect(phone.getRun().syncState).toBe('failed');
  });

  test('leaves the run local until its last retry', async () => {
    const {phone, clock} = await createPhoneWithCloud();
    phone.requests.setHandler(refuseRequest, isRunWrite);

    await addRunAndWait(phone);
    await clock.advanceTime(334_999);

    expect(phone.getRun().syncState).toBe('local');
  });

  test('uses no retry for Sync now', async () => {
    const {phone} = await createPhoneWithCloud();
    phone.requests.setHandler(refuseRequest, isRunWrite);
    await addRunAndWait(phone);

    for (let attempt = 0; attempt < 5; attempt++) {
      await phone.syncAll();
    }

    expect(phone.getRun().syncState).toBe('local');
  });

  test('uploads a failed run on Sync now', async () => {
    const {phone} = await createPhoneWithCloud();
    await addFailedRun(phone);
    phone.requests.setHandler(sendRequest);

    await phone.syncAll();

    expect(phone.getRun().syncState).toBe('synced');
  });

  test('shows a failed run as failed again at once if Sync now fails', async () => {
    const {phone} = await createPhoneWithCloud();
    await addFailedRun(phone);

    await phone.syncAll();

    expect(phone.getRun().syncState).toBe('failed');
  });

  test('times out a request that gets no response', async () => {
    const {phone, clock} = await createPhoneWithCloud();
    phone.requests.setHandler(hangRequest, isRunWrite);
    await phone.addRun();
    await flushPromises();
    phone.requests.setHandler(sendRequest);

    await clock.advanceTime(REQUEST_TIMEOUT_MS + 5000);

    expect(phone.getRun().syncState).toBe('synced');
  });

  test('uploads the other runs when the newest ones are refused', async () => {
    const {phone, account} = await createPhoneWithCloud();
    phone.setOnline(false);
    for (let index = 0; index < 6; index++) {
      await phone.addRun({id: `run-${index}`, startedAt: index});
    }
    phone.requests.setHandler(
      refuseRequest,
      request => isRunWrite(request) && request.args[1].id !== 'run-0',
    );

    phone.setOnline(true);
    await phone.waitUntilIdle();

    expect(account.runs.listRows().map(run => run.id)).toEqual(['run-0']);
  });

  test('retries an untried run ahead of those that keep losing their requests', async () => {
    const {phone, account, clock} = await createPhoneWithCloud();
    phone.requests.setHandler(dropRequest, ({args}) => /^run-[1-5]$/.test(args[1]));
    const runs = Array.from({length: 6}, (_, index) =>
      buildRun({id: `run-${index}`, userId: TEST_USER_ID, startedAt: index}),
    );
    phone.dispatch(runsAdded(runs));
    await phone.waitUntilIdle();

    await clock.advanceTime(5000);

    expect(account.runs.listRows().map(run => run.id)).toEqual(['run-0']);
  });

  test('does not try every run when the server is unavailable', async () => {
    const {phone} = await createPhoneWithCloud();
    phone.requests.setHandler(dropRequest);
    const runs = Array.from({length: 100}, (_, index) =>
      buildRun({id: `run-${index}`, userId: TEST_USER_ID}),
    );

    phone.dispatch(runsAdded(runs));
    await phone.waitUntilIdle();

    expect(phone.requests.listArgs('writeChunks')).toHaveLength(5);
  });

  test('reports an error to the crash reporter once', async () => {
    const {phone} = await createPhoneWithCloud();

    await addFailedRun(phone);

    expect(phone.services.crashReporter.recordedErrors).toEqual([
      {error: new Error('permission-denied'), context: 'sync-upload'},
    ]);
  });
});
