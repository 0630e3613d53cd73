import {createEmitter} from '../../utils/emitter';
import {createPhoneNetwork} from './phoneNetwork';

test('only changes are reported, and an unknown state counts as online', () => {
  const states = createEmitter();
  const network = createPhoneNetwork({configure: jest.fn(), addEventListener: states.subscribe});
  const changes = [];
  network.subscribe(isOnline => changes.push(isOnline));

  [null, true, false, false, true].forEach(isConnected => states.emit({isConnected}));

  expect(changes).toEqual([true, false, true]);
});
