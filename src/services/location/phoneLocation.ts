import type Geolocation from '@react-native-community/geolocation';
import type {GeolocationResponse} from '@react-native-community/geolocation';
import type {check} from 'react-native-permissions';
import type {Unsubscribe} from '../../utils/emitter';
import type {Services} from '../services';
import type {LocationService} from './location';

/** The library's defaults are low accuracy and one fix per 100 m. */
const WATCH_OPTIONS = {enableHighAccuracy: true, distanceFilter: 0, interval: 1000, maximumAge: 0};
/** Android fails a watch at once while the location setting is off, so no delay would spin. */
const ERROR_RESTART_DELAY_MS = 3000;
/** iOS pauses updates after a long standstill. The library neither prevents nor reports that. */
const IOS_POSITION_TIMEOUT_MS = 20_000;
const MAX_CACHED_FIX_AGE_MS = 5000;

export function createPhoneLocation(
  geolocation: Pick<typeof Geolocation, 'setRNConfiguration' | 'watchPosition' | 'clearWatch'>,
  checkSystemPermission: typeof check,
  {appState, clock, device}: Pick<Services, 'appState' | 'clock' | 'device'>,
): LocationService {
  const isIos = device.platform === 'ios';

  /** iOS starts with its last known position. Android's timestamps are not on the phone's clock. */
  function isCachedFix({timestamp}: GeolocationResponse) {
    return isIos && clock.getWallTimeMs() - timestamp > MAX_CACHED_FIX_AGE_MS;
  }

  /** With "While Using", iOS continues a watch in the background but refuses a new one. */
  async function canStartWatch() {
    if (!isIos || appState.isForeground()) {
      return true;
    }
    const status = await checkSystemPermission('ios.permission.LOCATION_ALWAYS').catch(() => null);
    return status === 'granted';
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
      let isStopped = false;
      let watchId = startWatch();

      function startWatch() {
        resetPositionTimeout();
        const handleError = () => scheduleRestart(ERROR_RESTART_DELAY_MS);
        return geolocation.watchPosition(handlePosition, handleError, WATCH_OPTIONS);
      }

      function restartWatch() {
        geolocation.clearWatch(watchId);
        watchId = startWatch();
      }

      function scheduleRestart(delayMs: number) {
        cancelRestart?.();
        cancelRestart = clock.startTimer(async () => {
          if ((await canStartWatch()) && !isStopped) {
            restartWatch();
          }
        }, delayMs);
      }

      function resetPositionTimeout() {
        cancelRestart?.();
        if (isIos) {
          scheduleRestart(IOS_POSITION_TIMEOUT_MS);
        }
      }

      function handlePosition(position: GeolocationResponse) {
        resetPositionTimeout();
        if (!isCachedFix(position)) {
          const {latitude, longitude, accuracy} = position.coords;
          onFix({lat: latitude, lon: longitude, accuracyM: accuracy});
        }
      }

      // The user may have changed a setting, or a restart was not allowed in the background.
      const unsubscribe = appState.subscribe(isForeground => isForeground && restartWatch());
      return () => {
        isStopped = true;
        unsubscribe();
        cancelRestart?.();
        geolocation.clearWatch(watchId);
      };
    },
  };
}
