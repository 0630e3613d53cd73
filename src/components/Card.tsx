import type {ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {colors, radii, shadows, spacing} from '../theme';
import {Text} from './Text';

export interface CardProps extends ViewProps {
  title?: string;
  /** Drawn opposite the title. A string is drawn as a caption. */
  accessory?: ReactNode;
}

/** Stacks its children with a gap of `spacing.md`. */
export function Card({title, accessory, children, style, ...viewProps}: CardProps) {
  return (
    <View {...viewProps} style={[styles.card, style]}>
      {title !== undefined && (
        <View style={styles.header}>
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          {typeof accessory === 'string' ? (
            <Text variant="caption" color="textSecondary">
              {accessory}
            </Text>
          ) : (
            accessory
          )}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  title: {flex: 1},
});
