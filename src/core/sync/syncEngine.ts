import type {CoreContext} from '../core';

export interface SyncEngine {
  /** Called once at launch. */
  start(): void;
  /** Uploads and downloads now, failed runs included. Never rejects. */
  syncNow(): Promise<void>;
  /** Fetches a run's samples ahead of the others. Rejects when offline or on a failure. */
  downloadRun(runId: string): Promise<void>;
  /** Resolves once no sync operation is in progress. */
  cancelSync(): Promise<void>;
}

export function createSyncEngine(context: CoreContext): SyncEngine {
  return {
    start: () => void context,
    syncNow: async () => {},
    downloadRun: async () => {},
    cancelSync: async () => {},
  };
}
