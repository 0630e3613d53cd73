import {getPorts} from '../ports';

const TEST_PORT_SHIFT = 10_000;

/**
 * Moves this process and its children to ports that a running `npm run dev` does not use. Call it
 * once, before anything starts.
 */
export function switchToTestPorts() {
  const portOffset = Number(process.env.INSTEP_PORT_OFFSET ?? 0) + TEST_PORT_SHIFT;
  process.env.INSTEP_PORT_OFFSET = String(portOffset);
  return {portOffset, ports: getPorts(portOffset)};
}
