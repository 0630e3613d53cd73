import {DevSettings} from 'react-native';
import {createFirebaseServices} from '../../src/services/firebase/firebaseServices';
import {createAuthPersistence} from '../../src/services/firebase/phoneFirebase';
import {createPhoneServices} from '../../src/services/phoneServices';
import {startApp} from '../../src/startApp';
import {createEmulatorClient} from '../emulators/emulatorProject';
import {getPorts} from '../ports';
import {createSimulator} from '../simulator/simulator';
import {createFakeMediaStore} from '../standIns/fakeMediaStore';
import {createFakePushGateway, SCRIPTED_MESSAGES} from '../standIns/fakePushGateway';
import {createSimulatedBluetooth} from '../standIns/simulatedBluetooth';
import {combineBluetooth} from './combineBluetooth';

const RUNNER_SPEEDS_MPS = {stand: 0, run: 3.3, sprint: 5.5};

const phoneServices = createPhoneServices({
  storageName: 'instep-dev',
  connectFirebase: authStorage =>
    createFirebaseServices(
      createEmulatorClient({ports: getPorts(0), persistence: createAuthPersistence(authStorage)}),
    ),
});
const {clock, media} = phoneServices;
const push = createFakePushGateway();
const simulatedBluetooth = createSimulatedBluetooth(clock.startTimer);
const simulator = createSimulator({
  bluetooth: simulatedBluetooth,
  // The route comes from the phone's own location.
  sendFix: () => undefined,
  getTimeMs: clock.getMonotonicTimeMs,
  startTimer: clock.startTimer,
});

for (const [name, speedMps] of Object.entries(RUNNER_SPEEDS_MPS)) {
  DevSettings.addMenuItem(`Simulated pods: ${name}`, () => simulator.updateRunner({speedMps}));
}
DevSettings.addMenuItem('Send the scripted push messages', () =>
  SCRIPTED_MESSAGES.forEach(push.sendMessage),
);

startApp({
  ...phoneServices,
  bluetooth: combineBluetooth(phoneServices.bluetooth, simulatedBluetooth),
  media: {...media, store: createFakeMediaStore(media.files, clock)},
  push,
});
