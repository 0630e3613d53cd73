import {GAIT_FIELDS, mapGaitFields, type GaitField} from '../gait/gaitFields';

export const CHUNK_DURATION_S = 300;

export interface RoutePoint {
  /** Run time, in whole seconds. */
  tS: number;
  lat: number;
  lon: number;
  accuracyM: number;
  /** True where the line does not connect to the previous point, as after a pause. */
  isSegmentStart: boolean;
}

/** One value per second; NaN means not measured. */
export type PodColumns = Record<GaitField, Float32Array>;

/**
 * 1 Hz samples of a whole run or of one chunk. Index i covers run time `startS + i` to
 * `startS + i + 1`; a run's last second may be partial. Values include each pod's calibration
 * factor but not the run's `distanceScale`.
 */
export interface Samples {
  startS: number;
  secondCount: number;
  /** The distance covered within each second, combined over the pods. */
  distanceM: Float64Array;
  /** In the order of `Run.pods`. */
  pods: PodColumns[];
  route: RoutePoint[];
}

export function getChunkCount(durationS: number) {
  return Math.ceil(durationS / CHUNK_DURATION_S);
}

export function createSamples(startS: number, secondCount: number, podCount: number): Samples {
  return {
    startS,
    secondCount,
    distanceM: new Float64Array(secondCount),
    pods: Array.from({length: podCount}, () =>
      mapGaitFields(() => new Float32Array(secondCount).fill(NaN)),
    ),
    route: [],
  };
}

/** Copies the run time that the two have in common from `source` into `target`. */
export function copySamples(source: Samples, target: Samples) {
  const startS = Math.max(source.startS, target.startS);
  const endS = Math.min(source.startS + source.secondCount, target.startS + target.secondCount);
  if (endS <= startS) {
    return;
  }
  const [fromIndex, toIndex] = [startS - source.startS, endS - source.startS];
  const targetIndex = startS - target.startS;
  target.distanceM.set(source.distanceM.subarray(fromIndex, toIndex), targetIndex);
  source.pods.forEach((columns, podIndex) => {
    for (const field of GAIT_FIELDS) {
      target.pods[podIndex]?.[field].set(columns[field].subarray(fromIndex, toIndex), targetIndex);
    }
  });
  target.route.push(...source.route.filter(({tS}) => tS >= startS && tS < endS));
}

export function splitIntoChunks(samples: Samples): Samples[] {
  return Array.from({length: getChunkCount(samples.secondCount)}, (_, chunkIndex) => {
    const startS = chunkIndex * CHUNK_DURATION_S;
    const secondCount = Math.min(CHUNK_DURATION_S, samples.secondCount - startS);
    const chunk = createSamples(startS, secondCount, samples.pods.length);
    copySamples(samples, chunk);
    return chunk;
  });
}
