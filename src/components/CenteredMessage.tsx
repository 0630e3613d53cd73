import {StyleSheet, View} from 'react-native';
import {spacing, type Tone} from '../theme';
import type {IconName} from './Icon';
import {IconBadge} from './IconBadge';
import {Text} from './Text';

interface CenteredMessageProps {
  title: string;
  message?: string;
  icon?: IconName;
  iconSize: number;
  tone?: Tone;
}

/** The top of a dialog or an empty state. */
export function CenteredMessage({title, message, icon, iconSize, tone}: CenteredMessageProps) {
  return (
    <View style={styles.message}>
      {icon && <IconBadge icon={icon} tone={tone} size={iconSize} />}
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {alignItems: 'center', gap: spacing.sm},
});
