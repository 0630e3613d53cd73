import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {RouteLine} from '../../components/route/RouteLine';
import {Text} from '../../components/Text';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {colors, radii, spacing} from '../../theme';
import {useLiveValue} from './useLiveValue';

export function LiveRoute() {
  const {t} = useTranslation();
  const [{width, height}, handleLayout] = useLayoutSize();
  const segments = useLiveValue(run => run.route) ?? [];
  return (
    <View onLayout={handleLayout} style={styles.panel}>
      {segments.some(segment => segment.length > 0) ? (
        <View accessible role="img" aria-label={t('liveRun.route.label')} style={styles.route}>
          <RouteLine
            showsPosition
            segments={segments}
            width={Math.max(0, width - 2 * spacing.sm)}
            height={Math.max(0, height - 2 * spacing.sm)}
            color={colors.accent}
          />
        </View>
      ) : (
        <>
          <Icon name="crosshairs-gps" size={28} color="onDarkSecondary" />
          <Text
            variant="caption"
            color="onDarkSecondary"
            align="center"
            maxFontSizeMultiplier={1.1}>
            {t('liveRun.route.waiting')}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.darkSurface,
  },
  route: {position: 'absolute', top: spacing.sm, left: spacing.sm},
});
