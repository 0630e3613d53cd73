import {useTranslation} from 'react-i18next';
import {RunNotDownloadedError} from '../../core/export/export.thunks';
import {Banner} from '../Banner';

export function ExportFailureBanner({error}: {error: unknown}) {
  const {t} = useTranslation();
  const reason = error instanceof RunNotDownloadedError ? 'notDownloaded' : 'failed';
  return (
    <Banner
      tone={reason === 'failed' ? 'error' : 'warning'}
      title={t(`dataExport.${reason}.title`)}
      message={t(`dataExport.${reason}.message`)}
    />
  );
}
