import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { AppEffects } from './AppEffects';
import { AppProviders } from './AppProviders';
import { ErrorBoundary } from './components/ui/ErrorBoundary';
import { initializeApp } from './initializeApp';
import { AccountGate } from './navigators/AccountGate';
import { RootNavigator } from './navigators/RootNavigator';
import type { AppPlatform } from './platform/AppPlatform';

void SplashScreen.preventAutoHideAsync();

export function App({ platform }: { platform: AppPlatform }): ReactElement | null {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    // A failed step leaves its defaults in place, so the app still opens.
    void initializeApp(platform)
      .catch(platform.crashReporter.reportError)
      .then(() => {
        setIsReady(true);
        SplashScreen.hide();
      });
  }, [platform]);

  if (!isReady) return null;
  return (
    <AppProviders platform={platform}>
      <ErrorBoundary onError={platform.crashReporter.reportError}>
        <AccountGate>
          <RootNavigator />
        </AccountGate>
        <AppEffects />
      </ErrorBoundary>
    </AppProviders>
  );
}
