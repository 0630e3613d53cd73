import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import type {ReactElement} from 'react';
import {AppProviders} from '../../src/AppProviders';
import type {Core} from '../../src/core/core';
import {RootNavigator} from '../../src/navigation/RootNavigator';
import type {RootRoutes, TabRoutes} from '../../src/navigation/routes';
import {flushPromises} from '../standIns/simulatedClock';

const TAB_NAMES: string[] = ['Home', 'History', 'Device', 'Profile'] satisfies (keyof TabRoutes)[];
const Stack = createNativeStackNavigator();

/** Runs `action` and the promise callbacks that follow it, with React's updates applied. */
export function actAndFlush(action: () => unknown = () => {}) {
  return act(async () => {
    await action();
    await flushPromises();
  });
}

/** Waits for the control, since a sheet or dialog that follows another opens after a delay. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, {name});
  await actAndFlush(() => fireEvent.press(control));
}

function getInitialState(name: string, params?: object) {
  return TAB_NAMES.includes(name)
    ? {routes: [{name: 'Tabs', params: {screen: name}}]}
    : {routes: [{name: 'Tabs'}, {name, params}]};
}

/** Renders the real navigator on a tab, or on a screen pushed over the tabs. */
export async function renderApp(
  core: Core,
  routeName?: keyof RootRoutes | keyof TabRoutes,
  params?: object,
) {
  render(
    <AppProviders core={core}>
      <RootNavigator initialState={routeName && getInitialState(routeName, params)} />
    </AppProviders>,
  );
  await actAndFlush();
}

/** Renders one component inside the app's providers, as the only screen of a stack. */
export async function renderComponent(core: Core, element: ReactElement) {
  render(
    <AppProviders core={core}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{headerShown: false}}>
          <Stack.Screen name="Test">{() => element}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  await actAndFlush();
}
