export interface LocationFix {
  lat: number;
  lon: number;
  accuracyM: number;
}

const MAX_ACCURACY_M = 50;

/** iOS reports a negative accuracy for an invalid fix. */
export function isAccurateFix({accuracyM}: LocationFix) {
  return accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M;
}
