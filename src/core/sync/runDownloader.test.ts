import {createFakeCloud, createFakeSyncApi} from '../../../dev/standIns/fakeSyncApi';
import {flushPromises} from '../../../dev/standIns/simulatedClock';
import {
  createSyncTestPhone,
  hangRequest,
  refuseRequest,
  restartSyncTestPhone,
  sendRequest,
  TEST_USER_ID,
} from '../../../dev/testing/syncTestPhone';
import {deleteRun} from '../runs/runs.thunks';

const isChunkRead = request => request.name === 'readChunks';

/** `phone` has not pulled the runs yet. The run with the highest number is the newest. */
async function setUpPhones(runCount = 1) {
  const cloud = createFakeCloud();
  const sourcePhone = await createSyncTestPhone({syncApi: createFakeSyncApi(cloud)});
  const phone = await createSyncTestPhone({syncApi: createFakeSyncApi(cloud)});
  for (let number = 1; number <= runCount; number++) {
    await sourcePhone.addRun({id: `run-${number}`, startedAt: number});
  }
  await sourcePhone.waitUntilIdle();
  return {sourcePhone, phone, account: cloud.getAccount(TEST_USER_ID)};
}

function listDownloadedIds(phone) {
  return phone
    .listVisibleRuns()
    .filter(run => run.isDownloaded)
    .map(run => run.id);
}

test('Sync now resolves with the rows, before their samples arrive', async () => {
  const {phone} = await setUpPhones();
  phone.requests.setHandler(hangRequest, isChunkRead);

  await phone.syncEngine.syncNow();

  expect(phone.getRun()).toMatchObject({syncState: 'synced', isDownloaded: false});
});

test('downloads the newest runs first', async () => {
  const {phone} = await setUpPhones(5);

  await phone.syncAll();

  const runIds = phone.requests.listArgs('readChunks').map(args => args[1]);
  expect(runIds).toEqual(['run-5', 'run-4', 'run-3', 'run-2', 'run-1']);
});

test('downloads an opened run ahead of the queue', async () => {
  const {phone} = await setUpPhones(5);
  phone.requests.setHandler(hangRequest, ({args}) => /^run-[2-5]$/.test(args[1]));
  await phone.syncEngine.syncNow();

  await phone.syncEngine.downloadRun('run-1');

  expect(listDownloadedIds(phone)).toEqual(['run-1']);
});

test('shares a download that is already in progress', async () => {
  const {phone} = await setUpPhones();
  const heldRequest = phone.requests.holdNext('readChunks');
  await phone.syncEngine.syncNow();
  const releaseRequest = await heldRequest;

  const download = phone.syncEngine.downloadRun('run-1');
  releaseRequest();
  await download;

  expect(phone.requests.listArgs('readChunks')).toHaveLength(1);
});

test('rejects the download of a run while offline', async () => {
  const {phone} = await setUpPhones();
  phone.requests.setHandler(hangRequest, isChunkRead);
  await phone.syncEngine.syncNow();
  phone.setOnline(false);

  await expect(phone.syncEngine.downloadRun('run-1')).rejects.toThrow('offline');
});

test('downloads the other runs when one fails', async () => {
  const {phone} = await setUpPhones(3);
  phone.requests.setHandler(refuseRequest, ({args}) => args[1] === 'run-3');

  await phone.syncAll();

  expect(listDownloadedIds(phone)).toEqual(['run-2', 'run-1']);
});

test('retries a failed download after 5 s', async () => {
  const {phone} = await setUpPhones();
  phone.requests.setHandler(refuseRequest, isChunkRead);
  await phone.syncAll();
  phone.requests.setHandler(sendRequest);

  await phone.services.clock.advanceTime(5000);

  expect(listDownloadedIds(phone)).toEqual(['run-1']);
});

test('continues the downloads after a kill', async () => {
  const {phone} = await setUpPhones();
  phone.requests.setHandler(hangRequest, isChunkRead);
  await phone.syncEngine.syncNow();
  await phone.saveState();

  const restartedPhone = await restartSyncTestPhone(phone);

  expect(listDownloadedIds(restartedPhone)).toEqual(['run-1']);
});

test('rebuilds the summary if the cloud has a corrupt one', async () => {
  const {sourcePhone, phone, account} = await setUpPhones();
  account.summaryTexts.set('run-1', '{"version"');

  await phone.syncAll();

  const {splits} = await phone.summaryStore.readSummary(phone.getRun());
  expect(splits).toEqual((await sourcePhone.summaryStore.readSummary(sourcePhone.getRun())).splits);
});

test('stores nothing of a run that is deleted during its download', async () => {
  const {phone} = await setUpPhones();
  const heldRequest = phone.requests.holdNext('readChunks');
  await phone.syncEngine.syncNow();
  const releaseRequest = await heldRequest;
  phone.requests.setHandler(hangRequest);

  await phone.dispatch(deleteRun('run-1'));
  releaseRequest();
  await flushPromises();

  expect(phone.listRunKeys()).toEqual([]);
});
