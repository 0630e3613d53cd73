import type {LiveFigures} from '../recording/liveFigures';
import {MAX_BALANCED_DIFFERENCE_PCT} from '../summary/formulas';
import {
  createAlertDetector,
  type AlertRule,
  type Deviation,
  type ValueRange,
} from './alertDetector';
import type {AlertName} from './cue';
import type {CueSettings} from './cueSettings';

interface FormAlert {
  rule: AlertRule;
  names: Record<Deviation, AlertName>;
  getValue(figures: LiveFigures): number | null;
  getRange(figures: LiveFigures, settings: CueSettings): ValueRange | null;
}

const BALANCED_RANGE = {
  min: 50 - MAX_BALANCED_DIFFERENCE_PCT / 2,
  max: 50 + MAX_BALANCED_DIFFERENCE_PCT / 2,
};

/** In a workout only the step's own target applies. */
function getPaceRange({stepProgress}: LiveFigures, settings: CueSettings) {
  const stepRange = settings.isTargetPaceAlertEnabled ? stepProgress?.step.targetPace : null;
  const range = stepProgress ? stepRange : settings.paceAlert;
  return range ? {min: range.fastestSPerKm, max: range.slowestSPerKm} : null;
}

function getCadenceRange({stepProgress}: LiveFigures, {cadenceAlert}: CueSettings) {
  const isRecovery = stepProgress?.step.kind === 'recovery';
  return cadenceAlert && !isRecovery ? {min: cadenceAlert.minSpm, max: cadenceAlert.maxSpm} : null;
}

const FORM_ALERTS: FormAlert[] = [
  {
    rule: {margin: 3, smoothingS: 3, holdS: 10, cooldownS: 30},
    names: {below: 'paceTooFast', above: 'paceTooSlow'},
    getValue: figures => figures.paceSPerKm,
    getRange: getPaceRange,
  },
  {
    rule: {margin: 2, smoothingS: 5, holdS: 15, cooldownS: 60},
    names: {below: 'cadenceTooLow', above: 'cadenceTooHigh'},
    getValue: figures => figures.cadenceSpm,
    getRange: getCadenceRange,
  },
  {
    rule: {margin: 0.3, smoothingS: 15, holdS: 60, cooldownS: 300},
    names: {below: 'longerContactRight', above: 'longerContactLeft'},
    getValue: figures => figures.contactLeftPct,
    getRange: (_figures, settings) => (settings.isImbalanceAlertEnabled ? BALANCED_RANGE : null),
  },
];

export function createFormAlerts() {
  const alerts = FORM_ALERTS.map(alert => ({...alert, ...createAlertDetector(alert.rule)}));

  function detectAlerts(figures: LiveFigures, settings: CueSettings): AlertName[] {
    const isMoving = figures.paceSPerKm !== null;
    return alerts.flatMap(({detectAlert, getValue, getRange, names}) => {
      const value = isMoving ? getValue(figures) : null;
      const deviation = detectAlert(figures.durationS, value, getRange(figures, settings));
      return deviation ? [names[deviation]] : [];
    });
  }

  return {detectAlerts, resetAlerts: () => alerts.forEach(alert => alert.resetDetector())};
}
