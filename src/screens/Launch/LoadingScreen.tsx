import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {colors} from '../../theme';
import {LaunchLayout} from './LaunchLayout';

export function LoadingScreen() {
  const {t} = useTranslation();
  return (
    <LaunchLayout>
      <ActivityIndicator aria-label={t('common.loading')} color={colors.onDarkSecondary} />
    </LaunchLayout>
  );
}
