import {getMean, roundSignificant} from '../../utils/statistics';
import {buildAverages} from '../summary/columns';
import {METRICS, type Metric} from '../summary/summary';
import {WINDOW_DURATION_S, type SteadyWindow} from './steadyWindows';

/** About half a minute per mile. */
export const PACE_BAND_WIDTH_S_PER_KM = 20;
const MIN_BAND_DURATION_S = 60;

/** A run's gait during its steady running within one range of pace. */
export interface PaceBandFigures {
  /** The band runs from this pace to `PACE_BAND_WIDTH_S_PER_KM` slower. */
  fastestSPerKm: number;
  durationS: number;
  averages: Partial<Record<Metric, number>>;
}

function getBandPace(speedMps: number) {
  // A treadmill holds a round pace, which is a band's edge; rounding keeps it in one band.
  const paceSPerKm = Math.round(1000 / speedMps);
  return Math.floor(paceSPerKm / PACE_BAND_WIDTH_S_PER_KM) * PACE_BAND_WIDTH_S_PER_KM;
}

function averageWindows(windows: SteadyWindow[]) {
  const means = buildAverages(metric => {
    const values = windows.map(({averages}) => averages[metric]).filter(value => value !== null);
    return values.length * WINDOW_DURATION_S >= MIN_BAND_DURATION_S ? getMean(values) : null;
  });
  const averages: PaceBandFigures['averages'] = {};
  for (const metric of METRICS) {
    const mean = means[metric];
    if (mean !== null) {
      averages[metric] = roundSignificant(mean);
    }
  }
  return averages;
}

/** The bands in which the run spent at least a minute, longest first. */
export function buildPaceBands(windows: SteadyWindow[]): PaceBandFigures[] {
  const windowsByBand = new Map<number, SteadyWindow[]>();
  for (const steadyWindow of windows) {
    const bandPace = getBandPace(steadyWindow.speedMps);
    const bandWindows = windowsByBand.get(bandPace) ?? [];
    bandWindows.push(steadyWindow);
    windowsByBand.set(bandPace, bandWindows);
  }
  return [...windowsByBand]
    .map(([fastestSPerKm, bandWindows]) => ({
      fastestSPerKm,
      durationS: bandWindows.length * WINDOW_DURATION_S,
      averages: averageWindows(bandWindows),
    }))
    .filter(({durationS}) => durationS >= MIN_BAND_DURATION_S)
    .sort((first, second) => second.durationS - first.durationS);
}
