import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  BALANCE_METRICS,
  type Balance,
  type BalanceMetric,
  type Metric,
} from '../../domain/summary/summary';
import {useUnits} from '../../hooks/useUnits';
import {colors, MAX_FONT_SCALE, radii, spacing} from '../../theme';
import {formatMetric, getMetricLabel} from '../../utils/formatMetric';
import {Card} from '../Card';
import {Pill} from '../Chip';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {formatShares} from './formatRunValues';
import type {RunCardProps} from './runCard';

const BAR_HEIGHT = 10;
/** Fits the longest value, "10.2 kN/m", so that every bar has its middle in the same place. */
const SIDE_WIDTH = 66;
const SIDES = ['left', 'right'] as const;

type Side = (typeof SIDES)[number];

interface BalanceRowProps {
  metric: BalanceMetric;
  balance: Balance;
  onSelectMetric?(metric: Metric): void;
}

function BalanceRow({metric, balance, onSelectMetric}: BalanceRowProps) {
  const {t} = useTranslation();
  const units = useUnits();
  const {fontScale} = useWindowDimensions();
  const shares = formatShares(balance.leftPct);
  const formatShare = (side: Side) => `${t(`common.sideLetters.${side}`)} ${shares[`${side}Pct`]}%`;
  const formatValue = (side: Side) => formatMetric(metric, balance[`${side}Value`], units);
  const spokenParts = [
    getMetricLabel(metric),
    ...(balance.isImbalanced ? [t('runDetail.balance.imbalance')] : []),
    ...SIDES.flatMap(side => [formatShare(side), formatValue(side)]),
  ];
  const label = spokenParts.join(', ');

  function renderSide(side: Side) {
    const textProps = {align: side, maxFontSizeMultiplier: MAX_FONT_SCALE};
    return (
      <View style={{minWidth: SIDE_WIDTH * Math.min(fontScale, MAX_FONT_SCALE)}}>
        <Text variant="captionStrong" color={side} {...textProps}>
          {formatShare(side)}
        </Text>
        <Text variant="caption" color="textSecondary" {...textProps}>
          {formatValue(side)}
        </Text>
      </View>
    );
  }

  const content = (
    <>
      <View style={styles.heading}>
        <Text variant="label" style={styles.name}>
          {getMetricLabel(metric)}
        </Text>
        {balance.isImbalanced && (
          <Pill tone="warning" icon="alert" label={t('runDetail.balance.imbalance')} />
        )}
      </View>
      <View style={styles.sides}>
        {renderSide('left')}
        <View style={styles.bar}>
          <View style={[styles.leftBar, {flex: balance.leftPct}]} />
          <View style={[styles.rightBar, {flex: balance.rightPct}]} />
          <View style={styles.midline} />
        </View>
        {renderSide('right')}
      </View>
    </>
  );
  return onSelectMetric ? (
    <Touchable aria-label={label} onPress={() => onSelectMetric(metric)}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label}>
      {content}
    </View>
  );
}

type BalanceCardProps = Pick<RunCardProps, 'summary'> & Pick<BalanceRowProps, 'onSelectMetric'>;

export function BalanceCard({summary, onSelectMetric}: BalanceCardProps) {
  const {t} = useTranslation();
  const rows = BALANCE_METRICS.flatMap(metric => {
    const balance = summary.balance?.[metric];
    return balance ? [{metric, balance}] : [];
  });
  if (rows.length === 0) {
    return null;
  }
  const flaggedRows = rows.filter(({balance}) => balance.isImbalanced);
  const evenRows = rows.filter(({balance}) => !balance.isImbalanced);
  const legend = SIDES.map(side => (
    <View key={side} style={styles.legend}>
      <View style={[styles.legendDot, {backgroundColor: colors[side]}]} />
      <Text variant="captionStrong" color={side}>
        {t(`common.sides.${side}`)}
      </Text>
    </View>
  ));

  return (
    <Card title={t('runDetail.balance.title')} accessory={legend}>
      <Text variant="caption" color="textSecondary" style={styles.verdict}>
        {flaggedRows.length > 0
          ? t('runDetail.balance.uneven', {count: flaggedRows.length})
          : t('runDetail.balance.even')}
      </Text>
      {[...flaggedRows, ...evenRows].map(row => (
        <BalanceRow key={row.metric} {...row} onSelectMetric={onSelectMetric} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  legendDot: {width: 8, height: 8, borderRadius: radii.pill},
  verdict: {marginTop: -spacing.sm},
  heading: {flexDirection: 'row', alignItems: 'center', marginBottom: spacing.xxs},
  name: {flex: 1},
  sides: {flexDirection: 'row'},
  bar: {flex: 1, flexDirection: 'row', gap: spacing.xxs, height: BAR_HEIGHT, marginTop: spacing.xs},
  leftBar: {
    borderTopLeftRadius: BAR_HEIGHT / 2,
    borderBottomLeftRadius: BAR_HEIGHT / 2,
    backgroundColor: colors.left,
  },
  rightBar: {
    borderTopRightRadius: BAR_HEIGHT / 2,
    borderBottomRightRadius: BAR_HEIGHT / 2,
    backgroundColor: colors.right,
  },
  midline: {
    position: 'absolute',
    left: '50%',
    top: -3,
    bottom: -3,
    width: 2,
    marginLeft: -1,
    backgroundColor: colors.text,
  },
});
