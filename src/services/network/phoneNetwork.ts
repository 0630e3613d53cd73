import type NetInfo from '@react-native-community/netinfo';
import type {Network} from './network';

export function createPhoneNetwork(
  netInfo: Pick<typeof NetInfo, 'configure' | 'addEventListener'>,
): Network {
  // The library's reachability check polls a Google server, and a guest's app makes no request.
  netInfo.configure({reachabilityShouldRun: () => false});

  return {
    subscribe(listener) {
      let wasOnline: boolean | undefined;
      return netInfo.addEventListener(({isConnected}) => {
        // An unknown state counts as online: a failed request is retried, a skipped one is not.
        const isOnline = isConnected !== false;
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}
