export function createFakeSyncApi() {
  return {};
}
