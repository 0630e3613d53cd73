import type {Fatigue, FatigueComparison} from '../../domain/analysis/fatigue';
import {i18n} from '../../i18n';
import {formatNumber} from '../../utils/formatFigures';

function joinPhrases(phrases: string[]) {
  const last = phrases.at(-1) ?? '';
  const head = phrases.slice(0, -1).join(', ');
  return head ? i18n.t('metrics.fatigue.list', {head, last}) : last;
}

function describeChange({metric, earlyValue, lateValue, changePct}: FatigueComparison) {
  const change = metric === 'contactLeftPct' ? lateValue - earlyValue : changePct;
  return i18n.t(`metrics.fatigue.changes.${metric}.${change > 0 ? 'up' : 'down'}`, {
    amount: formatNumber(Math.abs(change), 1),
  });
}

/** One or two sentences: what changed, that form held, or why nothing was compared. */
export function describeFatigue(fatigue: Fatigue): string {
  if (fatigue.status !== 'compared') {
    return i18n.t(`metrics.fatigue.${fatigue.status}`);
  }
  const changes = fatigue.comparisons.filter(({hasChanged}) => hasChanged);
  if (changes.length > 0) {
    return i18n.t('metrics.fatigue.changed', {changes: joinPhrases(changes.map(describeChange))});
  }
  const names = fatigue.comparisons.map(({metric}) => i18n.t(`metrics.fatigue.names.${metric}`));
  return i18n.t('metrics.fatigue.held', {metrics: joinPhrases(names)});
}
