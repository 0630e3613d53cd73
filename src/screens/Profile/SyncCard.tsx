import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import type {IconName} from '../../components/Icon';
import {IconBadge} from '../../components/IconBadge';
import {ListRow} from '../../components/ListRow';
import {SYNC_ICONS} from '../../components/SyncIcon';
import {SyncSignInDialog} from '../../components/SyncSignInDialog';
import {selectLastSyncedAt} from '../../core/profile/profile.slice';
import {
  selectRunSyncCounts,
  selectSyncStatus,
  type SyncStatus,
} from '../../core/sync/sync.selectors';
import {useAppSelector, useCore} from '../../hooks/useCore';
import {useManualSync} from '../../hooks/useManualSync';
import type {Tone} from '../../theme';
import {formatDate} from '../../utils/formatDate';
import {GuestUploadRow} from './GuestUploadRow';

const STATUS_BADGES: Record<SyncStatus, {icon: IconName; tone: Tone}> = {
  guest: {icon: SYNC_ICONS.local.name, tone: 'neutral'},
  signedOut: {icon: 'cloud-lock-outline', tone: 'warning'},
  offline: {icon: 'cloud-off-outline', tone: 'neutral'},
  syncing: {icon: SYNC_ICONS.syncing.name, tone: 'info'},
  failed: {icon: SYNC_ICONS.failed.name, tone: 'error'},
  held: {icon: 'cloud-clock-outline', tone: 'info'},
  retrying: {icon: 'cloud-clock-outline', tone: 'warning'},
  synced: {icon: SYNC_ICONS.synced.name, tone: 'success'},
};

function useLastSyncText() {
  const {t} = useTranslation();
  const {clock} = useCore().services;
  const lastSyncedAt = useAppSelector(selectLastSyncedAt);
  if (lastSyncedAt === null) {
    return t('sync.neverSynced');
  }
  const utcOffsetMin = clock.getUtcOffsetMin();
  const date = formatDate(lastSyncedAt, utcOffsetMin, 'date');
  return date === formatDate(clock.getWallTimeMs(), utcOffsetMin, 'date')
    ? t('sync.lastSyncedToday', {time: formatDate(lastSyncedAt, utcOffsetMin, 'time')})
    : t('sync.lastSynced', {time: formatDate(lastSyncedAt, utcOffsetMin, 'dayTime')});
}

/** Counts what is still to be transferred, where no notice does. */
function useProgressText(status: SyncStatus) {
  const {t} = useTranslation();
  const {unsyncedCount, undownloadedCount} = useAppSelector(selectRunSyncCounts);
  const isDownloading = useAppSelector(state => state.sync.isDownloading);
  if (status === 'failed' || status === 'offline') {
    return undefined;
  }
  if (unsyncedCount > 0) {
    return t('sync.waitingRuns', {count: unsyncedCount});
  }
  const key = isDownloading ? 'sync.downloadingRuns' : 'sync.undownloadedRuns';
  return undownloadedCount > 0 ? t(key, {count: undownloadedCount}) : undefined;
}

function SyncNotice({status}: {status: SyncStatus}) {
  const {t} = useTranslation();
  const {unsyncedCount, failedCount} = useAppSelector(selectRunSyncCounts);
  if (status === 'failed') {
    const message =
      failedCount > 0 ? t('sync.failedRuns', {count: failedCount}) : t('sync.failedDetail');
    return <Banner tone="error" message={message} />;
  }
  if (status === 'offline') {
    const message =
      unsyncedCount > 0 ? t('sync.offlineRuns', {count: unsyncedCount}) : t('sync.offlineDetail');
    return <Banner tone="neutral" message={message} />;
  }
  return null;
}

export function SyncCard() {
  const {t} = useTranslation();
  const {requestSync, signInPrompt} = useManualSync();
  const status = useAppSelector(selectSyncStatus);
  const lastSyncText = useLastSyncText();
  const progressText = useProgressText(status);
  const needsSignIn = status === 'guest' || status === 'signedOut';
  const hasFailed = status === 'failed';

  return (
    <Card title={t('sync.title')} accessory={progressText}>
      <View aria-live="polite">
        <ListRow
          leading={<IconBadge {...STATUS_BADGES[status]} />}
          title={t(`sync.statuses.${status}`)}
          subtitle={status === 'guest' ? t('sync.guestDetail') : lastSyncText}
        />
      </View>
      <SyncNotice status={status} />
      <Button
        label={hasFailed ? t('common.tryAgain') : t('sync.syncNow')}
        icon={needsSignIn ? 'lock-outline' : 'sync'}
        variant={hasFailed ? 'primary' : 'secondary'}
        size="small"
        isLoading={status === 'syncing'}
        isDisabled={status === 'offline'}
        onPress={() => void requestSync()}
      />
      {!needsSignIn && <GuestUploadRow />}
      <SyncSignInDialog {...signInPrompt} />
    </Card>
  );
}
