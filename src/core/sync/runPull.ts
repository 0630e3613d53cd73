import type {ChangePage, Changes, CloudRun, Cursor, SyncApi} from '../../services/firebase/sync';
import {cloudRunsReceived, type RunCursors} from '../runs/runs.slice';
import {createBatch} from './runBatches';
import type {SyncSession} from './syncSession';

export function mergeChanges<Row>(changes: Changes<Row>[]): Changes<Row> {
  return {
    rows: changes.flatMap(({rows}) => rows),
    deletedIds: changes.flatMap(({deletedIds}) => deletedIds),
  };
}

/** Calls `onPage` for each page after `startCursor` that is not empty. */
export async function pullPages<Row>(
  session: SyncSession,
  startCursor: Cursor | null,
  listPage: (api: SyncApi, cursor: Cursor | null) => Promise<ChangePage<Row>>,
  onPage: (page: ChangePage<Row>) => void,
) {
  let page: ChangePage<Row> | undefined;
  do {
    const cursor: Cursor | null = page ? page.cursor : startCursor;
    page = await session.sendRequest(api => listPage(api, cursor));
    if (page.malformedCount > 0) {
      session.reportError(new Error('Skipped a document that fails its schema'), 'sync-pull');
    }
    if (page.rows.length + page.deletedIds.length + page.malformedCount > 0) {
      onPage(page);
    }
  } while (page.hasMore);
}

async function pullCollection(
  session: SyncSession,
  name: keyof RunCursors,
  listPage: (api: SyncApi, cursor: Cursor | null) => Promise<ChangePage<CloudRun>>,
) {
  const {userId, dispatch, getState} = session;
  const batch = createBatch<ChangePage<CloudRun>>(session, pages => {
    const cursors = {[name]: pages.at(-1)?.cursor};
    dispatch(cloudRunsReceived({userId, ...mergeChanges(pages), cursors}));
  });
  try {
    const cursor = getState().runs.cursors[userId]?.[name] ?? null;
    await pullPages(session, cursor, listPage, batch.addItem);
  } finally {
    batch.flushBatch();
  }
}

/** Tombstones come second, so a run that is purged between the two queries is not missed. */
export async function pullRuns(session: SyncSession) {
  const {userId} = session;
  await pullCollection(session, 'runs', (api, cursor) => api.listRunChanges(userId, cursor));
  await pullCollection(session, 'tombstones', (api, cursor) => api.listTombstones(userId, cursor));
}
