import {useUnits} from '../../hooks/useUnits';
import {formatDistanceWithUnit, formatDuration} from '../../utils/formatFigures';
import {useLiveValue} from './useLiveValue';

/** The distance and time of a paused or stopped run, for a message. Undefined while recording. */
export function useRunTotals() {
  const units = useUnits();
  return useLiveValue(({phase, figures}) =>
    phase === 'recording'
      ? undefined
      : {
          distance: formatDistanceWithUnit(figures.distanceM, units),
          time: formatDuration(Math.floor(figures.durationS)),
        },
  );
}
