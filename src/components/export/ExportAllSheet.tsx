import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {exportAllRuns, type RunArchive} from '../../core/export/export.thunks';
import type {ArchiveFormat} from '../../domain/export/runEncoder';
import {useCancellableTask} from '../../hooks/useCancellableTask';
import {useCore} from '../../hooks/useCore';
import {useKeepAwake} from '../../hooks/useKeepAwake';
import {Banner} from '../Banner';
import {Button} from '../Button';
import {Divider} from '../Divider';
import {Sheet} from '../Sheet';
import {TaskProgress} from '../TaskProgress';
import {Text} from '../Text';
import {ExportFailureBanner} from './ExportFailureBanner';
import {FormatRow} from './FormatRow';

interface ExportAllSheetProps {
  runCount: number;
  isVisible: boolean;
  onClose(): void;
}

function ArchiveProgress(props: {runCount: number; percent: number; onCancel(): void}) {
  const {t} = useTranslation();
  // A large archive takes minutes, and iOS suspends the app when the screen locks.
  useKeepAwake();
  return (
    <>
      <Text color="textSecondary">{t('dataExport.archive.keepOpen')}</Text>
      <TaskProgress
        label={t('dataExport.archive.preparing', {count: props.runCount})}
        percent={props.percent}
        onCancel={props.onCancel}
      />
    </>
  );
}

export function ExportAllSheet({runCount, isVisible, onClose}: ExportAllSheetProps) {
  const {t} = useTranslation();
  const {dispatch, services} = useCore();
  const {state, startTask, cancelTask} = useCancellableTask('archive-export');
  const [incomplete, setIncomplete] = useState<{archive: RunArchive; format: ArchiveFormat}>();

  async function shareArchive(archive: RunArchive) {
    setIncomplete(undefined);
    // This sheet stays open meanwhile, because iOS presents the share sheet from it.
    await services.media.sharing.openShareSheet(archive);
    onClose();
  }

  async function discardIncompleteArchive() {
    if (incomplete) {
      setIncomplete(undefined);
      await services.media.files.removeFile(incomplete.archive.uri);
    }
  }

  function startExport(format: ArchiveFormat) {
    void startTask(async control => {
      await discardIncompleteArchive();
      const archive = await dispatch(exportAllRuns(format, control));
      if (archive.missingRunCount > 0) {
        setIncomplete({archive, format});
      } else {
        await shareArchive(archive);
      }
    });
  }

  function closeSheet() {
    cancelTask();
    // On failure the file expires like any other temporary file.
    discardIncompleteArchive().catch(error =>
      services.crashReporter.recordError(error, 'archive-cleanup'),
    );
    onClose();
  }

  function renderContent() {
    if (state.status === 'running') {
      return <ArchiveProgress runCount={runCount} percent={state.percent} onCancel={cancelTask} />;
    }
    if (incomplete) {
      const {archive, format} = incomplete;
      return (
        <>
          <Banner
            tone="warning"
            title={t('dataExport.archive.missingTitle', {count: archive.missingRunCount})}
            message={t('dataExport.archive.missingMessage')}
          />
          <Button label={t('common.tryAgain')} onPress={() => startExport(format)} />
          <Button
            variant="text"
            label={t('dataExport.archive.shareAnyway')}
            onPress={() => startTask(() => shareArchive(archive))}
          />
        </>
      );
    }
    return (
      <>
        {state.status === 'failed' && <ExportFailureBanner error={state.error} />}
        <Text color="textSecondary">{t('dataExport.archive.explanation')}</Text>
        <FormatRow format="fit" onPress={() => startExport('fit')} />
        <Divider />
        <FormatRow format="csv" onPress={() => startExport('csv')} />
      </>
    );
  }

  return (
    <Sheet isVisible={isVisible} title={t('dataExport.archive.title')} onClose={closeSheet}>
      {renderContent()}
    </Sheet>
  );
}
