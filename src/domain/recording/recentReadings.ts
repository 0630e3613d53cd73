import type {GaitField, GaitValues} from '../gait/gaitFields';
import type {PodSide} from '../pods/pod';
import type {RunPod} from '../runs/run';
import {getLeftPct, getPaceFromSpeed} from '../summary/formulas';
import {getMean} from '../../utils/statistics';
import {MAX_PACKET_INTERVAL_S} from './limits';
import type {LiveReadings} from './liveFigures';

interface TimedValues {
  timeS: number;
  values: GaitValues;
}

/** Leaves the fourth-newest packet of a 1 Hz pod outside the 3 s window despite jitter. */
const WINDOW_S = MAX_PACKET_INTERVAL_S - 0.05;

function getMeanOfKnown(values: (number | null)[]) {
  const numbers = values.filter(value => value !== null);
  return numbers.length > 0 ? getMean(numbers) : null;
}

/** Each pod's calibrated packets of the last 3 s. Times are seconds since Start. */
export function createRecentReadings(pods: RunPod[]) {
  const windows: TimedValues[][] = pods.map(() => []);

  function addValues(podIndex: number, timeS: number, values: GaitValues) {
    // Entries can be later than `timeS` after the run clock was rewound.
    const recentValues =
      windows[podIndex]?.filter(entry => Math.abs(timeS - entry.timeS) < WINDOW_S) ?? [];
    windows[podIndex] = [...recentValues, {timeS, values}];
  }

  /** Empty once the pod's newest packet has expired. */
  function getWindow(podIndex: number, nowS: number) {
    const window = windows[podIndex] ?? [];
    const ageS = nowS - (window[window.length - 1]?.timeS ?? -Infinity);
    return ageS < MAX_PACKET_INTERVAL_S ? window : [];
  }

  function getSmoothedValue(podIndex: number, field: GaitField, nowS: number) {
    return getMeanOfKnown(getWindow(podIndex, nowS).map(({values}) => values[field]));
  }

  /** The mean of the feet's newest values. */
  function getLatestValue(field: GaitField, nowS: number) {
    return getMeanOfKnown(
      pods.map((_, podIndex) => {
        const window = getWindow(podIndex, nowS);
        return window[window.length - 1]?.values[field] ?? null;
      }),
    );
  }

  function getContactLeftPct(nowS: number) {
    const getContactMs = (side: PodSide) =>
      getSmoothedValue(
        pods.findIndex(pod => pod.side === side),
        'contactMs',
        nowS,
      );
    return getLeftPct(getContactMs('left'), getContactMs('right'));
  }

  function getLiveReadings(nowS: number, distanceScale: number): LiveReadings {
    const speedMps = getMeanOfKnown(
      pods.map((_, index) => getSmoothedValue(index, 'speedMps', nowS)),
    );
    const strideM = getLatestValue('strideM', nowS);
    return {
      paceSPerKm: speedMps === null ? null : getPaceFromSpeed(speedMps * distanceScale),
      cadenceSpm: getLatestValue('cadenceSpm', nowS),
      strideM: strideM ? strideM * distanceScale : null,
      contactMs: getLatestValue('contactMs', nowS),
      flightMs: getLatestValue('flightMs', nowS),
      vertOscCm: getLatestValue('vertOscCm', nowS),
      contactLeftPct: getContactLeftPct(nowS),
    };
  }

  return {addValues, getLatestValue, getLiveReadings};
}

export type RecentReadings = ReturnType<typeof createRecentReadings>;
