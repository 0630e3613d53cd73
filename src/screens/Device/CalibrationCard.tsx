import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Dialog} from '../../components/Dialog';
import {showPodChangeResult} from '../../components/showPodChangeResult';
import {Text} from '../../components/Text';
import {resetCalibration} from '../../core/pods/pods.thunks';
import type {Pod} from '../../domain/pods/pod';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppDispatch} from '../../hooks/useCore';

export function CalibrationCard({pods}: {pods: Pod[]}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const calibratedCount = pods.filter(pod => pod.calibratedAt !== null).length;
  const isCalibrated = calibratedCount === pods.length;

  async function confirmReset() {
    setIsConfirming(false);
    showPodChangeResult(await dispatch(resetCalibration()), t('device.calibrate.resetDone'));
  }

  return (
    <Card title={t(isCalibrated ? 'device.calibrate.calibratedTitle' : 'device.calibrate.title')}>
      <Text color="textSecondary">
        {t(isCalibrated ? 'device.calibrate.calibratedMessage' : 'device.calibrate.message')}
      </Text>
      <Button
        variant={isCalibrated ? 'secondary' : 'primary'}
        label={t(isCalibrated ? 'device.calibrate.again' : 'device.calibrate.action')}
        onPress={() => navigation.navigate('Calibration')}
      />
      {calibratedCount > 0 && (
        <Button
          variant="text"
          label={t('device.calibrate.reset')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <Dialog
        isVisible={isConfirming}
        icon="restore"
        tone="warning"
        title={t('device.calibrate.resetTitle')}
        message={t('device.calibrate.resetMessage')}
        actions={[
          {label: t('device.calibrate.resetConfirm'), variant: 'danger', onPress: confirmReset},
          {label: t('common.cancel'), onPress: () => setIsConfirming(false)},
        ]}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}
