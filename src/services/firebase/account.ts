export type AccountApi = object;
