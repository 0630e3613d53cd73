import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {selectVisibleRuns} from '../../core/runs/runs.selectors';
import {listRunEfforts} from '../../domain/analysis/records';
import type {Run} from '../../domain/runs/run';
import {getAveragePace} from '../../domain/summary/formulas';
import {useAppSelector} from '../../hooks/useCore';
import {useUnits} from '../../hooks/useUnits';
import {spacing} from '../../theme';
import {formatDuration, formatPaceWithUnit} from '../../utils/formatFigures';
import {Card} from '../Card';
import {Pill} from '../Chip';
import {ListRow} from '../ListRow';
import {Text} from '../Text';

export function BestEffortsCard({run}: {run: Run}) {
  const {t} = useTranslation();
  const units = useUnits();
  const runs = useAppSelector(selectVisibleRuns);
  const efforts = useMemo(() => listRunEfforts(run, runs), [run, runs]);
  if (efforts.length === 0) {
    return null;
  }
  return (
    <Card title={t('metrics.efforts.title')}>
      {efforts.map(({effort, durationS, recordS, status}) => {
        const pace = formatPaceWithUnit(getAveragePace(durationS, effort.distanceM), units);
        const record = formatDuration(recordS);
        return (
          <ListRow
            key={effort.name}
            title={t(`metrics.efforts.names.${effort.name}`)}
            subtitle={status === 'none' ? t('metrics.efforts.detail', {pace, record}) : pace}
            trailing={
              <View style={styles.result}>
                {status === 'current' && (
                  <Pill icon="trophy" tone="success" label={t('metrics.efforts.current')} />
                )}
                {status === 'former' && <Pill tone="neutral" label={t('metrics.efforts.former')} />}
                <Text variant="heading">{formatDuration(durationS)}</Text>
              </View>
            }
          />
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  result: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
});
