import type Geolocation from '@react-native-community/geolocation';
import type {GeolocationResponse} from '@react-native-community/geolocation';
import type {Unsubscribe} from '../../utils/emitter';
import type {Services} from '../services';
import type {LocationService} from './location';

/** The library's defaults are low accuracy and one fix per 100 m. */
const WATCH_OPTIONS = {enableHighAccuracy: true, distanceFilter: 0, interval: 1000, maximumAge: 0};
const RESTART_DELAY_MS = 3000;
const MAX_CACHED_FIX_AGE_MS = 5000;

export function createPhoneLocation(
  geolocation: Pick<typeof Geolocation, 'setRNConfiguration' | 'watchPosition' | 'clearWatch'>,
  {appState, clock, device}: Pick<Services, 'appState' | 'clock' | 'device'>,
): LocationService {
  const isIos = device.platform === 'ios';

  /** iOS starts with its last known position. Android's timestamps are not on the phone's clock. */
  function isCachedFix({timestamp}: GeolocationResponse) {
    return isIos && clock.getWallTimeMs() - timestamp > MAX_CACHED_FIX_AGE_MS;
  }

  return {
    watchPosition(onFix) {
      // On iOS the library allows background updates only as part of its request for `always`.
      geolocation.setRNConfiguration({
        skipPermissionRequests: !isIos,
        authorizationLevel: 'always',
        locationProvider: 'android',
      });
      let cancelRestart: Unsubscribe | undefined;
      let watchId = startWatch();

      function startWatch() {
        return geolocation.watchPosition(handlePosition, scheduleRestart, WATCH_OPTIONS);
      }

      function stopWatch() {
        cancelRestart?.();
        geolocation.clearWatch(watchId);
      }

      function restartWatch() {
        // iOS keeps a watch through errors, and may refuse a new one from the background.
        if (!isIos || appState.isForeground()) {
          stopWatch();
          watchId = startWatch();
        }
      }

      function handlePosition(position: GeolocationResponse) {
        cancelRestart?.();
        if (!isCachedFix(position)) {
          const {latitude, longitude, accuracy} = position.coords;
          onFix({lat: latitude, lon: longitude, accuracyM: accuracy});
        }
      }

      /**
       * Android fails a watch at once, and for good, while the location setting is off, so an
       * immediate restart would spin. A watch that has started outlives errors without this timer.
       */
      function scheduleRestart() {
        cancelRestart?.();
        cancelRestart = clock.startTimer(restartWatch, RESTART_DELAY_MS);
      }

      // The user may have changed a setting, and iOS pauses updates after a long standstill.
      const unsubscribe = appState.subscribe(isForeground => isForeground && restartWatch());
      return () => {
        unsubscribe();
        stopWatch();
      };
    },
  };
}
