import type {ReactElement} from 'react';
import {listFormTiles, RunningFormCard} from '../../../components/insights/RunningFormCard';
import {BalanceCard} from '../../../components/run/BalanceCard';
import {ChartCard, listChartMetrics} from '../../../components/run/ChartCard';
import {LapsCard} from '../../../components/run/LapsCard';
import type {RowRange, RunCardProps} from '../../../components/run/runCard';
import {SplitsCard} from '../../../components/run/SplitsCard';
import type {Units} from '../../../domain/units';
import {Cover} from './Cover';
import {Signature} from './Signature';
import {SPLIT_GRID_COLUMN_COUNT, SplitGridCard} from './SplitGridCard';

// view-shot returns a blank image above about 8,192 px on iOS. These counts keep a segment under
// 1,000 pt, which is 4,000 px on the densest screens.
const SPLIT_ROWS_PER_SEGMENT = 25;
const SPLIT_CELLS_PER_SEGMENT = 15 * SPLIT_GRID_COLUMN_COUNT;
const LAPS_PER_SEGMENT = 14;
/** A marathon still gets the table. */
const MAX_SPLIT_TABLE_ROW_COUNT = 2 * SPLIT_ROWS_PER_SEGMENT;

export interface ImageSegment {
  key: string;
  content: ReactElement;
  /** True for content that reaches the edges of the image. */
  isFullBleed?: boolean;
}

export interface ImageOptions extends RunCardProps {
  units: Units;
  showsRoute: boolean;
  /** The system text scale, which the height of a lap row follows. */
  fontScale: number;
}

/** The fewest ranges of at most `maxCount` rows, about equal and in multiples of `step`. */
function divideRows(rowCount: number, maxCount: number, step = 1): RowRange[] {
  const rangeCount = Math.ceil(rowCount / maxCount);
  const rangeLength = Math.ceil(rowCount / rangeCount / step) * step;
  return Array.from({length: rangeCount}, (_, index) => ({
    start: index * rangeLength,
    end: Math.min(rowCount, (index + 1) * rangeLength),
  }));
}

function listLapSegments({run, summary, fontScale}: ImageOptions): ImageSegment[] {
  // Larger text makes a lap row both taller and more likely to wrap.
  const maxCount = Math.max(1, Math.floor(LAPS_PER_SEGMENT / Math.max(1, fontScale) ** 2));
  return divideRows(summary.laps.length, maxCount).map(range => ({
    key: `laps-${range.start}`,
    content: <LapsCard run={run} summary={summary} range={range} />,
  }));
}

function listSplitSegments({run, summary, units}: ImageOptions): ImageSegment[] {
  const splits = summary.splits[units];
  if (splits.length > MAX_SPLIT_TABLE_ROW_COUNT) {
    const ranges = divideRows(splits.length, SPLIT_CELLS_PER_SEGMENT, SPLIT_GRID_COLUMN_COUNT);
    return ranges.map(range => ({
      key: `splits-${range.start}`,
      content: <SplitGridCard run={run} summary={summary} range={range} />,
    }));
  }
  return divideRows(splits.length, SPLIT_ROWS_PER_SEGMENT).map(range => ({
    key: `splits-${range.start}`,
    content: <SplitsCard summary={summary} range={range} />,
  }));
}

/** The parts of the share image from top to bottom, each of which is captured on its own. */
export function listImageSegments(options: ImageOptions): ImageSegment[] {
  const {run, summary, showsRoute} = options;
  const hasForm = listFormTiles(summary).length > 0;
  const hasBalance = Object.values(summary.balance ?? {}).some(Boolean);
  return [
    {
      key: 'cover',
      content: <Cover run={run} summary={summary} showsRoute={showsRoute} />,
      isFullBleed: true,
    },
    ...listChartMetrics(summary).map(metric => ({
      key: metric,
      content: <ChartCard run={run} summary={summary} metric={metric} />,
    })),
    ...listLapSegments(options),
    ...listSplitSegments(options),
    ...(hasForm ? [{key: 'form', content: <RunningFormCard summary={summary} />}] : []),
    ...(hasBalance ? [{key: 'balance', content: <BalanceCard summary={summary} />}] : []),
    {key: 'signature', content: <Signature />},
  ];
}
