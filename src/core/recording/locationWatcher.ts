import {isAccurateFix, type LocationFix} from '../../domain/route/locationFix';
import type {Unsubscribe} from '../../utils/emitter';
import type {CoreContext} from '../core';
import {
  gpsStatusChanged,
  selectGpsStatus,
  selectHasActiveRun,
  type GpsStatus,
} from './recording.slice';

const MAX_FIX_AGE_MS = 5000;

/** Watches the location while at least one caller has acquired it, and reports `gpsStatus`. */
export function createLocationWatcher(
  {services: {clock, location}, dispatch, getState}: CoreContext,
  onFix: (fix: LocationFix) => void,
) {
  const holders = new Set<object>();
  let stopWatch: Unsubscribe | null = null;
  let cancelTimer: Unsubscribe | undefined;
  let hasFix = false;
  /** The time of the last fix, or of the last `acquireLocation` before any. */
  let waitingSinceMs = 0;

  function getStatus(): GpsStatus {
    if (!stopWatch) {
      return 'off';
    }
    if (clock.getMonotonicTimeMs() - waitingSinceMs <= MAX_FIX_AGE_MS) {
      return hasFix ? 'ready' : 'searching';
    }
    return selectHasActiveRun(getState()) ? 'lost' : 'searching';
  }

  function refreshStatus() {
    const status = getStatus();
    if (status !== selectGpsStatus(getState())) {
      dispatch(gpsStatusChanged(status));
    }
  }

  function restartWaiting() {
    waitingSinceMs = clock.getMonotonicTimeMs();
    cancelTimer?.();
    cancelTimer = clock.startTimer(refreshStatus, MAX_FIX_AGE_MS + 1);
    refreshStatus();
  }

  function handleFix(fix: LocationFix) {
    if (isAccurateFix(fix)) {
      hasFix = true;
      restartWaiting();
      onFix(fix);
    }
  }

  function acquireLocation(): Unsubscribe {
    const holder = {};
    holders.add(holder);
    stopWatch ??= location.watchPosition(handleFix);
    hasFix = selectGpsStatus(getState()) === 'ready';
    restartWaiting();
    return () => {
      holders.delete(holder);
      if (holders.size === 0) {
        stopWatch?.();
        stopWatch = null;
        cancelTimer?.();
        refreshStatus();
      }
    };
  }

  return {acquireLocation, refreshStatus};
}
