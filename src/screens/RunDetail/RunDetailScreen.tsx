import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ExportSheet} from '../../components/export/ExportSheet';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {showToast} from '../../components/Toast';
import {selectVisibleRun} from '../../core/runs/runs.selectors';
import {deleteRun} from '../../core/runs/runs.thunks';
import type {Run} from '../../domain/runs/run';
import {useAppDispatch, useAppSelector} from '../../hooks/useCore';
import {useRunSummary} from '../../hooks/useRunSummary';
import type {RootScreenProps} from '../../navigation/routes';
import {ActionsSheet, type RunAction} from './ActionsSheet';
import {CorrectionSheet} from './CorrectionSheet';
import {DeleteRunDialog} from './DeleteRunDialog';
import {EditRunSheet} from './EditRunSheet';
import {MissingRun} from './MissingRun';
import {OverviewCard} from './OverviewCard';
import {RunCards} from './RunCards';
import {SummaryPlaceholder} from './SummaryPlaceholder';

export function RunDetailScreen({navigation, route}: RootScreenProps<'RunDetail'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const storedRun = useAppSelector(state => selectVisibleRun(state, route.params.runId));
  // Keeps the content on screen while it slides away after a delete.
  const [deletedRun, setDeletedRun] = useState<Run | undefined>();
  const run = storedRun ?? deletedRun;
  const summaryResult = useRunSummary(run);
  const [modal, setModal] = useState<RunAction | 'actions' | null>(null);
  const closeModal = () => setModal(null);

  function goBack() {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  if (!run) {
    return (
      <Screen title={t('runDetail.title')} onBack={goBack}>
        <MissingRun onBack={goBack} />
      </Screen>
    );
  }
  const runId = run.id;

  function confirmDelete() {
    setDeletedRun(run);
    closeModal();
    goBack();
    dispatch(deleteRun(runId)).then(
      () => showToast(t('runDetail.delete.done')),
      () => showToast(t('runDetail.delete.failed'), 'error'),
    );
  }

  const headerActions = (
    <>
      <IconButton
        icon="share-variant"
        color="onDark"
        label={t('runDetail.share')}
        onPress={() => navigation.navigate('SharePreview', {runId})}
      />
      <IconButton
        icon="dots-horizontal"
        color="onDark"
        label={t('runDetail.moreActions')}
        onPress={() => setModal('actions')}
      />
    </>
  );

  return (
    <Screen title={run.title} onBack={goBack} actions={headerActions}>
      <OverviewCard run={run} summary={summaryResult.summary} onAction={setModal} />
      {summaryResult.status === 'ready' ? (
        <RunCards run={run} summary={summaryResult.summary} />
      ) : (
        <SummaryPlaceholder
          run={run}
          status={summaryResult.status}
          onRetry={summaryResult.retryLoad}
        />
      )}
      <ActionsSheet
        run={run}
        isVisible={modal === 'actions'}
        onAction={setModal}
        onClose={closeModal}
      />
      <ExportSheet run={run} isVisible={modal === 'export'} onClose={closeModal} />
      <DeleteRunDialog
        run={run}
        isVisible={modal === 'delete'}
        onConfirm={confirmDelete}
        onClose={closeModal}
      />
      <EditRunSheet run={run} isVisible={modal === 'edit'} onClose={closeModal} />
      {modal === 'correct' && <CorrectionSheet run={run} onClose={closeModal} />}
    </Screen>
  );
}
