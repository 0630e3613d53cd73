import {useTranslation} from 'react-i18next';
import {exportRun} from '../../core/export/export.thunks';
import type {ExportFormat} from '../../domain/export/runEncoder';
import type {Run} from '../../domain/runs/run';
import {useCancellableTask} from '../../hooks/useCancellableTask';
import {useCore} from '../../hooks/useCore';
import {useRunSummary} from '../../hooks/useRunSummary';
import {Divider} from '../Divider';
import {Sheet} from '../Sheet';
import {TaskProgress} from '../TaskProgress';
import {ExportFailureBanner} from './ExportFailureBanner';
import {FormatRow} from './FormatRow';

interface ExportSheetProps {
  run: Run;
  isVisible: boolean;
  onClose(): void;
}

function GpxRow({run, onPress}: {run: Run; onPress(): void}) {
  const {t} = useTranslation();
  const {summary} = useRunSummary(run);
  const unavailableReason = summary?.route === null ? t('dataExport.noRoute') : undefined;
  return <FormatRow format="gpx" unavailableReason={unavailableReason} onPress={onPress} />;
}

export function ExportSheet({run, isVisible, onClose}: ExportSheetProps) {
  const {t} = useTranslation();
  const {dispatch, services} = useCore();
  const {state, startTask, cancelTask} = useCancellableTask('run-export');

  function startExport(format: ExportFormat) {
    void startTask(async control => {
      const file = await dispatch(exportRun(run.id, format, control));
      // This sheet stays open meanwhile, because iOS presents the share sheet from it.
      await services.media.sharing.openShareSheet(file);
      onClose();
    });
  }

  function closeSheet() {
    cancelTask();
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} title={t('dataExport.title')} onClose={closeSheet}>
      {state.status === 'failed' && <ExportFailureBanner error={state.error} />}
      {state.status === 'running' ? (
        <TaskProgress
          label={t('dataExport.preparing')}
          percent={state.percent}
          onCancel={cancelTask}
        />
      ) : (
        <>
          <FormatRow format="fit" onPress={() => startExport('fit')} />
          <Divider />
          {run.mode === 'outdoor' && (
            <>
              <GpxRow run={run} onPress={() => startExport('gpx')} />
              <Divider />
            </>
          )}
          <FormatRow format="csv" onPress={() => startExport('csv')} />
        </>
      )}
    </Sheet>
  );
}
