import {createSimulatedBluetooth} from '../standIns/simulatedBluetooth';
import {createSimulatedClock, flushPromises} from '../standIns/simulatedClock';
import {combineBluetooth} from './combineBluetooth';

function createAdapter(podId) {
  const adapter = createSimulatedBluetooth(createSimulatedClock().startNativeTimer);
  adapter.addPod({id: podId, name: podId});
  return adapter;
}

function createPhone(realState) {
  const [real, simulated] = [createAdapter('real'), createAdapter('simulated')];
  real.setAdapterState(realState);
  const bluetooth = combineBluetooth(real, simulated);
  bluetooth.subscribeToAdapterState(() => undefined);
  return {real, simulated, bluetooth};
}

test.each([
  ['on', ['simulated', 'real']],
  ['unsupported', ['simulated']],
])('a scan with the real adapter %s finds %j', async (realState, expectedIds) => {
  const {bluetooth} = createPhone(realState);
  const foundIds = [];

  bluetooth.startScan([], ({deviceId}) => foundIds.push(deviceId), jest.fn());
  await flushPromises();

  expect(foundIds).toEqual(expectedIds);
});

test.each(['real', 'simulated'])('the %s pod connects through its own adapter', async podId => {
  const phone = createPhone('on');

  await phone.bluetooth.connect(podId, {timeoutMs: null, onDisconnect: jest.fn()});

  expect(phone[podId].isConnected(podId)).toBe(true);
});
