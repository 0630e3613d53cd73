import {clear, createStore, delMany, getMany, keys, setMany} from 'idb-keyval';
import type {KeyValueStorage} from '../../src/services/storage/storage';

/** Each call is one IndexedDB transaction, so `setMany` and `removeMany` are atomic. */
export function createIndexedDbStorage(databaseName: string) {
  const store = createStore(databaseName, 'rows');
  const faults = {areReadsFailing: false, areWritesFailing: false};
  let isKilled = false;

  async function readRows<Result>(read: () => Promise<Result>) {
    if (faults.areReadsFailing) {
      throw new Error('Simulated storage fault: areReadsFailing=true');
    }
    return read();
  }

  async function writeRows(write: () => Promise<void>) {
    if (faults.areWritesFailing) {
      throw new Error('Simulated storage fault: areWritesFailing=true');
    }
    return isKilled ? new Promise<void>(() => {}) : write();
  }

  const storage: KeyValueStorage = {
    getMany: rowKeys =>
      readRows(async () => {
        const values = await getMany<string | undefined>(rowKeys, store);
        return Object.fromEntries(rowKeys.map((key, index) => [key, values[index] ?? null]));
      }),
    getAllKeys: () => readRows(() => keys<string>(store)),
    setMany: entries => writeRows(() => setMany(Object.entries(entries), store)),
    removeMany: rowKeys => writeRows(() => delMany(rowKeys, store)),
  };

  return {
    ...storage,
    faults,
    /** Later writes never complete, as when the process has ended. */
    killProcess() {
      isKilled = true;
    },
    clearRows: () => clear(store),
  };
}
