import {getOfflineEnvironment} from '../emulators/startEmulators';
import {getPortOffset} from '../portOffset';
import {getPorts} from '../ports';

const TEST_PORT_SHIFT = 10_000;

/**
 * Moves this process and its children to ports that a running `npm run dev` does not use. Call it
 * once, before anything starts.
 */
export function switchToTestPorts() {
  const portOffset = getPortOffset() + TEST_PORT_SHIFT;
  process.env.INSTEP_PORT_OFFSET = String(portOffset);
  const ports = getPorts(portOffset);
  Object.assign(process.env, getOfflineEnvironment(ports));
  return {portOffset, ports};
}
