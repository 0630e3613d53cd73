import {StatusBar} from 'react-native';
import {AppProviders} from './AppProviders';
import type {Core} from './core/core';
import {useAppSelector} from './hooks/useCore';
import {RootNavigator} from './navigation/RootNavigator';
import {ErrorBoundary} from './screens/Launch/ErrorBoundary';
import {LoadingScreen} from './screens/Launch/LoadingScreen';
import {UnreadableStateScreen} from './screens/Launch/UnreadableStateScreen';

function AppContent() {
  switch (useAppSelector(state => state.app.launchStatus)) {
    case 'loading':
      return <LoadingScreen />;
    case 'unreadable':
      return <UnreadableStateScreen />;
    case 'ready':
      return <RootNavigator />;
  }
}

/** The entry point creates `core` and calls `core.launch()`. */
export function App({core}: {core: Core}) {
  return (
    <AppProviders core={core}>
      <StatusBar barStyle="light-content" />
      <ErrorBoundary crashReporter={core.services.crashReporter}>
        <AppContent />
      </ErrorBoundary>
    </AppProviders>
  );
}
