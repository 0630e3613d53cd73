import type {CoreContext} from '../core';
import {foregroundChanged, networkChanged} from './app.slice';

export function startAppListeners({services, dispatch, saveState}: CoreContext) {
  dispatch(foregroundChanged(services.appState.isForeground()));
  services.appState.subscribe(isForeground => {
    dispatch(foregroundChanged(isForeground));
    if (!isForeground) {
      // redux-persist writes from a JS timer, which stops now. A failure is reported and retried.
      saveState().catch(() => undefined);
    }
  });
  services.network.subscribe(isOnline => dispatch(networkChanged(isOnline)));
}
