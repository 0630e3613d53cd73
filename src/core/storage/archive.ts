import type {KeyValueStorage} from '../../services/storage/storage';

const ARCHIVE_PREFIX = 'unreadable/';

/** Moves `key` and its `key/…` rows to keys that are never written again. */
export async function archiveRows(storage: KeyValueStorage, key: string, wallTimeMs: number) {
  const rowKeys = (await storage.getAllKeys()).filter(
    rowKey => rowKey === key || rowKey.startsWith(`${key}/`),
  );
  const entries = Object.entries(await storage.getMany(rowKeys)).map(([rowKey, row]) => [
    `${ARCHIVE_PREFIX}${wallTimeMs}/${rowKey}`,
    row ?? '',
  ]);
  await storage.setMany(Object.fromEntries(entries));
  await storage.removeMany(rowKeys);
}

/** Account deletion removes archived rows too, since they may hold the user's data. */
export async function removeArchivedRows(storage: KeyValueStorage) {
  const keys = await storage.getAllKeys();
  await storage.removeMany(keys.filter(key => key.startsWith(ARCHIVE_PREFIX)));
}
