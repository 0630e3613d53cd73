import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Skeleton} from '../../components/Skeleton';
import type {Run} from '../../domain/runs/run';
import type {RunSummaryResult} from '../../hooks/useRunSummary';

interface SummaryPlaceholderProps {
  run: Run;
  status: Exclude<RunSummaryResult['status'], 'ready'>;
  onRetry(): void;
}

/** Stands in for a run's cards until its summary is available. */
export function SummaryPlaceholder({run, status, onRetry}: SummaryPlaceholderProps) {
  const {t} = useTranslation();
  switch (status) {
    case 'loading':
      return (
        <>
          <Card title={run.isDownloaded ? undefined : t('runDetail.downloading')}>
            <Skeleton lineCount={1} blockHeight={150} />
          </Card>
          <Card aria-hidden>
            <Skeleton lineCount={1} blockHeight={110} />
          </Card>
        </>
      );
    case 'notDownloaded':
      return (
        <EmptyState
          icon="cloud-off-outline"
          title={t('runDetail.offline.title')}
          message={t('runDetail.offline.message')}
        />
      );
    case 'error': {
      const cause = run.isDownloaded ? 'unreadable' : 'downloadFailed';
      return (
        <EmptyState
          icon={run.isDownloaded ? 'alert-circle-outline' : 'cloud-alert-outline'}
          tone="error"
          title={t(`runDetail.${cause}.title`)}
          message={t(`runDetail.${cause}.message`)}
          action={{label: t('common.tryAgain'), onPress: onRetry}}
        />
      );
    }
  }
}
