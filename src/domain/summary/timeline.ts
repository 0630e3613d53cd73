/**
 * Cumulative distance against run time, linear within each second. Both arrays start at 0, never
 * decrease, and have one more element than the run has seconds.
 */
export interface Timeline {
  timesS: Float64Array;
  distancesM: Float64Array;
  totalDurationS: number;
  totalDistanceM: number;
}

export function buildTimeline(
  secondDistancesM: Float64Array,
  durationS: number,
  distanceScale: number,
): Timeline {
  const secondCount = secondDistancesM.length;
  const timesS = new Float64Array(secondCount + 1);
  const distancesM = new Float64Array(secondCount + 1);
  let unscaledDistanceM = 0;
  for (let index = 0; index < secondCount; index++) {
    unscaledDistanceM += secondDistancesM[index] ?? 0;
    distancesM[index + 1] = unscaledDistanceM * distanceScale;
    timesS[index + 1] = index + 1 < durationS ? index + 1 : durationS;
  }
  const totalDistanceM = unscaledDistanceM * distanceScale;
  return {timesS, distancesM, totalDurationS: durationS, totalDistanceM};
}

/** The value of `outputs` where `inputs` first reaches `input`, clamped to the arrays' ends. */
function interpolateValue(inputs: Float64Array, outputs: Float64Array, input: number) {
  let lowIndex = 0;
  let highIndex = inputs.length - 1;
  while (highIndex - lowIndex > 1) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if ((inputs[middleIndex] ?? 0) < input) {
      lowIndex = middleIndex;
    } else {
      highIndex = middleIndex;
    }
  }
  const [lowInput = 0, highInput = 0] = [inputs[lowIndex], inputs[highIndex]];
  const [lowOutput = 0, highOutput = 0] = [outputs[lowIndex], outputs[highIndex]];
  if (input <= lowInput) {
    return lowOutput;
  }
  if (input >= highInput) {
    return highOutput;
  }
  return lowOutput + ((input - lowInput) / (highInput - lowInput)) * (highOutput - lowOutput);
}

export function getTimeAtDistance({timesS, distancesM}: Timeline, distanceM: number) {
  return interpolateValue(distancesM, timesS, distanceM);
}

export function getDistanceAtTime({timesS, distancesM}: Timeline, timeS: number) {
  return interpolateValue(timesS, distancesM, timeS);
}
