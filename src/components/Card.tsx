import type {ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {colors, radii, shadows, spacing} from '../theme';
import {Text} from './Text';

export interface CardProps extends ViewProps {
  title?: string;
  /** Drawn opposite the title. A string is a caption, which moves below a title that needs the room. */
  accessory?: ReactNode;
}

/** Stacks its children with a gap of `spacing.md`. */
export function Card({title, accessory, children, style, ...viewProps}: CardProps) {
  const hasCaption = typeof accessory === 'string';
  return (
    <View {...viewProps} style={[styles.card, style]}>
      {title !== undefined && (
        <View style={[styles.header, hasCaption && styles.wrappingHeader]}>
          <Text
            role="heading"
            variant="heading"
            style={hasCaption ? styles.captionedTitle : styles.title}>
            {title}
          </Text>
          {hasCaption ? (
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
  header: {flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm},
  wrappingHeader: {flexWrap: 'wrap'},
  title: {flex: 1},
  captionedTitle: {flexGrow: 1, flexShrink: 1},
});
