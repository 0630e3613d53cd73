import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {RootRoutes} from '../navigation/routes';

/**
 * From a tab, `navigate('Tabs', {screen: 'Device'})` switches tabs. From a pushed screen,
 * `popTo('Tabs', {screen: 'Device'})` returns to one.
 */
export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RootRoutes>>();
}
