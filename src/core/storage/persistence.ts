import type {Reducer} from '@reduxjs/toolkit';
import {
  createMigrate,
  persistReducer,
  type MigrationManifest,
  type PersistedState,
} from 'redux-persist';
import type {Services} from '../../services/services';
import type {KeyValueStorage} from '../../services/storage/storage';
import {archiveRows} from './archive';
import {createRowStorage} from './rowStorage';
import {createSliceCodec, type SliceCodec, type SliceState} from './sliceCodec';
import {createStateWriter} from './stateWriter';

const KEY_PREFIX = 'state/';

export interface SliceFormat {
  version: number;
  /** Keyed by the version that each migration produces. */
  migrations?: MigrationManifest;
  /** For an entity adapter's state that grows without limit. */
  isSharded?: boolean;
}

interface Slice extends SliceFormat {
  codec: SliceCodec;
  /** Migrated to the current version. */
  launchState?: PersistedState;
}

interface PersistenceOptions {
  services: Services;
  storage: KeyValueStorage;
  onWriteSuccess(): void;
  onWriteFailure(error: unknown): void;
}

/**
 * Connects redux-persist to storage. Left alone, redux-persist answers a slow or failed read with
 * initial state and then overwrites what was stored. So slices are read here first, and
 * redux-persist is started only after all of them were readable.
 */
export function createPersistence(options: PersistenceOptions) {
  const {services, storage} = options;
  const {readValues, writeValues} = createRowStorage(storage);
  const {setValues, flushValues} = createStateWriter({
    clock: services.clock,
    writeValues,
    onSuccess: options.onWriteSuccess,
    onFailure: options.onWriteFailure,
  });
  const slices = new Map<string, Slice>();

  function persistSlice<State>(key: string, reducer: Reducer<State>, format: SliceFormat) {
    const slice: Slice = {...format, codec: createSliceCodec(KEY_PREFIX + key, !!format.isSharded)};
    slices.set(key, slice);
    const config = {
      key,
      keyPrefix: KEY_PREFIX,
      version: format.version,
      timeout: 0,
      // redux-persist would serialize the whole slice twice for each change, and again at launch.
      serialize: false,
      getStoredState: async () => slice.launchState,
      storage: {
        getItem: async () => slice.launchState,
        async setItem(_storageKey: string, state: SliceState) {
          const changedValues = slice.codec.encodeChanges(state);
          if (Object.keys(changedValues).length > 0) {
            setValues(changedValues);
          }
        },
        removeItem: (storageKey: string) => storage.removeMany([storageKey]),
      },
    };
    // The `_persist` field that redux-persist adds is not part of the app's state type.
    return persistReducer(config, reducer) as unknown as Reducer<State>;
  }

  async function readSlice(key: string, slice: Slice) {
    const {version, migrations = {}, codec} = slice;
    const state = codec.decodeState(await readValues(codec.keys)) as PersistedState & SliceState;
    const storedVersion = state ? state._persist.version : null;
    if (storedVersion !== null && !(storedVersion <= version)) {
      throw new Error(`Slice ${key} has version ${storedVersion}, expected ${version}`);
    }
    slice.launchState = await createMigrate(migrations)(state, version);
    if (storedVersion === version) {
      codec.setStoredState(state);
    }
  }

  /** Returns the keys of the slices that could not be read. */
  async function readSlices(): Promise<string[]> {
    const unreadableKeys: string[] = [];
    await Promise.all(
      [...slices].map(([key, slice]) =>
        readSlice(key, slice).catch(() => {
          // A parser's own message can quote the stored text, which is personal data.
          services.crashReporter.recordError(new Error(`Slice ${key} is unreadable`), 'state-read');
          unreadableKeys.push(key);
        }),
      ),
    );
    return unreadableKeys;
  }

  function archiveSlice(key: string) {
    // An earlier attempt may have read the slice; its values are about to leave storage.
    slices.get(key)?.codec.resetStoredState();
    return archiveRows(storage, KEY_PREFIX + key, services.clock.getWallTimeMs());
  }

  return {persistSlice, readSlices, archiveSlice, flushValues};
}

export type Persistence = ReturnType<typeof createPersistence>;
