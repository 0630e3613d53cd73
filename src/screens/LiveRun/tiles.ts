import type {TFunction} from 'i18next';
import type {LiveFigures} from '../../domain/recording/liveFigures';
import type {Units} from '../../domain/units';
import {
  formatDistance,
  formatDuration,
  formatNumber,
  formatPace,
  formatStride,
  getDistanceUnit,
  getLongPaceUnit,
  getPaceUnit,
  NO_VALUE,
} from '../../utils/formatFigures';

export interface TileDefinition {
  id: string;
  label: string;
  /** Replaces `label` in a compact tile. */
  shortLabel?: string;
  unit: string;
  /** Replaces `unit` in a compact tile, where it follows the figure. */
  shortUnit?: string;
  formatValue(figures: LiveFigures): string;
}

export function listMainTiles(t: TFunction, units: Units): TileDefinition[] {
  return [
    {
      id: 'time',
      label: t('common.figures.time'),
      unit: t('liveRun.elapsed'),
      shortUnit: '',
      formatValue: ({durationS}) => formatDuration(Math.floor(durationS)),
    },
    {
      id: 'distance',
      label: t('common.figures.distance'),
      unit: getDistanceUnit(units),
      formatValue: ({distanceM}) => formatDistance(distanceM, units),
    },
    {
      id: 'cadence',
      label: t('common.figures.cadence'),
      unit: t('liveRun.stepsPerMinute'),
      shortUnit: t('common.units.spm'),
      formatValue: ({cadenceSpm}) => formatNumber(cadenceSpm),
    },
    {
      id: 'stride',
      label: t('common.figures.stride'),
      unit: t('common.units.m'),
      formatValue: ({strideM}) => formatStride(strideM),
    },
  ];
}

function formatBalance({contactLeftPct}: LiveFigures) {
  if (contactLeftPct === null) {
    return NO_VALUE;
  }
  const leftPct = Math.round(contactLeftPct);
  return `${leftPct}/${100 - leftPct}`;
}

export function listFormTiles(t: TFunction, hasTwoPods: boolean): TileDefinition[] {
  const balanceTile = {
    id: 'balance',
    label: t('liveRun.balance'),
    unit: t('liveRun.balanceUnit'),
    shortUnit: t('liveRun.balanceShortUnit'),
    formatValue: formatBalance,
  };
  return [
    {
      id: 'contact',
      label: t('liveRun.contact'),
      unit: t('common.units.ms'),
      formatValue: ({contactMs}) => formatNumber(contactMs),
    },
    {
      id: 'flight',
      label: t('liveRun.flight'),
      unit: t('common.units.ms'),
      formatValue: ({flightMs}) => formatNumber(flightMs),
    },
    {
      id: 'oscillation',
      label: t('liveRun.oscillation'),
      shortLabel: t('liveRun.oscillationShort'),
      unit: t('common.units.cm'),
      formatValue: ({vertOscCm}) => formatNumber(vertOscCm, 1),
    },
    ...(hasTwoPods ? [balanceTile] : []),
  ];
}

export function listLapTiles(t: TFunction, units: Units, lapNumber: number): TileDefinition[] {
  return [
    {
      id: 'lap-pace',
      label: t('liveRun.lapPace'),
      unit: getLongPaceUnit(units),
      shortUnit: getPaceUnit(units),
      formatValue: ({currentLap}) => formatPace(currentLap.paceSPerKm, units),
    },
    {
      id: 'lap-distance',
      label: t('liveRun.lapDistance'),
      unit: getDistanceUnit(units),
      formatValue: ({currentLap}) => formatDistance(currentLap.distanceM, units),
    },
    {
      id: 'lap-time',
      label: t('liveRun.lapTime'),
      unit: t('liveRun.lapNumber', {number: lapNumber}),
      shortUnit: '',
      formatValue: ({currentLap}) => formatDuration(Math.floor(currentLap.durationS)),
    },
    {
      id: 'average-pace',
      label: t('liveRun.averagePace'),
      unit: getLongPaceUnit(units),
      shortUnit: getPaceUnit(units),
      formatValue: ({avgPaceSPerKm}) => formatPace(avgPaceSPerKm, units),
    },
  ];
}
