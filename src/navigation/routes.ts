import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type TabRoutes = {
  Home: undefined;
  History: undefined;
  Device: undefined;
  Profile: undefined;
};

export type RootRoutes = {
  Welcome: undefined;
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  LiveRun: undefined;
  RunDetail: {runId: string};
  SharePreview: {runId: string};
  Calibration: undefined;
  Workouts: undefined;
  /** `workoutId` is absent for a new workout. */
  WorkoutEditor: {workoutId?: string};
  RunSettings: undefined;
  Feedback: undefined;
};

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;
