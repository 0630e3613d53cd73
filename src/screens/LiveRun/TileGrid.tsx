import {StyleSheet, View} from 'react-native';
import {MetricText} from '../../components/MetricText';
import {Text} from '../../components/Text';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {colors, radii, spacing, typography} from '../../theme';
import {NO_VALUE} from '../../utils/formatFigures';
import type {TileDefinition} from './tiles';
import {useLiveValue} from './useLiveValue';

/** A lower tile has no line for the unit, so that its figure stays large. */
const MIN_REGULAR_TILE_HEIGHT = 104;
/** A compact tile's label and padding. */
const COMPACT_CAPTION_HEIGHT = 32;
const MIN_VALUE_FONT_SIZE = 22;

const CAPTION_PROPS = {
  'aria-hidden': true,
  color: 'textSecondary',
  numberOfLines: 1,
  // The figure is the large text here, and the captions must leave it room.
  maxFontSizeMultiplier: 1.1,
} as const;

interface TileValueProps {
  tile: TileDefinition;
  fontSize: number;
  isCompact: boolean;
}

function TileValue({tile, fontSize, isCompact}: TileValueProps) {
  const value = useLiveValue(run => tile.formatValue(run.figures)) ?? NO_VALUE;
  return (
    <MetricText
      isLive
      value={value}
      unit={isCompact ? (tile.shortUnit ?? tile.unit) : undefined}
      accessibilityLabel={`${tile.label}, ${value} ${tile.unit}`}
      variant="tile"
      fontSize={fontSize}
      testID={`live-${tile.id}`}
    />
  );
}

/** Up to four tiles in two rows. The figures shrink with the height that the screen leaves. */
export function TileGrid({tiles}: {tiles: TileDefinition[]}) {
  const [{height}, handleLayout] = useLayoutSize();
  const tileHeight = height > 0 ? (height - spacing.sm) / 2 : MIN_REGULAR_TILE_HEIGHT;
  const isCompact = tileHeight < MIN_REGULAR_TILE_HEIGHT;
  const fontSize = Math.min(
    typography.tile.fontSize,
    Math.max(MIN_VALUE_FONT_SIZE, (tileHeight - COMPACT_CAPTION_HEIGHT) / 1.25),
  );
  return (
    <View onLayout={handleLayout} style={styles.grid}>
      {[tiles.slice(0, 2), tiles.slice(2)].map((rowTiles, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {rowTiles.map(tile => (
            <View key={tile.id} style={[styles.tile, isCompact && styles.compactTile]}>
              <Text {...CAPTION_PROPS} variant={isCompact ? 'caption' : 'body'}>
                {(isCompact && tile.shortLabel) || tile.label}
              </Text>
              <TileValue tile={tile} fontSize={fontSize} isCompact={isCompact} />
              {!isCompact && (
                <Text {...CAPTION_PROPS} variant="caption">
                  {tile.unit}
                </Text>
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flex: 1, gap: spacing.sm},
  row: {flex: 1, flexDirection: 'row', gap: spacing.sm},
  tile: {
    flex: 1,
    justifyContent: 'center',
    paddingLeft: spacing.xl,
    paddingRight: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  compactTile: {paddingTop: spacing.xs, paddingLeft: spacing.lg, borderRadius: radii.tile},
});
