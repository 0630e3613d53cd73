import type {AdapterState, Bluetooth} from '../../src/services/bluetooth/bluetooth';
import type {SimulatedBluetooth} from '../standIns/simulatedBluetooth';

/** Lists the simulated pods beside the real ones, and connects each through its own adapter. */
export function combineBluetooth(real: Bluetooth, simulated: SimulatedBluetooth): Bluetooth {
  let realState: AdapterState = 'unknown';

  function getAdapter(deviceId: string) {
    return simulated.listPods().some(pod => pod.id === deviceId) ? simulated : real;
  }

  return {
    subscribeToAdapterState: listener =>
      real.subscribeToAdapterState(state => {
        realState = state;
        // The iOS Simulator has no Bluetooth, and the simulated pods need none.
        const combinedState = state === 'unsupported' ? 'on' : state;
        simulated.setAdapterState(combinedState);
        listener(combinedState);
      }),
    startScan(...scanArguments) {
      const adapters = realState === 'unsupported' ? [simulated] : [simulated, real];
      const stopFunctions = adapters.map(adapter => adapter.startScan(...scanArguments));
      return () => stopFunctions.forEach(stopScan => stopScan());
    },
    connect: (deviceId, options) => getAdapter(deviceId).connect(deviceId, options),
    disconnect: deviceId => getAdapter(deviceId).disconnect(deviceId),
  };
}
