import type {Unsubscribe} from '../../utils/emitter';

export interface Network {
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
