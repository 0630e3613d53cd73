import {useRef} from 'react';
import {useCore} from './useCore';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Returns a function that runs its action unless the press is the second tap of a double tap.
 * `isMountedByTap`: the control appears under the finger that has just pressed another one.
 */
export function useDoubleTapGuard({isMountedByTap = false} = {}) {
  const {clock} = useCore().services;
  const lastTapMs = useRef(isMountedByTap ? clock.getMonotonicTimeMs() : -Infinity);
  return function guardTap(action: () => void) {
    const nowMs = clock.getMonotonicTimeMs();
    if (nowMs - lastTapMs.current >= DOUBLE_TAP_INTERVAL_MS) {
      lastTapMs.current = nowMs;
      action();
    }
  };
}
