import {CHUNK_DURATION_S, getChunkCount, type Samples} from '../samples/samples';

/** Below this, the difference from the row's distance is the chunk format's rounding. */
const MIN_LOST_DISTANCE_M = 1;

function sumValues(values: Float64Array) {
  return values.reduce((sum, value) => sum + value, 0);
}

function isEmptyChunk({distanceM, pods}: Samples, startS: number) {
  const endS = startS + CHUNK_DURATION_S;
  return (
    sumValues(distanceM.subarray(startS, endS)) === 0 &&
    pods.every(({speedMps}) => speedMps.subarray(startS, endS).every(Number.isNaN))
  );
}

/**
 * Spreads the distance that `samples` lack evenly over the chunks that could not be read, as after
 * a dropout, so that the splits still add up to the run's distance. Modifies `samples`.
 */
export function restoreLostDistance(samples: Samples, unscaledDistanceM: number) {
  const lostDistanceM = unscaledDistanceM - sumValues(samples.distanceM);
  if (lostDistanceM < MIN_LOST_DISTANCE_M) {
    return;
  }
  const lostChunks = Array.from(
    {length: getChunkCount(samples.secondCount)},
    (_, chunkIndex) => chunkIndex * CHUNK_DURATION_S,
  )
    .filter(startS => isEmptyChunk(samples, startS))
    .map(startS => samples.distanceM.subarray(startS, startS + CHUNK_DURATION_S));
  const lostSecondCount = lostChunks.reduce((sum, {length}) => sum + length, 0);
  for (const distancesM of lostChunks) {
    distancesM.fill(lostDistanceM / lostSecondCount);
  }
}
