import notifee from '@notifee/react-native';
import {render, screen} from '@testing-library/react-native';
import {AppRegistry} from 'react-native';

// The libraries below need their native modules. A launch as a guest calls only what is given here.
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () =>
    jest.requireActual('../dev/standIns/memoryStorage').createMemoryStorage(),
}));
jest.mock('@notifee/react-native', () => ({
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  __esModule: true,
  default: {
    registerForegroundService: jest.fn(),
    onForegroundEvent: jest.fn(),
    onBackgroundEvent: jest.fn(),
  },
}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-device-info', () =>
  jest.requireActual('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('@dr.pogodin/react-native-fs', () => ({exists: async () => false}));
jest.mock('@mhpdev/react-native-speech', () => ({}));
jest.mock('@react-native-camera-roll/camera-roll', () => ({}));
jest.mock('@react-native-community/geolocation', () => ({}));
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-ble-plx', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-view-shot', () => ({}));

// Firebase's React Native build is made of ES modules, which this Jest project does not load.
jest.mock('./services/firebase/phoneFirebase', () => ({
  createPhoneFirebaseServices() {
    const {createTestServices} = jest.requireActual('../dev/testing/createTestCore');
    const {accountApi, feedbackApi, syncApi} = createTestServices();
    return {accountApi, feedbackApi, syncApi};
  },
}));

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../index');

test('the release entry registers the background handlers before any UI exists', () => {
  expect(notifee.registerForegroundService).toHaveBeenCalledTimes(1);
  expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1);
});

test('the release entry opens on Welcome under the name that the native projects use', async () => {
  const [appName, getComponent] = registerComponent.mock.calls[0];
  const Root = getComponent();

  render(<Root />);

  expect(appName).toBe('Instep');
  expect(await screen.findByText('Continue as guest')).toBeOnTheScreen();
});
