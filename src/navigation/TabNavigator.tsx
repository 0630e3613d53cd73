import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useEffect} from 'react';
import {selectHasActiveRun} from '../core/recording/recording.slice';
import {useAppSelector} from '../hooks/useCore';
import {DeviceScreen} from '../screens/Device/DeviceScreen';
import {HistoryScreen} from '../screens/History/HistoryScreen';
import {HomeScreen} from '../screens/Home/HomeScreen';
import {ProfileScreen} from '../screens/Profile/ProfileScreen';
import type {RootScreenProps, TabRoutes} from './routes';
import {TabBar} from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator({navigation}: RootScreenProps<'Tabs'>) {
  const hasActiveRun = useAppSelector(selectHasActiveRun);

  // The tabs are under every other screen, so this opens Live Run wherever a run is started.
  useEffect(() => {
    if (hasActiveRun) {
      navigation.navigate('LiveRun');
    }
  }, [hasActiveRun, navigation]);

  return (
    <Tabs.Navigator screenOptions={{headerShown: false}} tabBar={props => <TabBar {...props} />}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Device" component={DeviceScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
