import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Gradient} from '../../components/Gradient';
import {IconBadge} from '../../components/IconBadge';
import {Logo} from '../../components/Logo';
import {Text} from '../../components/Text';
import {settingsChanged} from '../../core/settings/settings.slice';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppDispatch} from '../../hooks/useCore';
import {gradients, MAX_FONT_SCALE, scaleSize, spacing} from '../../theme';
import {StrideWaves} from './StrideWaves';

const FEATURES = [
  {key: 'live', icon: 'speedometer'},
  {key: 'balance', icon: 'scale-balance'},
  {key: 'trends', icon: 'chart-line'},
] as const;

export function WelcomeScreen() {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();

  function continueAsGuest() {
    dispatch(settingsChanged({hasSeenWelcome: true}));
    navigation.reset({routes: [{name: 'Tabs'}]});
  }

  return (
    <View style={styles.screen}>
      <Gradient stops={gradients.welcome} />
      <ScrollView
        bounces={false}
        contentContainerStyle={[
          styles.content,
          {paddingTop: insets.top + spacing.lg, paddingBottom: Math.max(insets.bottom, spacing.md)},
        ]}>
        <View style={styles.brand}>
          <Logo size={scaleSize(66)} />
          <Text role="heading" variant="tile" color="onDark" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('common.appName')}
          </Text>
          <Text variant="input" color="onDark">
            {t('welcome.tagline')}
          </Text>
        </View>
        <StrideWaves />
        <Card style={styles.card}>
          {FEATURES.map(({key, icon}) => (
            <View key={key} style={styles.feature}>
              <IconBadge icon={icon} />
              <Text style={styles.featureText}>{t(`welcome.features.${key}`)}</Text>
            </View>
          ))}
          <View style={styles.actions}>
            <Button label={t('welcome.signIn')} onPress={() => navigation.navigate('SignIn')} />
            <Button variant="text" label={t('welcome.continueAsGuest')} onPress={continueAsGuest} />
          </View>
        </Card>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {flexGrow: 1, gap: spacing.md},
  brand: {flexGrow: 2, alignItems: 'center', justifyContent: 'flex-end', gap: spacing.xs},
  card: {gap: spacing.sm, marginHorizontal: spacing.md, paddingTop: spacing.xl},
  feature: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  featureText: {flex: 1},
  actions: {gap: spacing.xs, marginTop: spacing.sm},
});
