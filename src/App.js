import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';
import { ErrorBoundary } from './screens/startup/ErrorBoundary';
import { StartupGate } from './screens/startup/StartupGate';
import { UnlockProvider } from './screens/unlock/UnlockProvider';

export function App({ services }) {
  return (
    <AppProviders services={services}>
      <StartupGate>
        <ErrorBoundary>
          <UnlockProvider>
            <RootNavigator />
          </UnlockProvider>
        </ErrorBoundary>
      </StartupGate>
    </AppProviders>
  );
}
