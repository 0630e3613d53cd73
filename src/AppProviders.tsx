import {useState, type ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {ToastHost} from './components/Toast';
import type {Core} from './core/core';
import {CoreReactContext} from './hooks/useCore';
import {ModalDismissalContext} from './hooks/useModalPresence';
import {i18n} from './i18n';
import {colors} from './theme';

export function AppProviders({core, children}: {core: Core; children: ReactNode}) {
  const [modalDismissal] = useState({endTimeMs: 0});
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <CoreReactContext value={core}>
          <StoreProvider store={core.store}>
            <I18nextProvider i18n={i18n}>
              <ModalDismissalContext value={modalDismissal}>{children}</ModalDismissalContext>
              <ToastHost />
            </I18nextProvider>
          </StoreProvider>
        </CoreReactContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: colors.header},
});
