import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {listRecords, type EffortRecord} from '../../../domain/analysis/records';
import type {Run} from '../../../domain/runs/run';
import {getAveragePace} from '../../../domain/summary/formulas';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useUnits} from '../../../hooks/useUnits';
import {spacing} from '../../../theme';
import {formatRunDate} from '../../../utils/formatDate';
import {formatDuration, formatPaceWithUnit} from '../../../utils/formatFigures';

function RecordRow({effort, durationS, run}: EffortRecord) {
  const {t} = useTranslation();
  const units = useUnits();
  const navigation = useAppNavigation();
  const title = t(`metrics.efforts.names.${effort.name}`);
  const duration = formatDuration(durationS);
  const subtitle = t('trends.records.subtitle', {
    pace: formatPaceWithUnit(getAveragePace(durationS, effort.distanceM), units),
    date: formatRunDate(run, 'date'),
  });
  return (
    <Touchable
      aria-label={[title, subtitle, duration].join(', ')}
      onPress={() => navigation.navigate('RunDetail', {runId: run.id})}>
      <ListRow
        title={title}
        subtitle={subtitle}
        trailing={
          <View style={styles.result}>
            <Text variant="heading">{duration}</Text>
            <Icon name="chevron-right" color="textSecondary" />
          </View>
        }
      />
    </Touchable>
  );
}

export function RecordsCard({runs}: {runs: Run[]}) {
  const {t} = useTranslation();
  const records = useMemo(() => listRecords(runs), [runs]);
  if (records.length === 0) {
    return null;
  }
  return (
    <Card title={t('metrics.efforts.title')} accessory={t('trends.records.accessory')}>
      {records.map(record => (
        <RecordRow key={record.effort.name} {...record} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  result: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});
