import type {PodChangeResult} from '../core/pods/pods.thunks';
import {i18n} from '../i18n';
import {showToast} from './Toast';

/** A failed write needs no toast: every screen shows it until the retry succeeds. */
export function showPodChangeResult(result: PodChangeResult, successMessage: string) {
  if (result === 'done') {
    showToast(successMessage);
  } else if (result !== 'notStored') {
    showToast(i18n.t(`device.inUse.${result}`), 'warning');
  }
}
