import {useTranslation} from 'react-i18next';
import {RunNotDownloadedError} from '../../core/export/export.thunks';
import {ArchiveTooLargeError} from '../../domain/export/zipEncoder';
import {Banner} from '../Banner';

function getFailureReason(error: unknown) {
  if (error instanceof RunNotDownloadedError) {
    return 'notDownloaded';
  }
  return error instanceof ArchiveTooLargeError ? 'tooLarge' : 'failed';
}

export function ExportFailureBanner({error}: {error: unknown}) {
  const {t} = useTranslation();
  const reason = getFailureReason(error);
  return (
    <Banner
      tone={reason === 'failed' ? 'error' : 'warning'}
      title={t(`dataExport.${reason}.title`)}
      message={t(`dataExport.${reason}.message`)}
    />
  );
}
