export function RunSettingsScreen() {
  return null;
}
