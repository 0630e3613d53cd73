import {StyleSheet, View} from 'react-native';
import {scaleSize, spacing, type Tone} from '../theme';
import {Button, type ButtonAction} from './Button';
import {Card} from './Card';
import {CenteredMessage} from './CenteredMessage';
import type {IconName} from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
}

/** A card for an empty, error, offline or permission state, with the next action. */
export function EmptyState({action, secondaryAction, ...messageProps}: EmptyStateProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <CenteredMessage {...messageProps} iconSize={scaleSize(72)} />
      </View>
      {action && <Button {...action} />}
      {secondaryAction && <Button variant="text" {...secondaryAction} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: spacing.xxl, paddingBottom: spacing.xl},
  text: {paddingBottom: spacing.sm},
});
