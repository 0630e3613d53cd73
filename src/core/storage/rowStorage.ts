import type {KeyValueStorage} from '../../services/storage/storage';

/** A UTF-16 code unit takes at most 3 bytes in UTF-8, so a row stays below 512 KB. */
const MAX_ROW_LENGTH = 170_000;

function isHighSurrogate(codeUnit: number) {
  return codeUnit >= 0xd800 && codeUnit <= 0xdbff;
}

function splitIntoRows(value: string) {
  const rows: string[] = [];
  for (let start = 0; start < value.length;) {
    const limit = start + MAX_ROW_LENGTH;
    // Half of a surrogate pair would not survive the conversion to UTF-8.
    const end = isHighSurrogate(value.charCodeAt(limit - 1)) ? limit - 1 : limit;
    rows.push(value.slice(start, end));
    start = end;
  }
  return rows;
}

function listRowKeys(key: string, rowCount: number) {
  return Array.from({length: rowCount}, (_, rowIndex) => `${key}/${rowIndex}`);
}

/**
 * Stores values of any size, since Android cannot read a row above about 2 MB. `key` holds the row
 * count and `key/N` holds row N.
 */
export function createRowStorage(storage: KeyValueStorage) {
  const maxRowCounts = new Map<string, number>();

  async function readValue(key: string): Promise<string | null> {
    const header = (await storage.getMany([key]))[key] ?? null;
    if (header === null) {
      return null;
    }
    if (!/^\d{1,4}$/.test(header)) {
      throw new Error(`Row count of key ${key} is not an integer`);
    }
    const rowKeys = listRowKeys(key, Number(header));
    const rows = await storage.getMany(rowKeys);
    const missingKey = rowKeys.find(rowKey => typeof rows[rowKey] !== 'string');
    if (missingKey) {
      throw new Error(`Row ${missingKey} is missing`);
    }
    maxRowCounts.set(key, rowKeys.length);
    return rowKeys.map(rowKey => rows[rowKey]).join('');
  }

  function writeValue(key: string, value: string): Promise<void> {
    const rows = splitIntoRows(value);
    // Rows left from a longer value are emptied, so that deleted data does not stay on the phone.
    const maxRowCount = Math.max(rows.length, maxRowCounts.get(key) ?? 0);
    maxRowCounts.set(key, maxRowCount);
    const entries = listRowKeys(key, maxRowCount).map((rowKey, index) => [
      rowKey,
      rows[index] ?? '',
    ]);
    return storage.setMany({...Object.fromEntries(entries), [key]: String(rows.length)});
  }

  return {readValue, writeValue};
}
