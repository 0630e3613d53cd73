import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {
  createProjection,
  getScaleBar,
  layOutMarkers,
  type Point,
} from '../../domain/route/projection';
import type {RouteSummary} from '../../domain/summary/summary';
import type {Units} from '../../domain/units';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {colors, radii, scaleSize, spacing, type ColorName} from '../../theme';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {RouteLine} from './RouteLine';

const MAP_HEIGHT = scaleSize(250);
/** Leaves room for the markers, the scale bar and the north arrow. */
const MAP_PADDING = 34;
const MAX_SCALE_BAR_LENGTH = 84;
const MARKER_SIZE = 20;
const SCALE_BAR_INSET = 14;

interface RouteMapProps {
  route: RouteSummary;
  units: Units;
}

/** Grid lines `cellSize` apart, aligned with the two ends of the scale bar. */
function createGridPath(width: number, cellSize: number) {
  const commands: string[] = [];
  for (let x = SCALE_BAR_INSET; x < width; x += cellSize) {
    commands.push(`M${x.toFixed(1)} 0V${MAP_HEIGHT}`);
  }
  for (let y = MAP_HEIGHT - SCALE_BAR_INSET; y > 0; y -= cellSize) {
    commands.push(`M0 ${y.toFixed(1)}H${width}`);
  }
  return commands.join('');
}

function Marker({point, fill, children}: {point: Point; fill: ColorName; children: ReactNode}) {
  return (
    <View style={[styles.markerAnchor, {left: point.x - MARKER_SIZE, top: point.y - MARKER_SIZE}]}>
      <View
        style={[
          styles.marker,
          {backgroundColor: colors[fill]},
          fill === 'surface' && styles.outlinedMarker,
        ]}>
        {children}
      </View>
    </View>
  );
}

function MapLayers({route, units, width}: RouteMapProps & {width: number}) {
  const {t} = useTranslation();
  const viewport = {width, height: MAP_HEIGHT, padding: MAP_PADDING};
  const projection = createProjection(route.segments, viewport);
  const firstCoordinate = route.segments[0]?.[0];
  const lastCoordinate = route.segments.at(-1)?.at(-1);
  if (!projection || !firstCoordinate || !lastCoordinate) {
    return null;
  }
  const start = projection.projectCoordinate(firstCoordinate);
  const end = projection.projectCoordinate(lastCoordinate);
  // On a loop the finish moves aside, so that both markers stay visible.
  const isLoop = Math.hypot(end.x - start.x, end.y - start.y) < MARKER_SIZE * 0.75;
  const finish = isLoop ? {x: start.x + MARKER_SIZE * 0.75, y: start.y} : end;
  const markers = layOutMarkers(route.markers[units], projection, {
    occupied: [start, finish],
    minSpacing: MARKER_SIZE + spacing.xs,
  });
  const scaleBar = getScaleBar(projection.metersPerPoint, MAX_SCALE_BAR_LENGTH, units);
  const scale = `${scaleBar.value} ${t(`runDetail.route.units.${scaleBar.unit}`)}`;

  return (
    <View accessible role="img" aria-label={t('runDetail.route.label', {scale})}>
      <Svg width={width} height={MAP_HEIGHT}>
        <Path
          d={createGridPath(width, scaleBar.length)}
          stroke={colors.surface}
          strokeWidth={1.5}
        />
      </Svg>
      <View style={StyleSheet.absoluteFill}>
        <RouteLine segments={route.segments} strokeWidth={3} {...viewport} />
      </View>
      {markers.map(marker => (
        <Marker key={marker.number} point={marker} fill="surface">
          <Text
            variant="captionStrong"
            color="primaryStrong"
            allowFontScaling={false}
            style={styles.markerText}>
            {marker.number}
          </Text>
        </Marker>
      ))}
      <Marker point={finish} fill="header">
        <Icon name="flag-checkered" size={12} color="onDark" />
      </Marker>
      <Marker point={start} fill="success">
        <Icon name="play" size={12} color="onDark" />
      </Marker>
      <View style={styles.north}>
        <Icon name="navigation" size={14} color="textSecondary" />
        <Text variant="captionStrong" color="textSecondary" allowFontScaling={false}>
          {t('runDetail.route.north')}
        </Text>
      </View>
      <View style={styles.scale}>
        <Text variant="caption" color="textSecondary" allowFontScaling={false}>
          {scale}
        </Text>
        <View style={[styles.scaleBar, {width: scaleBar.length}]} />
      </View>
    </View>
  );
}

/** A route on a distance grid, with its start, finish and distance markers. */
export const RouteMap = memo(function RouteMap(props: RouteMapProps) {
  const [{width}, onLayout] = useLayoutSize();
  return (
    <View onLayout={onLayout} style={styles.map}>
      {width > 0 && <MapLayers {...props} width={width} />}
    </View>
  );
});

const styles = StyleSheet.create({
  map: {
    height: MAP_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: colors.background,
  },
  markerAnchor: {
    position: 'absolute',
    width: 2 * MARKER_SIZE,
    height: 2 * MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  marker: {
    minWidth: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderWidth: 1.5,
    borderColor: colors.surface,
    borderRadius: radii.pill,
  },
  outlinedMarker: {borderColor: colors.primary},
  markerText: {fontSize: 10, lineHeight: 15},
  north: {position: 'absolute', top: spacing.sm, right: spacing.md, alignItems: 'center'},
  scale: {position: 'absolute', left: SCALE_BAR_INSET, bottom: SCALE_BAR_INSET - 1},
  scaleBar: {height: 4, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.textSecondary},
});
