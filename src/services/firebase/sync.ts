export type SyncApi = object;
