import type {Reducer} from '@reduxjs/toolkit';
import {
  createMigrate,
  getStoredState,
  persistReducer,
  type MigrationManifest,
  type PersistedState,
} from 'redux-persist';
import type {Services} from '../../services/services';
import type {KeyValueStorage} from '../../services/storage/storage';
import {archiveRows} from './archive';
import {createRowStorage} from './rowStorage';
import {createStateWriter} from './stateWriter';

const KEY_PREFIX = 'state/';

export interface SliceFormat {
  version: number;
  /** Keyed by the version that each migration produces. */
  migrations?: MigrationManifest;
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
  const {readValue, writeValue} = createRowStorage(storage);
  const {setValue, flushValues} = createStateWriter({
    clock: services.clock,
    writeValue,
    onSuccess: options.onWriteSuccess,
    onFailure: options.onWriteFailure,
  });
  const launchValues = new Map<string, string | null>();

  async function getItem(key: string) {
    launchValues.set(key, await readValue(key));
    return launchValues.get(key);
  }

  /** redux-persist writes every slice back after launch, changed or not. */
  async function setItem(key: string, value: string) {
    if (value !== launchValues.get(key)) {
      setValue(key, value);
    }
    launchValues.delete(key);
  }

  const baseConfig = {
    keyPrefix: KEY_PREFIX,
    storage: {
      getItem,
      setItem,
      removeItem: (key: string) => storage.removeMany([key]),
    },
  };
  const formats = new Map<string, SliceFormat>();
  const storedStates = new Map<string, PersistedState>();

  function persistSlice<State>(key: string, reducer: Reducer<State>, format: SliceFormat) {
    formats.set(key, format);
    const config = {
      ...baseConfig,
      key,
      version: format.version,
      timeout: 0,
      getStoredState: async () => storedStates.get(key),
    };
    // The `_persist` field that redux-persist adds is not part of the app's state type.
    return persistReducer(config, reducer) as unknown as Reducer<State>;
  }

  async function readSlice(key: string, {version, migrations = {}}: SliceFormat) {
    const state = (await getStoredState({...baseConfig, key})) as PersistedState;
    if (state && !(state._persist.version <= version)) {
      throw new Error(`Slice ${key} has version ${state._persist.version}, expected ${version}`);
    }
    storedStates.set(key, await createMigrate(migrations)(state, version));
  }

  /** Returns the keys of the slices that could not be read. */
  async function readSlices(): Promise<string[]> {
    const unreadableKeys: string[] = [];
    await Promise.all(
      [...formats].map(([key, format]) =>
        readSlice(key, format).catch(() => {
          // A parser's own message can quote the stored text, which is personal data.
          services.crashReporter.recordError(new Error(`Slice ${key} is unreadable`), 'state-read');
          unreadableKeys.push(key);
        }),
      ),
    );
    return unreadableKeys;
  }

  function archiveSlice(key: string) {
    return archiveRows(storage, KEY_PREFIX + key, services.clock.getWallTimeMs());
  }

  return {persistSlice, readSlices, archiveSlice, flushValues};
}

export type Persistence = ReturnType<typeof createPersistence>;
