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

  function listStoredRowKeys(key: string, header: string) {
    if (!/^\d{1,4}$/.test(header)) {
      throw new Error(`Row count of key ${key} is not an integer`);
    }
    return listRowKeys(key, Number(header));
  }

  /** Leaves out the keys that were never written. Rejects if a row of a value is missing. */
  async function readValues(keys: string[]): Promise<Partial<Record<string, string>>> {
    const layouts = Object.entries(await storage.getMany(keys)).flatMap(([key, header]) =>
      typeof header === 'string' ? {key, rowKeys: listStoredRowKeys(key, header)} : [],
    );
    const allRowKeys = layouts.flatMap(({rowKeys}) => rowKeys);
    const rows = await storage.getMany(allRowKeys);
    const missingKey = allRowKeys.find(rowKey => typeof rows[rowKey] !== 'string');
    if (missingKey) {
      throw new Error(`Row ${missingKey} is missing`);
    }
    layouts.forEach(({key, rowKeys}) => maxRowCounts.set(key, rowKeys.length));
    return Object.fromEntries(
      layouts.map(({key, rowKeys}) => [key, rowKeys.map(rowKey => rows[rowKey]).join('')]),
    );
  }

  /** Writes all of `values` or none. */
  function writeValues(values: Record<string, string>): Promise<void> {
    const entries: Record<string, string> = {};
    for (const [key, value] of Object.entries(values)) {
      const rows = splitIntoRows(value);
      // Rows left from a longer value are emptied, so that deleted data does not stay on the phone.
      const maxRowCount = Math.max(rows.length, maxRowCounts.get(key) ?? 0);
      maxRowCounts.set(key, maxRowCount);
      listRowKeys(key, maxRowCount).forEach((rowKey, index) => {
        entries[rowKey] = rows[index] ?? '';
      });
      entries[key] = String(rows.length);
    }
    return storage.setMany(entries);
  }

  return {readValues, writeValues};
}
