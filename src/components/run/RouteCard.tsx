import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useUnits} from '../../hooks/useUnits';
import {spacing} from '../../theme';
import {Card} from '../Card';
import {Icon} from '../Icon';
import {RouteMap} from '../route/RouteMap';
import {Text} from '../Text';
import type {RunCardProps} from './runCard';

export function RouteCard({summary: {route}}: Pick<RunCardProps, 'summary'>) {
  const {t} = useTranslation();
  const units = useUnits();
  if (!route) {
    return null;
  }
  const legend = (
    <View aria-hidden style={styles.legend}>
      <Icon name="play-circle" size={16} color="success" />
      <Text variant="caption" color="textSecondary" style={styles.start}>
        {t('runDetail.route.start')}
      </Text>
      <Icon name="flag-checkered" size={16} />
      <Text variant="caption" color="textSecondary">
        {t('runDetail.route.finish')}
      </Text>
    </View>
  );
  return (
    <Card title={t('runDetail.route.title')} accessory={legend}>
      <RouteMap route={route} units={units} />
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  start: {marginRight: spacing.sm},
});
