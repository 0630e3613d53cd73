import {useScrollToTop} from '@react-navigation/native';
import {useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, RefreshControl, StyleSheet, View, type ListRenderItemInfo} from 'react-native';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {Screen, useScreenPadding} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Skeleton} from '../../components/Skeleton';
import {SyncSignInDialog} from '../../components/SyncSignInDialog';
import {selectHistoryMonths, type HistoryMonth} from '../../core/runs/history';
import type {Run} from '../../domain/runs/run';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../hooks/useCore';
import {useManualSync} from '../../hooks/useManualSync';
import {colors, spacing} from '../../theme';
import {MonthHeader} from './MonthHeader';
import {RunRow} from './RunRow';
import {TrendsView} from './Trends/TrendsView';

const VIEWS = ['runs', 'trends'] as const;
type HistoryView = (typeof VIEWS)[number];

/** A month's card is cut into rows, so that the list can virtualize within a month. */
type HistoryItem = {key: string} & ({month: HistoryMonth} | {run: Run; isLast: boolean});

function listItems(months: HistoryMonth[]): HistoryItem[] {
  return months.flatMap(month => [
    {key: `month-${month.monthIndex}`, month},
    ...month.runs.map((run, index) => ({
      key: run.id,
      run,
      isLast: index === month.runs.length - 1,
    })),
  ]);
}

function renderItem({item}: ListRenderItemInfo<HistoryItem>) {
  return 'month' in item ? (
    <MonthHeader month={item.month} />
  ) : (
    <RunRow run={item.run} isLast={item.isLast} />
  );
}

function NoRuns() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isFirstSync = useAppSelector(({sync}) => sync.isSyncing && sync.accountResult === 'none');
  return isFirstSync ? (
    <Card>
      <Skeleton lineCount={6} />
    </Card>
  ) : (
    <EmptyState
      icon="run"
      title={t('history.empty.title')}
      message={t('history.empty.message')}
      action={{
        label: t('history.empty.action'),
        icon: 'play',
        onPress: () => navigation.navigate('Tabs', {screen: 'Home'}),
      }}
    />
  );
}

export function HistoryScreen() {
  const {t} = useTranslation();
  const padding = useScreenPadding();
  const [view, setView] = useState<HistoryView>('runs');
  const months = useAppSelector(selectHistoryMonths);
  const items = useMemo(() => (view === 'runs' ? listItems(months) : []), [months, view]);
  const {isSyncing, requestSync, signInPrompt} = useManualSync();
  const listRef = useRef<FlatList<HistoryItem>>(null);
  useScrollToTop(listRef);

  return (
    <Screen
      title={t('common.tabs.History')}
      isScrollable={false}
      actions={
        <IconButton
          icon="sync"
          color="onDark"
          label={t('sync.syncNow')}
          isDisabled={isSyncing}
          onPress={requestSync}
        />
      }>
      <FlatList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        initialNumToRender={12}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={padding}
        refreshControl={
          <RefreshControl
            refreshing={isSyncing}
            onRefresh={requestSync}
            tintColor={colors.onDark}
            colors={[colors.primary]}
          />
        }
        ListHeaderComponent={
          <SegmentedControl<HistoryView>
            variant="onGradient"
            label={t('history.viewLabel')}
            options={VIEWS.map(value => ({value, label: t(`history.views.${value}`)}))}
            value={view}
            onChange={setView}
          />
        }
        ListEmptyComponent={
          <View style={styles.cards}>{view === 'trends' ? <TrendsView /> : <NoRuns />}</View>
        }
      />
      <SyncSignInDialog {...signInPrompt} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: {gap: spacing.md, marginTop: spacing.md},
});
