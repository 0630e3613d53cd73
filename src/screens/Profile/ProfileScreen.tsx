import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Divider} from '../../components/Divider';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Text} from '../../components/Text';
import {editProfile} from '../../core/profile/profile.thunks';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppDispatch, useCore} from '../../hooks/useCore';
import {useUnits} from '../../hooks/useUnits';
import {AccountActions} from './AccountActions';
import {AccountCard} from './AccountCard';
import {ExportAllRow} from './ExportAllRow';
import {MeasureRow} from './MeasureRow';
import {SyncCard} from './SyncCard';

function PreferencesCard() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const selectedUnits = useUnits();
  return (
    <Card title={t('profile.preferences')}>
      <SegmentedControl
        label={t('profile.units.label')}
        options={[
          {value: 'km', label: t('profile.units.km')},
          {value: 'mi', label: t('profile.units.mi')},
        ]}
        value={selectedUnits}
        onChange={units => dispatch(editProfile({units}))}
      />
      <MeasureRow field="weeklyGoalM" icon="bullseye-arrow" />
      <Divider />
      <MeasureRow field="heightCm" icon="human-male-height" />
      <Divider />
      <MeasureRow field="weightKg" icon="scale-bathroom" />
    </Card>
  );
}

export function ProfileScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {appVersion, buildNumber} = useCore().services.device;
  return (
    <Screen title={t('common.tabs.Profile')}>
      <AccountCard />
      <SyncCard />
      <PreferencesCard />
      <Card>
        <ListRow
          icon="tune-variant"
          title={t('profile.runSettings.title')}
          subtitle={t('profile.runSettings.subtitle')}
          onPress={() => navigation.navigate('RunSettings')}
        />
        <Divider />
        <ExportAllRow />
        <Divider />
        <ListRow
          icon="message-text-outline"
          title={t('profile.feedback.title')}
          subtitle={t('profile.feedback.subtitle')}
          onPress={() => navigation.navigate('Feedback')}
        />
      </Card>
      <AccountActions />
      <Text variant="caption" color="textSecondary" align="center">
        {t('profile.version', {appVersion, buildNumber})}
      </Text>
    </Screen>
  );
}
