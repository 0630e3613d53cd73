import {useFormik} from 'formik';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {IconBadge} from '../../components/IconBadge';
import {Text} from '../../components/Text';
import {selectCalibrationBlocker} from '../../core/calibration/calibration.selectors';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector, useCore} from '../../hooks/useCore';
import {spacing} from '../../theme';
import {CalibrationLayout} from './CalibrationLayout';
import {DistanceFields} from './DistanceFields';
import {useDistanceFormConfig} from './useDistanceFormConfig';

const INSTRUCTIONS = [
  {name: 'start', icon: 'shoe-print'},
  {name: 'run', icon: 'run'},
  {name: 'stop', icon: 'flag-checkered'},
] as const;

export function SetupStep() {
  const {t} = useTranslation();
  const {calibration, services} = useCore();
  const navigation = useAppNavigation();
  const blocker = useAppSelector(selectCalibrationBlocker);
  const isBluetoothOn = useAppSelector(state => state.podStatus.bluetooth === 'on');
  const formConfig = useDistanceFormConfig(() => {
    services.haptics.playHaptic('impact');
    calibration.startCalibration();
  });
  const form = useFormik(formConfig);

  if (blocker === 'noPod') {
    return (
      <CalibrationLayout>
        <EmptyState
          icon="shoe-sneaker"
          title={t('calibration.noPod.title')}
          message={t('calibration.noPod.message')}
          action={{
            label: t('calibration.noPod.action'),
            onPress: () => navigation.popTo('Tabs', {screen: 'Device'}),
          }}
        />
      </CalibrationLayout>
    );
  }

  return (
    <CalibrationLayout
      action={{
        label: t('calibration.start'),
        icon: 'play',
        isDisabled: blocker !== null,
        onPress: form.submitForm,
      }}>
      {blocker && (
        <Banner
          tone="warning"
          message={t(`calibration.blockers.${isBluetoothOn ? blocker : 'bluetoothOff'}`)}
        />
      )}
      <Card title={t('calibration.distance.title')}>
        <DistanceFields form={form} />
        <Banner icon="target" message={t('calibration.distance.accuracy')} />
      </Card>
      <Card title={t('calibration.steps.title')}>
        {INSTRUCTIONS.map(({name, icon}) => (
          <View key={name} style={styles.instruction}>
            <IconBadge icon={icon} />
            <Text style={styles.instructionText}>{t(`calibration.steps.${name}`)}</Text>
          </View>
        ))}
      </Card>
    </CalibrationLayout>
  );
}

const styles = StyleSheet.create({
  instruction: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  instructionText: {flex: 1},
});
