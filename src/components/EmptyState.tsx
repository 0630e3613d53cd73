import {StyleSheet, View} from 'react-native';
import {scaleSize, spacing, type Tone} from '../theme';
import {Button, type ButtonAction} from './Button';
import {Card} from './Card';
import type {IconName} from './Icon';
import {IconBadge} from './IconBadge';
import {Text} from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
}

/** A card for an empty, error, offline or permission state, with the next action. */
export function EmptyState({icon, title, message, tone, action, secondaryAction}: EmptyStateProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <IconBadge icon={icon} tone={tone} size={scaleSize(72)} />
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} />}
      {secondaryAction && <Button variant="text" {...secondaryAction} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: spacing.xxl, paddingBottom: spacing.xl},
  text: {alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.sm},
});
