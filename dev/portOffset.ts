export function getPortOffset() {
  return Number(process.env.INSTEP_PORT_OFFSET ?? 0);
}
