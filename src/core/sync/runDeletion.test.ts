import {createPhoneWithCloud, restartSyncTestPhone} from '../../../dev/testing/syncTestPhone';
import {deleteRun} from '../runs/runs.thunks';

test('removes a synced run from the cloud and the phone', async () => {
  const {phone, account} = await createPhoneWithCloud();
  await phone.addRun();
  await phone.waitUntilIdle();

  await phone.dispatch(deleteRun('run-1'));
  await phone.waitUntilIdle();

  expect(account.runs.isDeleted('run-1')).toBe(true);
  expect(phone.getRun()).toBeUndefined();
  expect(phone.listRunKeys()).toEqual([]);
});

test('sends nothing for a run that was never uploaded', async () => {
  const {phone} = await createPhoneWithCloud();
  phone.setOnline(false);
  await phone.addRun();

  await phone.dispatch(deleteRun('run-1'));
  phone.setOnline(true);
  await phone.waitUntilIdle();

  expect(phone.requests.listArgs('deleteRun')).toEqual([]);
});

test('stops an upload in progress and removes its chunks', async () => {
  const {phone, account} = await createPhoneWithCloud();
  const heldRequest = phone.requests.holdNext('writeChunks');
  await phone.addRun({durationS: 7200});
  const releaseRequest = await heldRequest;

  await phone.dispatch(deleteRun('run-1'));
  releaseRequest();
  await phone.waitUntilIdle();

  expect(phone.requests.listArgs('writeChunks')).toHaveLength(1);
  expect(account.chunks.size).toBe(0);
});

test('syncs a delete that was made offline before a kill', async () => {
  const {phone, account} = await createPhoneWithCloud();
  await phone.addRun();
  await phone.waitUntilIdle();
  phone.setOnline(false);
  await phone.dispatch(deleteRun('run-1'));

  await restartSyncTestPhone(phone);

  expect(account.runs.isDeleted('run-1')).toBe(true);
});
