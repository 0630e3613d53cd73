import {GAIT_FIELDS, mapGaitFields, type GaitField, type GaitValues} from '../gait/gaitFields';
import {
  CHUNK_DURATION_S,
  copySamples,
  createSamples,
  getChunkCount,
  type RoutePoint,
  type Samples,
} from '../samples/samples';
import type {SpeedRange, TimeRange} from './distanceMerger';

/** How many packets make up each mean of the second that a pod is in. */
interface SecondMeans {
  second: number;
  counts: Record<GaitField, number>;
}

/** Packet times carry rounding errors; one at 5.0001 s still describes the second before 5. */
const TIME_TOLERANCE_S = 0.02;

/** The active run's samples, in chunks, with a record of which chunks are not stored yet. */
export function createSampleBuffer(podCount: number, storedSamples?: Samples) {
  const chunks: Samples[] = [];
  const dirtyIndexes = new Set<number>();
  const secondMeans: (SecondMeans | undefined)[] = [];

  function getWritableChunk(second: number): Samples {
    const chunkIndex = Math.floor(second / CHUNK_DURATION_S);
    while (chunks.length <= chunkIndex) {
      // The previous chunk may be stored with fewer than its full number of seconds.
      dirtyIndexes.add(Math.max(0, chunks.length - 1));
      chunks.push(createSamples(chunks.length * CHUNK_DURATION_S, CHUNK_DURATION_S, podCount));
    }
    dirtyIndexes.add(chunkIndex);
    return chunks[chunkIndex] as Samples;
  }

  function addDistance({startS, endS, speedMps}: SpeedRange) {
    for (let second = Math.floor(startS); second < endS; second++) {
      const {distanceM, startS: chunkStartS} = getWritableChunk(second);
      const overlapS = Math.min(endS, second + 1) - Math.max(startS, second);
      const index = second - chunkStartS;
      distanceM[index] = (distanceM[index] ?? 0) + overlapS * speedMps;
    }
  }

  function addToSecond(podIndex: number, second: number, values: GaitValues) {
    let means = secondMeans[podIndex];
    if (means?.second !== second) {
      means = secondMeans[podIndex] = {second, counts: mapGaitFields(() => 0)};
    }
    const chunk = getWritableChunk(second);
    const index = second - chunk.startS;
    for (const field of GAIT_FIELDS) {
      const value = values[field];
      const column = chunk.pods[podIndex]?.[field];
      if (value !== null && column) {
        const count = ++means.counts[field];
        const mean = count === 1 ? 0 : (column[index] ?? 0);
        column[index] = mean + (value - mean) / count;
      }
    }
  }

  /** A packet describes the time before it. Jitter can make that span more than one second. */
  function addValues(podIndex: number, {startS, endS}: TimeRange, values: GaitValues) {
    const lastSecond = Math.max(0, Math.ceil(endS - TIME_TOLERANCE_S) - 1);
    const firstSecond = Math.min(lastSecond, Math.max(0, Math.ceil(startS - TIME_TOLERANCE_S)));
    for (let second = firstSecond; second <= lastSecond; second++) {
      addToSecond(podIndex, second, values);
    }
  }

  function addRoutePoint(point: RoutePoint) {
    getWritableChunk(point.tS).route.push(point);
  }

  /** Makes every chunk of a run of `durationS` exist, even one without any packet. */
  function extendTo(durationS: number) {
    if (durationS > 0) {
      getWritableChunk(Math.ceil(durationS) - 1);
    }
  }

  /** Returns the chunks that changed since the previous call, cut at `durationS`. */
  function takeDirtyChunks(durationS: number): Samples[] {
    const dirtyChunks: Samples[] = [];
    for (const chunkIndex of [...dirtyIndexes]) {
      const chunk = chunks[chunkIndex];
      if (chunk && chunkIndex < getChunkCount(durationS)) {
        const secondCount = Math.min(CHUNK_DURATION_S, Math.ceil(durationS) - chunk.startS);
        dirtyChunks.push({...chunk, secondCount});
        dirtyIndexes.delete(chunkIndex);
      }
    }
    return dirtyChunks;
  }

  function joinChunks(durationS: number): Samples {
    const samples = createSamples(0, Math.ceil(durationS), podCount);
    chunks.forEach(chunk => copySamples(chunk, samples));
    return samples;
  }

  if (storedSamples) {
    extendTo(storedSamples.secondCount);
    chunks.forEach(chunk => copySamples(storedSamples, chunk));
    dirtyIndexes.clear();
  }

  return {
    addDistance,
    addValues,
    addRoutePoint,
    extendTo,
    takeDirtyChunks,
    joinChunks,
    getCapacityS: () => chunks.length * CHUNK_DURATION_S,
  };
}

export type SampleBuffer = ReturnType<typeof createSampleBuffer>;
