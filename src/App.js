import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { AppFailure, RenderFailure } from './components/app/AppFailure';
import { DoubleTapGuard } from './components/app/DoubleTapGuard';
import { SheetHost } from './components/app/SheetHost';
import { ToastHost } from './components/app/ToastHost';
import { AppStateContext, useReviewsStore, useSheetStore } from './hooks/useAppState';
import { useDoubleTapGuard } from './hooks/useDoubleTapGuard';
import { useLaunch } from './hooks/useLaunch';
import { describeError, text } from './i18n';
import { RootStack } from './navigation/RootStack';
import { createAppState } from './stores';
import { COLORS } from './theme';

function AppContent() {
  const loadError = useReviewsStore(state => (state.status === 'failed' ? state.loadError : null));
  const loadReviews = useReviewsStore(state => state.loadReviews);
  const sheet = useSheetStore(state => state.sheet);
  useLaunch();
  useDoubleTapGuard(sheet);

  if (loadError) {
    return (
      <AppFailure
        {...describeError(loadError)}
        actionTitle={text.common.tryAgain}
        onAction={loadReviews}
      />
    );
  }
  return (
    <ErrorBoundary FallbackComponent={RenderFailure} onError={() => sheet?.close()}>
      {/* Without collapsable, each change of aria-hidden would re-attach the native screens. */}
      <View collapsable={false} aria-hidden={sheet !== null} style={styles.root}>
        <RootStack />
      </View>
      <SheetHost />
      <ToastHost />
    </ErrorBoundary>
  );
}

/** `adapters` are the platform's, from index.js, or stand-ins from an entry point in dev/. */
export function App({ adapters, initialMetrics = initialWindowMetrics }) {
  const [appState] = useState(() => createAppState(adapters));
  return (
    <AppStateContext value={appState}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider initialMetrics={initialMetrics}>
          <KeyboardProvider>
            <StatusBar barStyle="light-content" />
            <DoubleTapGuard>
              <AppContent />
            </DoubleTapGuard>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppStateContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: COLORS.background },
});
