import {DefaultTheme, NavigationContainer, type InitialState} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useState} from 'react';
import type {RootState} from '../core/rootReducer';
import {useCore} from '../hooks/useCore';
import {CalibrationScreen} from '../screens/Calibration/CalibrationScreen';
import {FeedbackScreen} from '../screens/Feedback/FeedbackScreen';
import {LiveRunScreen} from '../screens/LiveRun/LiveRunScreen';
import {RunDetailScreen} from '../screens/RunDetail/RunDetailScreen';
import {RunSettingsScreen} from '../screens/RunSettings/RunSettingsScreen';
import {SharePreviewScreen} from '../screens/SharePreview/SharePreviewScreen';
import {SignInScreen} from '../screens/SignIn/SignInScreen';
import {WelcomeScreen} from '../screens/Welcome/WelcomeScreen';
import {WorkoutEditorScreen} from '../screens/WorkoutEditor/WorkoutEditorScreen';
import {WorkoutsScreen} from '../screens/Workouts/WorkoutsScreen';
import {colors} from '../theme';
import type {RootRoutes} from './routes';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: {...DefaultTheme.colors, background: colors.background},
};

function getLaunchRoutes({recording, calibration, settings}: RootState): (keyof RootRoutes)[] {
  if (recording.activeRun || recording.finishedRun?.isAtDurationLimit) {
    return ['Tabs', 'LiveRun'];
  }
  // Android can recreate the activity while the core keeps measuring.
  if (calibration.phase !== 'idle') {
    return ['Tabs', 'Calibration'];
  }
  return [settings.hasSeenWelcome ? 'Tabs' : 'Welcome'];
}

/** `initialState` replaces the screen that the app would open on. */
export function RootNavigator({initialState}: {initialState?: InitialState}) {
  const core = useCore();
  const [launchState] = useState(() => ({
    routes: getLaunchRoutes(core.getState()).map(name => ({name})),
  }));
  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      documentTitle={{enabled: false}}
      initialState={initialState ?? launchState}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen
          name="LiveRun"
          component={LiveRunScreen}
          options={{gestureEnabled: false, animation: 'fade'}}
        />
        <Stack.Screen name="RunDetail" component={RunDetailScreen} />
        <Stack.Screen name="SharePreview" component={SharePreviewScreen} />
        <Stack.Screen name="Calibration" component={CalibrationScreen} />
        <Stack.Screen name="Workouts" component={WorkoutsScreen} />
        <Stack.Screen name="WorkoutEditor" component={WorkoutEditorScreen} />
        <Stack.Screen name="RunSettings" component={RunSettingsScreen} />
        <Stack.Screen name="Feedback" component={FeedbackScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
