import type {View} from 'react-native';

/** Files in the cache directory. A file's URI can be shared and shown in an `Image`. */
export interface TemporaryFiles {
  /** Returns the URI of a new, empty file. `fileName` need not be unique. */
  createFile(fileName: string): Promise<string>;
  /** Returns the URI of a temporary copy of any local file, under the same name. */
  copyFile(uri: string): Promise<string>;
  appendBytes(uri: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing if the file is absent. */
  removeFile(uri: string): Promise<void>;
  /** A `minAgeMs` of 0 removes every file. */
  removeOldFiles(minAgeMs: number): Promise<void>;
}

export interface ViewCapture {
  /** Returns a PNG of a mounted, laid-out view with `collapsable={false}`. */
  captureView(view: View): Promise<Uint8Array>;
}

export const CHAT_APPS = ['whatsApp', 'telegram', 'messenger', 'viber'] as const;
export type ChatApp = (typeof CHAT_APPS)[number];

export interface SharedFile {
  uri: string;
  mimeType: string;
}

/** The receiving app may read a file after these calls resolve, so keep it for a while. */
export interface Sharing {
  /** Resolves, too, if the user dismisses the sheet. */
  openShareSheet(file: SharedFile): Promise<void>;
  /** The installed chat apps. Null on iOS, where a file reaches an app only through the sheet. */
  listChatApps(): Promise<ChatApp[] | null>;
  sendToChatApp(chatApp: ChatApp, file: SharedFile): Promise<void>;
}

export interface PhotoAlbum {
  /** Needs the `photos` permission. */
  saveImage(uri: string): Promise<void>;
}

export interface PickedImage {
  /** Temporary: pass it to `MediaStore.put` to keep the image. */
  uri: string;
  byteCount: number;
}

export interface ImagePicker {
  /** Opens the system picker, which needs no permission. Null if the user cancels. */
  pickImage(): Promise<PickedImage | null>;
}

/** Keeps share images and feedback screenshots. */
export interface MediaStore {
  /** Stores a copy of the file. `url` identifies it, and stays valid across app updates. */
  put(localUri: string): Promise<{url: string}>;
  /** Returns the URI of a temporary local copy. Rejects if nothing is stored at `url`. */
  get(url: string): Promise<string>;
  /** Does nothing if nothing is stored at `url`. */
  remove(url: string): Promise<void>;
}

export interface MediaServices {
  files: TemporaryFiles;
  viewCapture: ViewCapture;
  sharing: Sharing;
  album: PhotoAlbum;
  imagePicker: ImagePicker;
  store: MediaStore;
}
