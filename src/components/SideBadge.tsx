import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {PodSide} from '../domain/pods/pod';
import {colors, radii, sizes} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';

const SIDE_COLORS = {left: colors.left, right: colors.right, single: colors.indigo};

/** Decorative: name the side in the text or label beside it. */
export function SideBadge({side, size = sizes.badge}: {side: PodSide; size?: number}) {
  const {t} = useTranslation();
  return (
    <View
      aria-hidden
      style={[styles.badge, {width: size, height: size, backgroundColor: SIDE_COLORS[side]}]}>
      {side === 'single' ? (
        <Icon name="shoe-sneaker" size={Math.round(size * 0.6)} color="onDark" />
      ) : (
        <Text
          allowFontScaling={false}
          variant="heading"
          color="onDark"
          style={{fontSize: Math.max(11, Math.round(size * 0.42)), lineHeight: size}}>
          {t(`common.sideLetters.${side}`)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill},
});
