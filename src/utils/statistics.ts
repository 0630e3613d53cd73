/** NaN for an empty list. */
export function getMean(values: number[]) {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** NaN for an empty list. */
export function getWeightedMean(entries: {value: number; weight: number}[]) {
  const totalWeight = entries.reduce((sum, {weight}) => sum + weight, 0);
  return entries.reduce((sum, {value, weight}) => sum + value * weight, 0) / totalWeight;
}

/** NaN for an empty list. */
export function getMedian(values: number[]) {
  const sortedValues = [...values].sort((first, second) => first - second);
  const middleIndex = (values.length - 1) / 2;
  return getMean(sortedValues.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1));
}

/** Rounds to four significant digits, which is finer than any display and keeps JSON short. */
export function roundSignificant(value: number) {
  return Number(value.toPrecision(4));
}
