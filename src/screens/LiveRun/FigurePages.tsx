import {useTranslation} from 'react-i18next';
import {useUnits} from '../../hooks/useUnits';
import {LiveRoute} from './LiveRoute';
import {Pager, type Page} from './Pager';
import {TileGrid} from './TileGrid';
import {listFormTiles, listLapTiles, listMainTiles} from './tiles';
import {useLiveValue} from './useLiveValue';

function LapTiles() {
  const {t} = useTranslation();
  const lapNumber = useLiveValue(run => run.figures.currentLap.number) ?? 1;
  return <TileGrid tiles={listLapTiles(t, useUnits(), lapNumber)} />;
}

export function FigurePages() {
  const {t} = useTranslation();
  const units = useUnits();
  const hasTwoPods = useLiveValue(run => run.pods.length === 2) ?? false;
  const isWorkout = useLiveValue(run => run.workoutName !== null);
  const hasRoute = useLiveValue(run => run.isLocationUsed);
  const pages: Page[] = [
    {label: t('liveRun.pages.main'), content: <TileGrid tiles={listMainTiles(t, units)} />},
    {label: t('liveRun.pages.form'), content: <TileGrid tiles={listFormTiles(t, hasTwoPods)} />},
    {label: t('liveRun.pages.lap'), content: <LapTiles />},
  ];
  // In a workout the step takes the route's position beside the pace.
  if (isWorkout && hasRoute) {
    pages.push({label: t('liveRun.pages.route'), content: <LiveRoute />});
  }
  return <Pager pages={pages} />;
}
