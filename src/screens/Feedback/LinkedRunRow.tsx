import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import {selectVisibleRuns} from '../../core/runs/runs.selectors';
import type {Run} from '../../domain/runs/run';
import {useAppSelector} from '../../hooks/useCore';
import {useUnits} from '../../hooks/useUnits';
import {spacing} from '../../theme';
import {formatRunDate} from '../../utils/formatDate';
import {formatDistanceWithUnit} from '../../utils/formatFigures';

interface LinkedRunRowProps {
  runId: string | null;
  onChange(runId: string | null): void;
}

export function LinkedRunRow({runId, onChange}: LinkedRunRowProps) {
  const {t} = useTranslation();
  const units = useUnits();
  const runs = useAppSelector(selectVisibleRuns);
  const [isPicking, setIsPicking] = useState(false);
  const linkedRun = runId === null ? undefined : runs.find(run => run.id === runId);

  const describeRun = (run: Run) =>
    t('feedback.run.summary', {
      date: formatRunDate(run, 'date'),
      distance: formatDistanceWithUnit(run.distanceM, units),
    });

  function pickRun(run: Run) {
    setIsPicking(false);
    onChange(run.id);
  }

  return (
    <>
      {linkedRun ? (
        <ListRow
          icon="run"
          title={linkedRun.title}
          subtitle={describeRun(linkedRun)}
          trailing={
            <IconButton
              icon="close"
              color="textSecondary"
              label={t('feedback.run.remove')}
              onPress={() => onChange(null)}
            />
          }
        />
      ) : (
        <ListRow
          icon="run"
          title={t('feedback.run.link')}
          subtitle={runs.length > 0 ? t('feedback.run.note') : t('feedback.run.none')}
          trailing={<Icon name="plus" color="primary" />}
          isDisabled={runs.length === 0}
          onPress={() => setIsPicking(true)}
        />
      )}
      <Sheet
        isVisible={isPicking}
        isScrollable={false}
        title={t('feedback.run.link')}
        onClose={() => setIsPicking(false)}>
        <FlatList
          data={runs}
          contentContainerStyle={styles.list}
          renderItem={({item}) => (
            <ListRow
              icon="run"
              title={item.title}
              subtitle={describeRun(item)}
              trailing={null}
              onPress={() => pickRun(item)}
            />
          )}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.md},
});
