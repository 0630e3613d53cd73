import type {KeyValueStorage} from '../../src/services/storage/storage';

/** Passing the `rows` of an earlier instance simulates a new process on the same phone. */
export function createMemoryStorage(rows = new Map<string, string>()) {
  const faults = {
    areReadsFailing: false,
    areWritesFailing: false,
    /** The process ends at the write after this many more: that call and all later ones hang. */
    remainingWriteCount: Infinity,
  };
  const statistics = {writeCount: 0, writtenByteCount: 0, readKeyCount: 0};

  const isKilled = () => faults.remainingWriteCount < 0;

  async function readRows<Result>(read: () => Result): Promise<Result> {
    if (faults.areReadsFailing) {
      throw new Error('SQLITE_IOERR: disk I/O error');
    }
    return isKilled() ? new Promise(() => {}) : read();
  }

  async function writeRows(write: () => void): Promise<void> {
    faults.remainingWriteCount--;
    if (isKilled()) {
      return new Promise(() => {});
    }
    if (faults.areWritesFailing) {
      throw new Error('SQLITE_FULL: database or disk is full');
    }
    statistics.writeCount++;
    write();
  }

  const storage: KeyValueStorage = {
    getMany: keys =>
      readRows(() => {
        statistics.readKeyCount += keys.length;
        return Object.fromEntries(keys.map(key => [key, rows.get(key) ?? null]));
      }),
    getAllKeys: () => readRows(() => [...rows.keys()]),
    setMany: entries =>
      writeRows(() => {
        for (const [key, value] of Object.entries(entries)) {
          rows.set(key, value);
          statistics.writtenByteCount += key.length + value.length;
        }
      }),
    removeMany: keys => writeRows(() => keys.forEach(key => rows.delete(key))),
  };

  return {
    ...storage,
    rows,
    faults,
    statistics,
    isKilled,
    killProcess() {
      faults.remainingWriteCount = -1;
    },
    getStoredByteCount: () =>
      [...rows].reduce((sum, [key, value]) => sum + key.length + value.length, 0),
  };
}

export type MemoryStorage = ReturnType<typeof createMemoryStorage>;
