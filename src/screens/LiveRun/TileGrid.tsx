import {StyleSheet, View} from 'react-native';
import {MetricText} from '../../components/MetricText';
import {Text} from '../../components/Text';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {colors, radii, spacing, typography} from '../../theme';
import {NO_VALUE} from '../../utils/formatFigures';
import type {TileDefinition} from './tiles';
import {useLiveValue} from './useLiveValue';

/** A tile's label, unit and padding. */
const CAPTIONS_HEIGHT = 52;
const MIN_VALUE_FONT_SIZE = 22;
/** The figure is the large text here, and the captions must leave it room. */
const MAX_CAPTION_FONT_SCALE = 1.1;

function TileValue({tile, fontSize}: {tile: TileDefinition; fontSize: number}) {
  const value = useLiveValue(run => tile.formatValue(run.figures)) ?? NO_VALUE;
  return (
    <MetricText
      isLive
      value={value}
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
  const valueHeight = (height - spacing.sm) / 2 - CAPTIONS_HEIGHT;
  const fontSize = Math.min(
    typography.tile.fontSize,
    Math.max(MIN_VALUE_FONT_SIZE, valueHeight / 1.2),
  );
  const captionProps = {
    'aria-hidden': true,
    color: 'textSecondary',
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_CAPTION_FONT_SCALE,
  } as const;
  return (
    <View onLayout={handleLayout} style={styles.grid}>
      {[tiles.slice(0, 2), tiles.slice(2)].map((rowTiles, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {rowTiles.map(tile => (
            <View key={tile.id} style={styles.tile}>
              <Text {...captionProps}>{tile.label}</Text>
              <TileValue tile={tile} fontSize={fontSize} />
              <Text {...captionProps} variant="caption">
                {tile.unit}
              </Text>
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
    paddingRight: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
