export function ExportAllRow() {
  return null;
}
