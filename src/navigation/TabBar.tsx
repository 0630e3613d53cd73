import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '../components/Icon';
import {Text} from '../components/Text';
import {Touchable} from '../components/Touchable';
import {colors, MAX_FONT_SCALE, radii, shadows, spacing} from '../theme';
import type {TabRoutes} from './routes';

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Home: 'home-variant',
  History: 'history',
  Device: 'shoe-sneaker',
  Profile: 'account',
};

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const {t} = useTranslation();

  function selectTab(key: string, name: string) {
    const event = navigation.emit({type: 'tabPress', target: key, canPreventDefault: true});
    if (!event.defaultPrevented) {
      navigation.navigate(name);
    }
  }

  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: Math.max(insets.bottom, spacing.sm)}]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(`common.tabs.${name}`)}
            aria-selected={isSelected}
            onPress={() => selectTab(route.key, name)}
            style={styles.tab}>
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon name={TAB_ICONS[name]} size={24} color={color} />
            </View>
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={color}
              maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {t(`common.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    // Content scrolls behind the rounded corners; `useScreenPadding` keeps its end clear of them.
    marginTop: -radii.tabBar,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.tabBar,
    borderTopRightRadius: radii.tabBar,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  tab: {flex: 1, alignItems: 'center'},
  indicator: {
    width: 56,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 17,
  },
  selectedIndicator: {backgroundColor: colors.tint},
});
