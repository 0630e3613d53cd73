import type {Unsubscribe} from '../../utils/emitter';

export interface AppStateService {
  isForeground(): boolean;
  /** Calls `listener` on changes only. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}
