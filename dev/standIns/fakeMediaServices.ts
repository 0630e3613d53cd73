export function createFakeMediaServices() {
  return {};
}
