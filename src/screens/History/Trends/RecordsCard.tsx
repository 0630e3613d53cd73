import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {listRecords} from '../../../domain/analysis/records';
import type {Run} from '../../../domain/runs/run';
import {getAveragePace} from '../../../domain/summary/formulas';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useUnits} from '../../../hooks/useUnits';
import {formatRunDate} from '../../../utils/formatDate';
import {formatDuration, formatPaceWithUnit} from '../../../utils/formatFigures';

export function RecordsCard({runs}: {runs: Run[]}) {
  const {t} = useTranslation();
  const units = useUnits();
  const navigation = useAppNavigation();
  const records = useMemo(() => listRecords(runs), [runs]);
  if (records.length === 0) {
    return null;
  }
  return (
    <Card title={t('metrics.efforts.title')} accessory={t('trends.records.accessory')}>
      {records.map(({effort, durationS, run}) => (
        <ListRow
          key={effort.name}
          title={t(`metrics.efforts.names.${effort.name}`)}
          subtitle={t('trends.records.subtitle', {
            pace: formatPaceWithUnit(getAveragePace(durationS, effort.distanceM), units),
            date: formatRunDate(run, 'date'),
          })}
          value={formatDuration(durationS)}
          onPress={() => navigation.navigate('RunDetail', {runId: run.id})}
        />
      ))}
    </Card>
  );
}
