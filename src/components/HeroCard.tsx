import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, scaleSize, spacing} from '../theme';
import {Card} from './Card';
import {MetricText} from './MetricText';
import {ProgressRing} from './ProgressRing';
import {Text} from './Text';

const RING_SIZE = scaleSize(142);
const RING_MARGIN = scaleSize(6);
const RING_STROKE_WIDTH = scaleSize(12);
const CENTER_SIZE = RING_SIZE - 2 * (2 * RING_MARGIN + RING_STROKE_WIDTH);
const CARD_OVERLAP = scaleSize(42);
/** A one-word caption must fit beside the ring on the narrowest phone. */
const MAX_SIDE_FONT_SCALE = 1.1;

export interface HeroFigure {
  value: string;
  caption: string;
  /** Read before the value by a screen reader. */
  label?: string;
}

interface HeroCardProps {
  center: HeroFigure;
  left: HeroFigure;
  right: HeroFigure;
  /** How much of the ring is filled, from 0 to 1. */
  fraction?: number;
  children: ReactNode;
}

function Figure({figure, isCenter = false}: {figure: HeroFigure; isCenter?: boolean}) {
  const {value, caption, label} = figure;
  return (
    <>
      <MetricText
        value={value}
        accessibilityLabel={`${label ? `${label}, ` : ''}${value} ${caption}`}
        fontSize={isCenter ? scaleSize(25) : undefined}
        color="onDark"
      />
      <Text
        aria-hidden
        variant="caption"
        color={isCenter ? 'onDarkSecondary' : 'onDark'}
        align="center"
        maxFontSizeMultiplier={isCenter ? 1 : MAX_SIDE_FONT_SCALE}
        style={isCenter && styles.centerCaption}>
        {caption}
      </Text>
    </>
  );
}

/** A screen's first card, under a ring with a figure on either side. */
export function HeroCard({center, left, right, fraction = 1, children}: HeroCardProps) {
  return (
    <View>
      <View style={styles.figures}>
        <View style={styles.side}>
          <Figure figure={left} />
        </View>
        <View style={styles.ring}>
          <ProgressRing
            size={RING_SIZE - 2 * RING_MARGIN}
            strokeWidth={RING_STROKE_WIDTH}
            fraction={fraction}
          />
          <View style={styles.center}>
            <Figure figure={center} isCenter />
          </View>
        </View>
        <View style={styles.side}>
          <Figure figure={right} />
        </View>
      </View>
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {flexDirection: 'row', gap: spacing.sm, zIndex: 1, pointerEvents: 'none'},
  side: {
    flex: 1,
    alignItems: 'center',
    paddingTop: scaleSize(22),
    paddingBottom: CARD_OVERLAP + spacing.xs,
  },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  center: {
    position: 'absolute',
    width: CENTER_SIZE,
    height: CENTER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.header,
  },
  centerCaption: {marginTop: -spacing.xs},
  card: {marginTop: -CARD_OVERLAP, paddingTop: CARD_OVERLAP + spacing.lg},
});
