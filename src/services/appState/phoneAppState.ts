import type {AppState} from 'react-native';
import type {AppStateService} from './appState';

export function createPhoneAppState(
  appState: Pick<typeof AppState, 'currentState' | 'addEventListener'>,
): AppStateService {
  // iOS reports `inactive` under a permission prompt or Control Center, with the app still visible.
  const isForeground = () => appState.currentState !== 'background';

  return {
    isForeground,
    subscribe(listener) {
      let wasForeground = isForeground();
      const subscription = appState.addEventListener('change', () => {
        if (isForeground() !== wasForeground) {
          wasForeground = isForeground();
          listener(wasForeground);
        }
      });
      return () => subscription.remove();
    },
  };
}
