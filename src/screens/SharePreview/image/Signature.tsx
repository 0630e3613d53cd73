import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Logo} from '../../../components/Logo';
import {Text} from '../../../components/Text';
import {scaleSize, spacing} from '../../../theme';

/** The bottom of the share image. */
export function Signature() {
  const {t} = useTranslation();
  return (
    <View style={styles.signature}>
      <View style={styles.brand}>
        <Logo size={scaleSize(22)} />
        <Text variant="heading" color="onDark">
          {t('common.appName')}
        </Text>
      </View>
      <Text variant="caption" color="onDarkSecondary" align="center">
        {t('share.image.tagline')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  signature: {alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.lg},
  brand: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
});
