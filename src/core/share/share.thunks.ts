import {config} from '../../config';
import {getRunFileStem} from '../../domain/export/fileNames';
import {createPngStitcher} from '../../domain/png/pngStitcher';
import type {Run} from '../../domain/runs/run';
import type {ChatApp, SharedFile} from '../../services/media/media';
import type {AppThunk, Core} from '../core';
import {
  SHARED_FILE_LIFETIME_MS,
  throwIfAborted,
  writeTemporaryFile,
  type TaskControl,
} from './fileTask';

/** Holds the URL of the one stored share image, so that a crash leaves no orphan in the store. */
const IMAGE_URL_KEY = 'share/imageUrl';

export interface ShareImage {
  /** Its address in the `MediaStore`. */
  url: string;
  byteCount: number;
}

/** Returns the PNG of one segment of the image. */
export type CaptureSegment = () => Promise<Uint8Array>;

/** Removes the stored share image, if there is one. */
export function discardShareImage(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, {services, storage}) => {
    const url = (await storage.getMany([IMAGE_URL_KEY]))[IMAGE_URL_KEY];
    if (url) {
      await storage.removeMany([IMAGE_URL_KEY]);
      await services.media.store.remove(url);
    }
  };
}

/** Removes the share image and the expired temporary files. Never rejects. */
export function cleanUpSharedFiles(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services}) => {
    try {
      await dispatch(discardShareImage());
      await services.media.files.removeOldFiles(SHARED_FILE_LIFETIME_MS);
    } catch (error) {
      // The user loses nothing, and the next cleanup tries again.
      services.crashReporter.recordError(error, 'share-cleanup');
    }
  };
}

async function stitchSegments(segments: CaptureSegment[], {signal, onProgress}: TaskControl) {
  const stitcher = createPngStitcher();
  for (const [index, captureSegment] of segments.entries()) {
    throwIfAborted(signal);
    stitcher.addSegment(await captureSegment());
    // The last step is writing the file.
    onProgress((index + 1) / (segments.length + 1));
  }
  return stitcher.finishImage().parts;
}

async function storeImage({services, storage}: Core, uri: string, signal: AbortSignal) {
  const {store} = services.media;
  const {url} = await store.put(uri);
  try {
    throwIfAborted(signal);
    await storage.setMany({[IMAGE_URL_KEY]: url});
    return url;
  } catch (error) {
    await store.remove(url);
    throw error;
  }
}

/** Captures the segments from top to bottom, and replaces the stored share image with the result. */
export function createShareImage(
  run: Run,
  segments: CaptureSegment[],
  control: TaskControl,
): AppThunk<Promise<ShareImage>> {
  return async (dispatch, _getState, core) => {
    const {files} = core.services.media;
    await dispatch(discardShareImage());
    const parts = await stitchSegments(segments, control);
    const fileName = `${getRunFileStem(run)}.png`;
    const uri = await writeTemporaryFile(files, fileName, control.signal, async writeBytes => {
      for (const part of parts) {
        await writeBytes(part);
      }
    });
    try {
      const url = await storeImage(core, uri, control.signal);
      return {url, byteCount: parts.reduce((byteCount, part) => byteCount + part.length, 0)};
    } finally {
      await files.removeFile(uri);
    }
  };
}

export function isWithinChatAppLimit(image: ShareImage) {
  return image.byteCount <= config.chatAppImageLimitBytes;
}

export type ImageDestination = 'album' | 'shareSheet' | ChatApp;

export function sendShareImage(
  image: ShareImage,
  destination: ImageDestination,
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, {services}) => {
    const {album, files, sharing, store} = services.media;
    const file: SharedFile = {uri: await store.get(image.url), mimeType: 'image/png'};
    let isHeldByReceiver = false;
    try {
      throwIfAborted(signal);
      if (destination === 'album') {
        await album.saveImage(file.uri);
      } else if (destination === 'shareSheet') {
        await sharing.openShareSheet(file);
      } else {
        await sharing.sendToChatApp(destination, file);
      }
      isHeldByReceiver = destination !== 'album';
    } finally {
      if (!isHeldByReceiver) {
        await files.removeFile(file.uri);
      }
    }
  };
}

/** Shows the system prompt if it still can. Resolves to whether images may be saved. */
export function requestAlbumAccess(): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, {services}) =>
    (await services.permissions.requestPermission('photos')) === 'granted';
}
