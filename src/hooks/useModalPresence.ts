import {createContext, useContext, useEffect, useLayoutEffect, useState} from 'react';

/** The duration of a modal's fade, with a margin. */
const DISMISSAL_DURATION_MS = 400;

/** When the modal that closed last will be gone, on the `Date.now()` clock. */
export const ModalDismissalContext = createContext({endTimeMs: 0});

/**
 * Returns whether a modal may be on screen. iOS drops a modal that is presented while another is
 * closing, so a new one waits for that to end.
 */
export function useModalPresence(isVisible: boolean) {
  const dismissal = useContext(ModalDismissalContext);
  const [isAllowed, setIsAllowed] = useState(false);
  const isPresented = isVisible && isAllowed;

  // A layout effect's cleanup runs before the effect of a modal that opens in the same commit.
  useLayoutEffect(() => {
    if (!isPresented) {
      return undefined;
    }
    return () => {
      dismissal.endTimeMs = Date.now() + DISMISSAL_DURATION_MS;
    };
  }, [isPresented, dismissal]);

  useEffect(() => {
    const delayMs = Math.min(dismissal.endTimeMs - Date.now(), DISMISSAL_DURATION_MS);
    if (!isVisible || delayMs <= 0) {
      setIsAllowed(isVisible);
      return undefined;
    }
    const timer = setTimeout(() => setIsAllowed(true), delayMs);
    return () => clearTimeout(timer);
  }, [isVisible, dismissal]);

  return isPresented;
}

/**
 * Await this after closing a sheet or dialog and before opening a system sheet or picker. Also
 * between closing a dialog and the sheet under it, since iOS would dismiss only the dialog.
 */
export function waitForModalDismissal() {
  return new Promise<void>(resolve => setTimeout(resolve, DISMISSAL_DURATION_MS));
}
