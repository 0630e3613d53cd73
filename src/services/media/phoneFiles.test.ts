import * as nodeFs from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {createPhoneFiles, createPhoneMediaStore} from './phoneFiles';

let rootPath;

beforeEach(() => {
  rootPath = nodeFs.mkdtempSync(path.join(tmpdir(), 'instep-files-'));
});

afterEach(() => {
  nodeFs.rmSync(rootPath, {recursive: true});
  jest.restoreAllMocks();
});

/** The used part of react-native-fs, on a real directory. */
function createServices(containerName = 'container') {
  const fs = {
    ...nodeFs.promises,
    CachesDirectoryPath: `${rootPath}/${containerName}/Caches`,
    DocumentDirectoryPath: `${rootPath}/${containerName}/Documents`,
    exists: async filePath => nodeFs.existsSync(filePath),
    mkdir: directoryPath => nodeFs.promises.mkdir(directoryPath, {recursive: true}),
    unlink: filePath => nodeFs.promises.rm(filePath, {recursive: true}),
  };
  const createUuid = () => crypto.randomUUID();
  const files = createPhoneFiles(fs, createUuid);
  return {files, store: createPhoneMediaStore(fs, files, createUuid)};
}

function readBytes(uri) {
  return [...nodeFs.readFileSync(fileURLToPath(uri))];
}

function createPickedImage() {
  const filePath = path.join(rootPath, 'picked.png');
  nodeFs.writeFileSync(filePath, Uint8Array.of(7, 8));
  return pathToFileURL(filePath).href;
}

test('a file holds the appended bytes in order', async () => {
  const {files} = createServices();
  const uri = await files.createFile('run.fit');

  await files.appendBytes(uri, Uint8Array.of(0, 255));
  await files.appendBytes(uri, Uint8Array.of(1, 2, 3).subarray(1));

  expect(readBytes(uri)).toEqual([0, 255, 2, 3]);
});

test('a URI encodes the characters of a name that URIs reserve', async () => {
  const uri = await createServices().files.createFile('100% #1 走.csv');

  expect(path.basename(fileURLToPath(uri))).toBe('100% #1 走.csv');
  expect(readBytes(uri)).toEqual([]);
});

test('removeOldFiles keeps the younger files', async () => {
  const {files} = createServices();
  const now = jest.spyOn(Date, 'now').mockReturnValue(1000);
  const oldUri = await files.createFile('run.fit');
  now.mockReturnValue(5000);
  const youngUri = await files.createFile('run.fit');

  await files.removeOldFiles(4000);

  expect([oldUri, youngUri].map(uri => nodeFs.existsSync(new URL(uri)))).toEqual([false, true]);
});

test('removeFile refuses a file that is not temporary', async () => {
  await expect(createServices().files.removeFile(createPickedImage())).rejects.toThrow('outside');
});

test('a stored image survives a move of the app container', async () => {
  const {url} = await createServices('before').store.put(createPickedImage());
  nodeFs.renameSync(`${rootPath}/before`, `${rootPath}/after`);

  const uri = await createServices('after').store.get(url);

  expect(readBytes(uri)).toEqual([7, 8]);
});

test('get rejects after remove', async () => {
  const {store} = createServices();
  const {url} = await store.put(createPickedImage());

  await store.remove(url);

  await expect(store.get(url)).rejects.toThrow('ENOENT');
});
