import type {Cue} from '../../domain/cues/cue';
import {METERS_PER_UNIT, type Units} from '../../domain/units';
import {getStepDistance} from '../../domain/workouts/stepDistance';
import type {PlannedStep, StepEnd} from '../../domain/workouts/workout';
import {i18n} from '../../i18n';

const {t} = i18n;

/** In words, because a speech engine reads "5:07" as a time of day. */
function getSpokenDuration(durationS: number) {
  const totalS = Math.round(durationS);
  const counts = [
    ['hours', Math.floor(totalS / 3600)],
    ['minutes', Math.floor(totalS / 60) % 60],
    ['seconds', totalS % 60],
  ] as const;
  return counts
    .filter(([unit, count]) => count > 0 || (unit === 'seconds' && totalS === 0))
    .map(([unit, count]) => t(`cues.${unit}`, {count}))
    .join(' ');
}

function getSpokenPace(paceSPerKm: number, units: Units) {
  return getSpokenDuration((paceSPerKm * METERS_PER_UNIT[units]) / 1000);
}

function getSpokenStepEnd(end: StepEnd, units: Units) {
  if (end.type === 'distance') {
    const {value, unit} = getStepDistance(end.distanceM, units);
    return t(`cues.${unit}`, {count: value});
  }
  return end.type === 'time' ? getSpokenDuration(end.durationS) : t('cues.untilLap');
}

function getStepText({kind, repetition, end, targetPace}: PlannedStep, units: Units) {
  const name = t(`cues.steps.${kind}`, {number: repetition?.number, total: repetition?.count});
  const instruction = t('cues.step', {name, end: getSpokenStepEnd(end, units)});
  if (!targetPace) {
    return instruction;
  }
  const target = t(`cues.target.${units}`, {
    fastest: getSpokenPace(targetPace.fastestSPerKm, units),
    slowest: getSpokenPace(targetPace.slowestSPerKm, units),
  });
  return `${instruction} ${target}`;
}

export function getCueText(cue: Cue, units: Units): string {
  switch (cue.type) {
    case 'split': {
      const total = t('cues.split', {
        distance: t(`cues.${units}`, {count: cue.number}),
        duration: getSpokenDuration(cue.durationS),
      });
      return cue.splitDurationS === null || cue.number === 1
        ? total
        : `${total} ${t(`cues.lastSplit.${units}`, {duration: getSpokenDuration(cue.splitDurationS)})}`;
    }
    case 'step':
      return getStepText(cue.step, units);
    case 'lap':
      return t('cues.lap', {
        number: cue.lap.number,
        duration: getSpokenDuration(cue.lap.durationS),
      });
    case 'podLost':
    case 'podBack':
      return t(`cues.${cue.type}.${cue.side}`);
    case 'alert':
      return t(`cues.alerts.${cue.name}`);
    default:
      return t(`cues.${cue.type}`);
  }
}
