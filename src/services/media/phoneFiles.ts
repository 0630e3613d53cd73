import type * as ReactNativeFs from '@dr.pogodin/react-native-fs';
import {fromByteArray} from 'base64-js';
import type {MediaStore, TemporaryFiles} from './media';

export type FileSystemLibrary = Pick<
  typeof ReactNativeFs,
  | 'CachesDirectoryPath'
  | 'DocumentDirectoryPath'
  | 'appendFile'
  | 'copyFile'
  | 'exists'
  | 'mkdir'
  | 'readdir'
  | 'unlink'
  | 'writeFile'
>;

const MEDIA_URL_PREFIX = 'media:';

// react-native-fs takes plain paths, while sharing and the album take percent-encoded URIs.
function convertToUri(path: string) {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

function convertToPath(uri: string) {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

function getFileName(path: string) {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Gives each file a directory of its own, `<creation time>_<UUID>`, so that it keeps its name. */
function createFileDirectory(fs: FileSystemLibrary, rootPath: string, createUuid: () => string) {
  async function removePath(path: string) {
    if (await fs.exists(path)) {
      await fs.unlink(path);
    }
  }

  async function allocatePath(fileName: string) {
    const directoryPath = `${rootPath}/${Date.now()}_${createUuid()}`;
    await fs.mkdir(directoryPath);
    return `${directoryPath}/${fileName}`;
  }

  async function removeFile(path: string) {
    if (!path.startsWith(`${rootPath}/`)) {
      throw new Error(`path "${path}" is outside "${rootPath}"`);
    }
    await removePath(path.slice(0, path.lastIndexOf('/')));
  }

  async function copyFile(sourcePath: string) {
    const path = await allocatePath(getFileName(sourcePath));
    try {
      await fs.copyFile(sourcePath, path);
    } catch (error) {
      await removeFile(path);
      throw error;
    }
    return path;
  }

  async function removeOldFiles(minAgeMs: number) {
    const directoryNames = (await fs.exists(rootPath)) ? await fs.readdir(rootPath) : [];
    for (const name of directoryNames) {
      // The absolute value covers a clock that was set back.
      if (Math.abs(Date.now() - parseInt(name, 10)) >= minAgeMs) {
        await removePath(`${rootPath}/${name}`);
      }
    }
  }

  return {allocatePath, copyFile, removeFile, removeOldFiles};
}

/** The caches directory is the one that react-native-share's Android file provider covers. */
export function createPhoneFiles(fs: FileSystemLibrary, createUuid: () => string): TemporaryFiles {
  const directory = createFileDirectory(fs, `${fs.CachesDirectoryPath}/temporary`, createUuid);
  return {
    async createFile(fileName) {
      const path = await directory.allocatePath(fileName);
      await fs.writeFile(path, '', 'base64');
      return convertToUri(path);
    },
    copyFile: async uri => convertToUri(await directory.copyFile(convertToPath(uri))),
    appendBytes: (uri, bytes) => fs.appendFile(convertToPath(uri), fromByteArray(bytes), 'base64'),
    removeFile: uri => directory.removeFile(convertToPath(uri)),
    removeOldFiles: directory.removeOldFiles,
  };
}

/** A URL holds a relative path, because iOS moves the documents directory when the app updates. */
export function createPhoneMediaStore(
  fs: FileSystemLibrary,
  files: TemporaryFiles,
  createUuid: () => string,
): MediaStore {
  const rootPath = `${fs.DocumentDirectoryPath}/media`;
  const directory = createFileDirectory(fs, rootPath, createUuid);
  const resolvePath = (url: string) => rootPath + url.slice(MEDIA_URL_PREFIX.length);
  return {
    async put(localUri) {
      const path = await directory.copyFile(convertToPath(localUri));
      return {url: MEDIA_URL_PREFIX + path.slice(rootPath.length)};
    },
    get: url => files.copyFile(convertToUri(resolvePath(url))),
    remove: url => directory.removeFile(resolvePath(url)),
  };
}
