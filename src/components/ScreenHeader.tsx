import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, MAX_FONT_SCALE, radii, spacing} from '../theme';
import {IconButton} from './IconButton';
import {Logo} from './Logo';
import {Text} from './Text';
import {WriteFailureNotice} from './WriteFailureNotice';

export interface ScreenHeaderProps {
  title: string;
  /** Shows the back button. */
  onBack?(): void;
  hasLogo?: boolean;
  /** Icon buttons with `color="onDark"`. */
  actions?: ReactNode;
}

export function ScreenHeader({title, onBack, hasLogo = false, actions}: ScreenHeaderProps) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.edge}>
      <View style={[styles.header, {paddingTop: insets.top}]}>
        <View style={[styles.row, onBack && styles.rowWithBack]}>
          {onBack && (
            <IconButton
              icon="chevron-left"
              size={30}
              color="onDark"
              label={t('common.back')}
              onPress={onBack}
            />
          )}
          {hasLogo && (
            <View style={styles.logo}>
              <Logo size={20} />
            </View>
          )}
          <Text
            role="heading"
            variant="title"
            color="onDark"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.title}>
            {title}
          </Text>
          {actions}
        </View>
        <WriteFailureNotice />
      </View>
    </View>
  );
}

const bottomCorners = {
  borderBottomLeftRadius: radii.header,
  borderBottomRightRadius: radii.header,
};

const styles = StyleSheet.create({
  edge: {...bottomCorners, zIndex: 1, paddingBottom: 3, backgroundColor: colors.onDarkSecondary},
  header: {...bottomCorners, backgroundColor: colors.header},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 54,
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
  },
  rowWithBack: {paddingLeft: spacing.xs},
  logo: {marginRight: spacing.sm},
  title: {flex: 1},
});
