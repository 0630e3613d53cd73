import {flushPromises} from '../../../dev/standIns/simulatedClock';
import {createSyncTestPhone, restartSyncTestPhone} from '../../../dev/testing/syncTestPhone';
import {deleteRun, editRun} from './runs.thunks';

async function createGuestPhoneWithRun() {
  const phone = await createSyncTestPhone({userId: null});
  await phone.addRun();
  return phone;
}

test('an edit survives a kill', async () => {
  const phone = await createGuestPhoneWithRun();

  await phone.dispatch(editRun('run-1', {notes: 'Windy'}));

  expect((await restartSyncTestPhone(phone)).getRun().notes).toBe('Windy');
});

test('an edit moves updatedAt forward on a clock that is behind', async () => {
  const phone = await createGuestPhoneWithRun();
  const {updatedAt} = phone.getRun();
  phone.services.clock.shiftWallTime(-86_400_000);

  await phone.dispatch(editRun('run-1', {title: 'Tempo'}));

  expect(phone.getRun().updatedAt).toBe(updatedAt + 1);
});

test("deleting a guest's run removes its row, chunks and summary", async () => {
  const phone = await createGuestPhoneWithRun();

  await phone.dispatch(deleteRun('run-1'));

  expect(phone.getRun()).toBeUndefined();
  expect(phone.listRunKeys()).toEqual([]);
});

test('deleting a synced run offline hides it and removes its samples at once', async () => {
  const phone = await createSyncTestPhone();
  await phone.addRun();
  await phone.waitUntilIdle();
  phone.setOnline(false);

  await phone.dispatch(deleteRun('run-1'));

  expect(phone.listVisibleRuns()).toEqual([]);
  expect(phone.listRunKeys()).toEqual([]);
});

test('a kill before a delete is stored keeps the run whole', async () => {
  const phone = await createGuestPhoneWithRun();
  const runKeys = phone.listRunKeys();
  phone.services.storage.faults.remainingWriteCount = 0;

  void phone.dispatch(deleteRun('run-1'));
  await flushPromises();
  const restartedPhone = await restartSyncTestPhone(phone);

  expect(restartedPhone.listVisibleRuns()).toHaveLength(1);
  expect(restartedPhone.listRunKeys()).toEqual(runKeys);
});

test.each([1, 2])('a delete killed after write %i is completed at launch', async writeCount => {
  const phone = await createGuestPhoneWithRun();
  phone.services.storage.faults.remainingWriteCount = writeCount;

  void phone.dispatch(deleteRun('run-1'));
  await flushPromises();
  const restartedPhone = await restartSyncTestPhone(phone);

  expect(restartedPhone.listVisibleRuns()).toEqual([]);
  expect(restartedPhone.listRunKeys()).toEqual([]);
});
