export interface AlertRule {
  /** How far beyond the range a value must be to start an alert; it ends inside the range. */
  margin: number;
  /** The time constant of the smoothing. */
  smoothingS: number;
  /** How long the value must stay beyond the margin before the first alert. */
  holdS: number;
  /** The shortest time between two alerts. It doubles with each repeat that brings no change. */
  cooldownS: number;
}

export interface ValueRange {
  min: number;
  max: number;
}

export type Deviation = 'below' | 'above';

function getDeviation(value: number, {min, max}: ValueRange, margin: number): Deviation | null {
  if (value < min - margin) {
    return 'below';
  }
  return value > max + margin ? 'above' : null;
}

/** Reports a value that stays outside its range, without nagging about a noisy one. */
export function createAlertDetector(rule: AlertRule) {
  let smoothed: {value: number; timeS: number} | null = null;
  let excursion: {deviation: Deviation; sinceS: number; alertCount: number} | null = null;
  let lastAlertS = -Infinity;

  function resetDetector() {
    smoothed = null;
    excursion = null;
  }

  function smoothValue(value: number, timeS: number) {
    const weight = smoothed ? 1 - Math.exp((smoothed.timeS - timeS) / rule.smoothingS) : 1;
    smoothed = {value: weight * value + (1 - weight) * (smoothed?.value ?? 0), timeS};
    return smoothed.value;
  }

  function detectAlert(timeS: number, value: number | null, range: ValueRange | null) {
    if (value === null || range === null) {
      resetDetector();
      return null;
    }
    const margin = excursion?.alertCount ? 0 : rule.margin;
    const deviation = getDeviation(smoothValue(value, timeS), range, margin);
    if (deviation !== excursion?.deviation) {
      excursion = deviation && {deviation, sinceS: timeS, alertCount: 0};
    }
    if (!excursion || timeS - excursion.sinceS < rule.holdS) {
      return null;
    }
    if (timeS - lastAlertS < rule.cooldownS * 2 ** excursion.alertCount) {
      return null;
    }
    excursion.alertCount++;
    lastAlertS = timeS;
    return excursion.deviation;
  }

  return {detectAlert, resetDetector};
}
