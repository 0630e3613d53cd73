import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, shadows, spacing} from '../../../theme';
import type {ImageSegment} from './listImageSegments';

interface ShareImageViewProps {
  segments: ImageSegment[];
  /** Is kept filled with each segment's view, by key. */
  segmentViews: Map<string, View | null>;
}

export const ShareImageView = memo(function ShareImageView(props: ShareImageViewProps) {
  return (
    <View style={styles.frame}>
      {props.segments.map(({key, content, isFullBleed}) => (
        <View
          key={key}
          ref={view => void props.segmentViews.set(key, view)}
          collapsable={false}
          testID={`share-segment-${key}`}
          style={[styles.segment, !isFullBleed && styles.padded]}>
          {content}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderWidth: 3,
    borderColor: colors.surface,
    borderRadius: radii.card,
    backgroundColor: colors.header,
    boxShadow: shadows.card,
  },
  // A capture does not include the frame's background.
  segment: {backgroundColor: colors.header},
  padded: {paddingHorizontal: spacing.md, paddingBottom: spacing.md},
});
