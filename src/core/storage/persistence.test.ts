import {createMemoryStorage} from '../../../dev/standIns/memoryStorage';
import {buildRun} from '../../../dev/testing/builders';
import {createTestCore, killTestCore, restartTestCore} from '../../../dev/testing/createTestCore';
import {selectHasWriteFailure} from '../app/app.slice';
import {runsAdded} from '../runs/runs.slice';
import {deleteRun, editRun} from '../runs/runs.thunks';
import {createRowStorage} from './rowStorage';

async function createCoreWithRun() {
  const core = await createTestCore();
  core.dispatch(runsAdded([buildRun()]));
  await core.saveState();
  return core;
}

test('saved state is there after a restart', async () => {
  const core = await restartTestCore(await createCoreWithRun());

  expect(core.getState().runs.entities).toEqual({'run-1': buildRun()});
});

test('a launch that changes nothing writes nothing', async () => {
  const core = await restartTestCore(await createCoreWithRun());

  await core.saveState();

  expect(core.services.storage.statistics.writtenByteCount).toBe(0);
});

test('a failed write is shown, and retried after 5 s', async () => {
  const core = await createTestCore();
  core.services.storage.faults.areWritesFailing = true;
  core.dispatch(runsAdded([buildRun()]));
  await expect(core.saveState()).rejects.toThrow('disk is full');
  expect(selectHasWriteFailure(core.getState())).toBe(true);

  core.services.storage.faults.areWritesFailing = false;
  await core.services.clock.advanceTime(5000);

  expect((await restartTestCore(core)).getState().runs.ids).toEqual(['run-1']);
});

test('a failed read stops the launch until a retry succeeds', async () => {
  const nextProcess = killTestCore(await createCoreWithRun());
  nextProcess.storage.faults.areReadsFailing = true;
  const core = await createTestCore(nextProcess);
  expect(core.getState().app.launchStatus).toBe('unreadable');

  nextProcess.storage.faults.areReadsFailing = false;
  await core.launch();

  expect(core.getState().runs.ids).toEqual(['run-1']);
});

describe.each([
  ['corrupt', '{"ids":'],
  ['from a newer release', JSON.stringify({_persist: {version: 99}})],
])('a slice that is %s', (_description, row) => {
  async function launchWithRow() {
    const core = await createCoreWithRun();
    core.services.storage.rows.set('state/runs/0', row);
    return restartTestCore(core);
  }

  test('stops the launch, and nothing is written', async () => {
    const core = await launchWithRow();

    await core.saveState();

    expect(core.getState().app.launchStatus).toBe('unreadable');
    expect(core.services.storage.statistics.writeCount).toBe(0);
  });

  test('is kept under another key when the user continues', async () => {
    const core = await launchWithRow();
    const archiveKey = `unreadable/${core.services.clock.getWallTimeMs()}/state/runs/0`;

    await core.launch({archiveUnreadable: true});

    expect(core.getState().app.launchStatus).toBe('ready');
    expect(core.services.storage.rows.get(archiveKey)).toBe(row);
  });
});

test('a slice that is set aside after an earlier good read is stored whole again', async () => {
  const firstCore = await createCoreWithRun();
  firstCore.services.storage.rows.set('state/pods', 'corrupt');
  const core = await restartTestCore(firstCore);
  core.services.storage.rows.set('state/runs', 'corrupt');

  await core.launch({archiveUnreadable: true});
  await core.saveState();

  expect((await restartTestCore(core)).getState().runs.ids).toEqual(['run-1']);
});

describe('with 1,000 runs', () => {
  const runs = Array.from({length: 1000}, (_, index) =>
    buildRun({id: `run-${index.toString(16).padStart(4, '0')}`, startedAt: 1000 - index}),
  );

  async function launchWithRuns() {
    const core = await createTestCore();
    core.dispatch(runsAdded(runs));
    await core.saveState();
    return restartTestCore(core);
  }

  test('an edit rewrites less than a twentieth of the stored state', async () => {
    const core = await launchWithRuns();
    const {storage} = core.services;

    await core.dispatch(editRun('run-0001', {title: 'Edited'}));

    expect(storage.statistics.writtenByteCount).toBeLessThan(storage.getStoredByteCount() / 20);
  });

  test('an edit and a delete are there after a restart', async () => {
    const core = await launchWithRuns();
    await core.dispatch(editRun('run-0001', {title: 'Edited'}));
    await core.dispatch(deleteRun('run-0002'));

    expect((await restartTestCore(core)).getState().runs).toEqual(core.getState().runs);
  });

  test('a missing shard stops the launch', async () => {
    const core = await launchWithRuns();
    core.services.storage.rows.delete('state/runs/shard/7');

    expect((await restartTestCore(core)).getState().app.launchStatus).toBe('unreadable');
  });
});

describe('row storage', () => {
  const largeValue = `x${'🏃走'.repeat(400_000)}`;

  test('keeps each row below 512 KB and valid as UTF-8', async () => {
    const storage = createMemoryStorage();

    await createRowStorage(storage).writeValues({key: largeValue});

    const rows = [...storage.rows.values()];
    expect(rows.filter(row => Buffer.byteLength(row) > 512 * 1024 || !row.isWellFormed())).toEqual(
      [],
    );
  });

  test('reads a large value back whole', async () => {
    const storage = createMemoryStorage();
    await createRowStorage(storage).writeValues({key: largeValue});

    expect((await createRowStorage(storage).readValues(['key'])).key === largeValue).toBe(true);
  });

  test('leaves nothing of a longer earlier value', async () => {
    const storage = createMemoryStorage();
    const rowStorage = createRowStorage(storage);
    await rowStorage.writeValues({key: largeValue});

    await rowStorage.writeValues({key: 'short'});

    expect([...storage.rows.values()].filter(Boolean)).toEqual(['short', '1']);
  });
});
