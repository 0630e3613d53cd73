import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {IconName} from '../../components/Icon';
import {IconBadge} from '../../components/IconBadge';
import {Text} from '../../components/Text';
import {scaleSize, spacing} from '../../theme';

interface SignInHeadingProps {
  icon: IconName;
  title: string;
  children: ReactNode;
}

/** One row, so that the field under it stays above the keyboard on a small phone. */
export function SignInHeading({icon, title, children}: SignInHeadingProps) {
  return (
    <View style={styles.heading}>
      <View style={styles.text}>
        <Text role="heading" variant="title" color="onDark">
          {title}
        </Text>
        {children}
      </View>
      <IconBadge icon={icon} size={scaleSize(56)} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  text: {flex: 1},
});
