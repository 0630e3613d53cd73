import {toByteArray} from 'base64-js';
import type {Clock} from '../../src/services/clock/clock';
import {systemClock} from '../../src/services/clock/systemClock';
import type {
  ChatApp,
  ImagePicker,
  MediaServices,
  SharedFile,
  ViewCapture,
} from '../../src/services/media/media';
import {createEmitter} from '../../src/utils/emitter';
import {createFakeMediaStore} from './fakeMediaStore';
import {createMemoryFiles, type CreateUri, type MemoryFile} from './memoryFiles';

/** A 1 × 1 RGBA image. */
const PIXEL_PNG = toByteArray(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
);

/** A file that left the app. */
export interface SentFile extends MemoryFile {
  destination: 'shareSheet' | 'album' | ChatApp;
  mimeType: string;
}

export function createFakeMediaServices(clock: Clock = systemClock, createUri?: CreateUri) {
  const files = createMemoryFiles(clock, createUri);
  const sentFiles: SentFile[] = [];
  const sentFileEvents = createEmitter<SentFile>();

  async function sendFile(destination: SentFile['destination'], {uri, mimeType}: SharedFile) {
    const sentFile = {...files.readFile(uri), destination, mimeType};
    sentFiles.push(sentFile);
    sentFileEvents.emit(sentFile);
  }

  const sharing = {
    /** Null behaves as iOS does. */
    installedChatApps: ['whatsApp', 'telegram'] as ChatApp[] | null,
    listChatApps: async () => sharing.installedChatApps,
    openShareSheet: (file: SharedFile) => sendFile('shareSheet', file),
    sendToChatApp: (chatApp: ChatApp, file: SharedFile) => sendFile(chatApp, file),
  };

  const imagePicker: ImagePicker & {nextImageByteCount: number | null} = {
    /** The size of the image that the user picks; null cancels the picker. */
    nextImageByteCount: 200_000,
    async pickImage() {
      const byteCount = imagePicker.nextImageByteCount;
      const image = {fileName: 'screenshot.png', bytes: new Uint8Array(PIXEL_PNG)};
      return byteCount === null ? null : {uri: files.addFile(image), byteCount};
    },
  };

  const viewCapture: ViewCapture = {captureView: async () => PIXEL_PNG};

  const services = {
    files,
    viewCapture,
    sharing,
    album: {saveImage: (uri: string) => sendFile('album', {uri, mimeType: 'image/png'})},
    imagePicker,
    store: createFakeMediaStore(files, clock),
  } satisfies MediaServices;
  return {...services, sentFiles, subscribeToSentFiles: sentFileEvents.subscribe};
}

export type FakeMediaServices = ReturnType<typeof createFakeMediaServices>;
