import type {LocationFix} from '../../domain/route/locationFix';
import type {Unsubscribe} from '../../utils/emitter';

export interface LocationService {
  /** Delivers about one fix per second, also with the screen locked, and survives errors. */
  watchPosition(onFix: (fix: LocationFix) => void): Unsubscribe;
}
