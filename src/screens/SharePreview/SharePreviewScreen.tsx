export function SharePreviewScreen() {
  return null;
}
