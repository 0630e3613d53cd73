import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {DeviceScreen} from '../screens/Device/DeviceScreen';
import {HistoryScreen} from '../screens/History/HistoryScreen';
import {HomeScreen} from '../screens/Home/HomeScreen';
import {ProfileScreen} from '../screens/Profile/ProfileScreen';
import type {TabRoutes} from './routes';
import {TabBar} from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  return (
    <Tabs.Navigator screenOptions={{headerShown: false}} tabBar={props => <TabBar {...props} />}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Device" component={DeviceScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
