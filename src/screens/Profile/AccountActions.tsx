export function AccountActions() {
  return null;
}
