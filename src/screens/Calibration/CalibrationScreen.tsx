import {usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../../components/Dialog';
import {EmptyState} from '../../components/EmptyState';
import {selectCanSaveCalibration} from '../../core/calibration/calibration.selectors';
import {selectIsCalibrating} from '../../core/calibration/calibration.slice';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector, useCore} from '../../hooks/useCore';
import {CalibrationLayout} from './CalibrationLayout';
import {MeasuringStep} from './MeasuringStep';
import {ReviewStep} from './ReviewStep';
import {SetupStep} from './SetupStep';

/**
 * The calibration is discarded when the user leaves, and not on unmount: Android can destroy the
 * activity while the screen is locked.
 */
export function CalibrationScreen() {
  const {t} = useTranslation();
  const {calibration} = useCore();
  const navigation = useAppNavigation();
  const phase = useAppSelector(state => state.calibration.phase);
  const isMeasuring = useAppSelector(selectIsCalibrating);
  const canSave = useAppSelector(selectCanSaveCalibration);
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  const isSaved = useRef(false);

  function leaveScreen(action: NavigationAction) {
    setPendingAction(null);
    navigation.dispatch(action);
    calibration.discardCalibration();
  }

  usePreventRemove(phase !== 'idle', ({data: {action}}) => {
    if (isMeasuring || (canSave && !isSaved.current)) {
      setPendingAction(action);
    } else {
      leaveScreen(action);
    }
  });

  function returnToDevice() {
    isSaved.current = true;
    navigation.popTo('Tabs', {screen: 'Device'});
  }

  return (
    <>
      {phase === 'idle' && <SetupStep />}
      {isMeasuring && <MeasuringStep />}
      {phase === 'review' && <ReviewStep onSaved={returnToDevice} />}
      {phase === 'interrupted' && (
        <CalibrationLayout>
          <EmptyState
            icon="alert"
            tone="warning"
            title={t('calibration.interrupted.title')}
            message={t('calibration.interrupted.message')}
            action={{label: t('common.tryAgain'), onPress: calibration.discardCalibration}}
          />
        </CalibrationLayout>
      )}
      <Dialog
        isVisible={pendingAction !== null}
        icon="alert"
        tone="warning"
        title={t('calibration.leave.title')}
        message={t('calibration.leave.message')}
        actions={[
          {label: t('calibration.leave.keep'), onPress: () => setPendingAction(null)},
          {
            label: t('calibration.leave.discard'),
            variant: 'dangerText',
            onPress: () => pendingAction && leaveScreen(pendingAction),
          },
        ]}
        onClose={() => setPendingAction(null)}
      />
    </>
  );
}
