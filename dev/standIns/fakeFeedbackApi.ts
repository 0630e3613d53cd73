export function createFakeFeedbackApi() {
  return {};
}
