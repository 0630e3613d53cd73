import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {colors, spacing} from '../../theme';
import {LaunchLayout} from './LaunchLayout';

export function LoadingScreen() {
  const {t} = useTranslation();
  return (
    <LaunchLayout>
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.onDarkSecondary}
        style={styles.spinner}
      />
    </LaunchLayout>
  );
}

const SPINNER_HEIGHT = 20;

const styles = StyleSheet.create({
  // Takes no room, so that the logo stays centered, where the native launch screens have it.
  spinner: {height: SPINNER_HEIGHT, marginBottom: -(SPINNER_HEIGHT + spacing.xxl)},
});
