import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '../../components/Icon';
import {Text} from '../../components/Text';
import {selectRunNotice, type RunNotice} from '../../core/runStatus/runNotice.selectors';
import {useAppSelector, useCore} from '../../hooks/useCore';
import {useUnits} from '../../hooks/useUnits';
import {colors, radii, scaleSize, spacing, type ColorName} from '../../theme';
import {
  formatDistanceWithUnit,
  formatDuration,
  formatPaceWithUnit,
} from '../../utils/formatFigures';
import {useLiveValue} from './useLiveValue';

const LAP_SUMMARY_DURATION_MS = 6000;
/** A longer text needs a smaller size to fit a narrow phone, on two lines at most. */
const MAX_SHORT_TEXT_LENGTH = 30;

const NOTICE_STYLES: Record<RunNotice, {icon: IconName; color: ColorName}> = {
  writeFailed: {icon: 'content-save-alert-outline', color: 'liveStop'},
  bluetoothOff: {icon: 'bluetooth-off', color: 'liveBanner'},
  bluetoothDenied: {icon: 'bluetooth-off', color: 'liveBanner'},
  reconnecting: {icon: 'bluetooth-connect', color: 'liveBanner'},
  reconnectingLeft: {icon: 'bluetooth-connect', color: 'liveBanner'},
  reconnectingRight: {icon: 'bluetooth-connect', color: 'liveBanner'},
  locationLost: {icon: 'map-marker-off', color: 'liveBanner'},
  paused: {icon: 'pause-circle', color: 'accentSoft'},
  autoPaused: {icon: 'motion-pause', color: 'accentSoft'},
};

/** The summary of a lap that has just ended, for a few seconds. */
function useLapSummary() {
  const {t} = useTranslation();
  const {clock} = useCore().services;
  const units = useUnits();
  const lap = useLiveValue(run => run.figures.previousLap);
  const lapNumber = lap?.number;
  const [expiredLapNumber, setExpiredLapNumber] = useState(lapNumber);

  useEffect(
    () => clock.startTimer(() => setExpiredLapNumber(lapNumber), LAP_SUMMARY_DURATION_MS),
    [clock, lapNumber],
  );

  if (!lap || lap.number === expiredLapNumber) {
    return null;
  }
  return t('liveRun.lapSummary', {
    number: lap.number,
    time: formatDuration(lap.durationS),
    distance: formatDistanceWithUnit(lap.distanceM, units),
    pace: formatPaceWithUnit(lap.paceSPerKm, units),
  });
}

function LiveBanner({text, icon, color}: {text: string; icon: IconName; color: ColorName}) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return (
    <View
      accessible
      role="alert"
      aria-label={text}
      style={[styles.banner, {backgroundColor: colors[color]}]}>
      <Icon name={icon} size={20} />
      <Text
        variant="label"
        maxFontSizeMultiplier={1.1}
        style={[styles.text, text.length > MAX_SHORT_TEXT_LENGTH && styles.longText]}>
        {text}
      </Text>
    </View>
  );
}

/** Always takes the same space, so that no figure moves when a banner appears. */
export function BannerSlot() {
  const {t} = useTranslation();
  const notice = useAppSelector(selectRunNotice);
  const lapSummary = useLapSummary();
  return (
    <View style={styles.slot}>
      {lapSummary ? (
        <LiveBanner text={lapSummary} icon="flag-variant" color="surface" />
      ) : (
        notice && <LiveBanner text={t(`liveRun.banners.${notice}`)} {...NOTICE_STYLES[notice]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: {height: scaleSize(54), marginHorizontal: spacing.md},
  banner: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.tile,
  },
  text: {flexShrink: 1, fontSize: scaleSize(15), lineHeight: 19},
  longText: {fontSize: scaleSize(13), lineHeight: scaleSize(17)},
});
