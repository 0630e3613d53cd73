import {roundSignificant} from '../../utils/statistics';
import {BALANCE_METRICS, type BalanceMetric, type RunSummary} from '../summary/summary';
import type {PaceBandFigures} from './paceBands';

/** The small part of a summary that is read for many runs at once. */
export interface RunFigures {
  paceBands: PaceBandFigures[];
  leftPcts: Partial<Record<BalanceMetric, number>>;
}

export function getRunFigures({paceBands, balance}: RunSummary): RunFigures {
  const leftPcts: RunFigures['leftPcts'] = {};
  for (const metric of BALANCE_METRICS) {
    const leftPct = balance?.[metric]?.leftPct;
    if (leftPct !== undefined) {
      leftPcts[metric] = roundSignificant(leftPct);
    }
  }
  return {paceBands, leftPcts};
}
