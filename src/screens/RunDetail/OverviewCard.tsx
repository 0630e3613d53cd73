import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {Divider} from '../../components/Divider';
import {HeroCard} from '../../components/HeroCard';
import {Icon} from '../../components/Icon';
import {IconBadge} from '../../components/IconBadge';
import {ListRow} from '../../components/ListRow';
import {formatChange} from '../../components/run/formatRunValues';
import {StatRow, type Stat} from '../../components/StatRow';
import {SyncIcon} from '../../components/SyncIcon';
import {SyncSignInDialog} from '../../components/SyncSignInDialog';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {getPodDistanceM, isCorrectable} from '../../core/runs/correction';
import type {Run} from '../../domain/runs/run';
import type {RunSummary} from '../../domain/summary/summary';
import {useManualSync} from '../../hooks/useManualSync';
import {useUnits} from '../../hooks/useUnits';
import {i18n} from '../../i18n';
import {sizes, spacing} from '../../theme';
import {formatRunDate} from '../../utils/formatDate';
import {
  formatDistance,
  formatDistanceWithUnit,
  formatDuration,
  formatNumber,
  formatPace,
  formatStride,
  getDistanceUnit,
  getLongPaceUnit,
} from '../../utils/formatFigures';
import type {RunAction} from './ActionsSheet';

/** The header of the narrowest phone cuts off a longer title, so the card repeats it in full. */
const MAX_HEADER_TITLE_LENGTH = 18;
const NOTES_PREVIEW_LINE_COUNT = 5;

interface OverviewCardProps {
  run: Run;
  summary: RunSummary | undefined;
  onAction(action: RunAction): void;
}

function listStats(run: Run, summary: RunSummary | undefined): Stat[] {
  const stats: Stat[] = [
    {
      label: i18n.t('common.figures.cadence'),
      value: formatNumber(run.avgCadenceSpm),
      unit: i18n.t('common.units.spm'),
    },
    {
      label: i18n.t('common.figures.stride'),
      value: formatStride(run.avgStrideM),
      unit: i18n.t('common.units.m'),
    },
  ];
  const thirdStat = run.pods.some(({profile}) => profile === 'gait')
    ? {
        label: i18n.t('runDetail.contact'),
        value: formatNumber(summary?.averages.contactMs ?? null),
        unit: i18n.t('common.units.ms'),
      }
    : {
        label: i18n.t('runDetail.elapsed'),
        value: formatDuration(
          run.pauses.reduce((sum, pause) => sum + pause.durationS, run.durationS),
        ),
      };
  return [...stats, thirdStat];
}

function SyncFailureBanner({run}: {run: Run}) {
  const {t} = useTranslation();
  const {isSyncing, requestSync, signInPrompt} = useManualSync();
  return (
    <>
      {(run.syncState === 'failed' || isSyncing) && (
        <Banner
          tone="error"
          icon="cloud-alert-outline"
          title={t('runDetail.syncFailed.title')}
          message={t('runDetail.syncFailed.message')}
          action={{
            label: t('runDetail.syncFailed.action'),
            isLoading: isSyncing,
            onPress: requestSync,
          }}
        />
      )}
      <SyncSignInDialog {...signInPrompt} />
    </>
  );
}

function CorrectionRow({run, onPress}: {run: Run; onPress(): void}) {
  const {t} = useTranslation();
  const distance = formatDistanceWithUnit(getPodDistanceM(run), useUnits());
  const change = formatChange((run.distanceScale - 1) * 100, 1);
  const text =
    run.distanceScale === 1
      ? {title: t('runDetail.correction.prompt'), subtitle: t('runDetail.correction.promptDetail')}
      : {
          title: t('runDetail.correction.applied', {change}),
          subtitle: t('runDetail.correction.podDistance', {distance}),
        };
  return <ListRow icon="tune-variant" {...text} onPress={onPress} />;
}

function NotesRow({notes, onPress}: {notes: string; onPress(): void}) {
  const {t} = useTranslation();
  if (notes === '') {
    return <ListRow icon="pencil-outline" title={t('runDetail.addNotes')} onPress={onPress} />;
  }
  return (
    <Touchable
      aria-label={t('runDetail.notesLabel', {notes})}
      onPress={onPress}
      style={styles.notes}>
      <IconBadge icon="pencil-outline" />
      <Text numberOfLines={NOTES_PREVIEW_LINE_COUNT} style={styles.notesText}>
        {notes}
      </Text>
      <Icon name="chevron-right" color="textSecondary" />
    </Touchable>
  );
}

/** Drawn from the run's row, so it is on screen before the summary has been read. */
export function OverviewCard({run, summary, onAction}: OverviewCardProps) {
  const {t} = useTranslation();
  const units = useUnits();
  return (
    <HeroCard
      center={{
        label: t('common.figures.distance'),
        value: formatDistance(run.distanceM, units),
        caption: getDistanceUnit(units),
      }}
      left={{value: formatDuration(run.durationS), caption: t('runDetail.timeCaption')}}
      right={{
        label: t('common.figures.pace'),
        value: formatPace(run.avgPaceSPerKm, units),
        caption: getLongPaceUnit(units),
      }}>
      {run.title.length > MAX_HEADER_TITLE_LENGTH && (
        <Text variant="bodyStrong" align="center">
          {run.title}
        </Text>
      )}
      <View style={styles.subtitle}>
        <Text variant="caption" color="textSecondary" align="center">
          {`${t(`common.modes.${run.mode}`)} · ${formatRunDate(run, 'dateTime')}`}
        </Text>
        <SyncIcon syncState={run.syncState} size={16} showsLabel />
      </View>
      <Divider />
      <StatRow stats={listStats(run, summary)} />
      <Divider />
      <View style={styles.rows}>
        {isCorrectable(run) && <CorrectionRow run={run} onPress={() => onAction('correct')} />}
        <NotesRow notes={run.notes} onPress={() => onAction('edit')} />
        <SyncFailureBanner run={run} />
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  subtitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
  rows: {gap: spacing.sm},
  notes: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  notesText: {flex: 1},
});
