import type {Run} from '../../domain/runs/run';
import type {RunSummary} from '../../domain/summary/summary';

/** A run's cards render nothing when the run has no data for them. */
export interface RunCardProps {
  run: Run;
  summary: RunSummary;
}

/** Row indexes, `end` excluded. */
export interface RowRange {
  start: number;
  end: number;
}
