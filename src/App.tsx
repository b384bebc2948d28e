import type {ReactElement} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {AccountProvider} from './contexts/account';
import {QueryProvider} from './contexts/QueryProvider';
import {ServicesContext} from './contexts/services';
import {SessionContext, useSessionState} from './contexts/session';
import {SignedInNavigator, SignedOutNavigator} from './navigation/RootNavigator';
import {ErrorBoundary} from './screens/Startup/ErrorBoundary';
import {LaunchScreen} from './screens/Startup/LaunchScreen';
import {StorageFailureScreen} from './screens/Startup/StorageFailureScreen';
import type {Services} from './services';
import type {SessionController} from './tasks/session/sessionController';
import {useTheme} from './theme';

interface AppProps {
  services: Services;
  /** Created by the entry point, so that it outlives this component. */
  session: SessionController;
}

export function App({services, session}: AppProps): ReactElement {
  const {isDark} = useTheme();
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <SessionContext value={session}>
            <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
            <ErrorBoundary crashReporter={services.crashReporter}>
              <SessionContent />
            </ErrorBoundary>
          </SessionContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function SessionContent(): ReactElement {
  const state = useSessionState();
  switch (state.status) {
    case 'loading':
      return <LaunchScreen />;
    case 'storageFailed':
      return <StorageFailureScreen reason={state.reason} />;
    case 'signedOut':
      return (
        <QueryProvider>
          <SignedOutNavigator />
        </QueryProvider>
      );
    case 'ready':
      return (
        <QueryProvider key={state.generation}>
          <AccountProvider account={state.account}>
            <SignedInNavigator />
          </AccountProvider>
        </QueryProvider>
      );
  }
}

const styles = StyleSheet.create({root: {flex: 1}});
