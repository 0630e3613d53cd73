import type {Unsubscribe} from '../../utils/emitter';

export interface Clock {
  /** Epoch milliseconds. The user or the network can set this clock. */
  getWallTimeMs(): number;
  /** Never set, but it may stand still while the device sleeps. */
  getMonotonicTimeMs(): number;
  /** Minutes east of UTC. */
  getUtcOffsetMin(): number;
  /** A one-shot JavaScript timer: it does not fire while the screen is locked. */
  startTimer(callback: () => void, delayMs: number): Unsubscribe;
}
