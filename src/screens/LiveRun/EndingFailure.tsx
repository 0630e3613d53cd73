import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Dialog} from '../../components/Dialog';
import {EmptyState} from '../../components/EmptyState';
import {useDoubleTapGuard} from '../../hooks/useDoubleTapGuard';
import {spacing} from '../../theme';
import {useRunTotals} from './useRunTotals';
import type {StopFlow} from './useStopFlow';

/** Replaces the figures when saving or discarding the run has failed. */
export function EndingFailure({stopFlow}: {stopFlow: StopFlow}) {
  const {t} = useTranslation();
  const totals = useRunTotals();
  const [isConfirming, setIsConfirming] = useState(false);
  // The dialog's discard button appears close to the one that opens it.
  const guardTap = useDoubleTapGuard();
  const {ending} = stopFlow;
  const closeDialog = () => setIsConfirming(false);
  const discardAction = {
    label: t('liveRun.discard'),
    variant: 'dangerText',
    onPress: () => guardTap(() => setIsConfirming(true)),
  } as const;

  function discardRun() {
    closeDialog();
    stopFlow.discardRun();
  }

  return (
    <ScrollView role="alert" contentContainerStyle={styles.content}>
      <EmptyState
        icon="content-save-alert-outline"
        tone="error"
        title={t(`liveRun.endingFailure.${ending}.title`)}
        message={totals && t(`liveRun.endingFailure.${ending}.message`, totals)}
        action={{label: t('common.tryAgain'), onPress: stopFlow.retryEnding}}
        secondaryAction={ending === 'finishRun' ? discardAction : undefined}
      />
      <Dialog
        isVisible={isConfirming}
        icon="trash-can-outline"
        tone="error"
        title={t('liveRun.discardTitle')}
        message={totals && t('liveRun.endingFailure.discardMessage', totals)}
        actions={[
          {label: t('liveRun.endingFailure.keep'), onPress: closeDialog},
          {
            label: t('liveRun.endingFailure.confirm'),
            variant: 'dangerText',
            onPress: () => guardTap(discardRun),
          },
        ]}
        onClose={closeDialog}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center', padding: spacing.md},
});
