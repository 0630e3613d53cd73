import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Gradient} from '../../../components/Gradient';
import {Logo} from '../../../components/Logo';
import {MetricText} from '../../../components/MetricText';
import {RouteLine} from '../../../components/route/RouteLine';
import type {RunCardProps} from '../../../components/run/runCard';
import {Text} from '../../../components/Text';
import type {RouteSummary} from '../../../domain/summary/summary';
import {useLayoutSize} from '../../../hooks/useLayoutSize';
import {useUnits} from '../../../hooks/useUnits';
import {colors, radii, scaleSize, spacing, type TextVariant} from '../../../theme';
import {formatRunDate} from '../../../utils/formatDate';
import {
  formatDistance,
  formatDuration,
  formatPace,
  getDistanceUnit,
  getPaceUnit,
} from '../../../utils/formatFigures';
import {formatMetricValue, getMetricLabel, getMetricUnit} from '../../../utils/formatMetric';

const ROUTE_HEIGHT = scaleSize(210);
const DISTANCE_FONT_SIZE = scaleSize(80);
const GAIT_METRICS = ['cadenceSpm', 'strideM', 'contactMs'] as const;
/** Ends in the background color of the segments below. */
const GRADIENT_STOPS = [
  {offset: 0, color: '#1668B8'},
  {offset: 0.45, color: colors.indigo},
  {offset: 1, color: colors.header},
];

interface FigureProps {
  label: string;
  value: string;
  unit?: string;
  variant: TextVariant;
}

function Figure(props: FigureProps) {
  return (
    <View style={styles.figure}>
      <MetricText {...props} color="onDark" unitColor="onDarkSecondary" />
      <Text aria-hidden variant="caption" color="onDarkSecondary">
        {props.label}
      </Text>
    </View>
  );
}

function RouteOutline({route: {segments}}: {route: RouteSummary}) {
  const {t} = useTranslation();
  const [{width}, onLayout] = useLayoutSize();
  const line = {segments, width, height: ROUTE_HEIGHT, padding: spacing.md};
  return (
    <View
      accessible
      role="img"
      aria-label={t('share.image.routeLabel')}
      onLayout={onLayout}
      style={styles.route}>
      {width > 0 && (
        <>
          <View style={styles.routeGlow}>
            <RouteLine {...line} color={colors.accent} strokeWidth={12} />
          </View>
          <View style={StyleSheet.absoluteFill}>
            <RouteLine {...line} color={colors.onDark} strokeWidth={3.5} showsPosition />
          </View>
        </>
      )}
    </View>
  );
}

/** The top of the share image, which is all that a chat's thumbnail shows. */
export function Cover({run, summary, showsRoute}: RunCardProps & {showsRoute: boolean}) {
  const {t} = useTranslation();
  const units = useUnits();
  const gaitMetrics = GAIT_METRICS.filter(metric => summary.averages[metric] !== null);
  return (
    <View style={styles.cover}>
      <Gradient stops={GRADIENT_STOPS} />
      <View style={styles.brand}>
        <Logo size={scaleSize(26)} />
        <Text variant="title" color="onDark" style={styles.appName}>
          {t('common.appName')}
        </Text>
        <Text variant="captionStrong" color="onDark" style={styles.mode}>
          {t(`common.modes.${run.mode}`)}
        </Text>
      </View>
      {showsRoute && summary.route && <RouteOutline route={summary.route} />}
      <View>
        <Text role="heading" variant="title" color="onDark">
          {run.title}
        </Text>
        <Text color="onDark">{formatRunDate(run, 'dateTime')}</Text>
        <View style={styles.distance}>
          <View style={styles.distanceValue}>
            <MetricText
              variant="hero"
              fontSize={DISTANCE_FONT_SIZE}
              color="onDark"
              label={t('common.figures.distance')}
              value={formatDistance(run.distanceM, units)}
            />
          </View>
          <Text variant="title" color="accentSoft">
            {getDistanceUnit(units)}
          </Text>
        </View>
        <View style={styles.figures}>
          <Figure
            variant="display"
            label={t('common.figures.time')}
            value={formatDuration(run.durationS)}
          />
          <Figure
            variant="display"
            label={t('share.image.averagePace')}
            value={formatPace(run.avgPaceSPerKm, units)}
            unit={getPaceUnit(units)}
          />
        </View>
      </View>
      {gaitMetrics.length > 0 && (
        <View style={[styles.figures, styles.gaitFigures]}>
          {gaitMetrics.map(metric => (
            <Figure
              key={metric}
              variant="title"
              label={metric === 'contactMs' ? t('runDetail.contact') : getMetricLabel(metric)}
              value={formatMetricValue(metric, summary.averages[metric], units)}
              unit={getMetricUnit(metric, units)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {gap: spacing.xl, padding: spacing.xl + spacing.xs},
  brand: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  appName: {flex: 1},
  mode: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.darkTrack,
    borderRadius: radii.pill,
  },
  route: {height: ROUTE_HEIGHT},
  routeGlow: {opacity: 0.5},
  distance: {flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm, marginTop: spacing.sm},
  distanceValue: {flexShrink: 1},
  figures: {flexDirection: 'row', gap: spacing.lg},
  figure: {flex: 1},
  gaitFigures: {paddingTop: spacing.lg, borderTopWidth: 1, borderTopColor: colors.darkSurface},
});
