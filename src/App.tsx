import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { AppEffects } from './AppEffects';
import { AppProviders } from './AppProviders';
import { NotificationOverlays } from './components/notifications/NotificationOverlays';
import { ErrorBoundary } from './components/ui/ErrorBoundary';
import { SheetUnderlay } from './components/ui/SheetUnderlay';
import { AccountGate } from './navigators/AccountGate';
import { RootNavigator } from './navigators/RootNavigator';
import type { AppPlatform } from './platform/AppPlatform';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  platform: AppPlatform;
  /** The result of `initializeApp`. The splash screen stays up until it resolves. */
  initialization: Promise<void>;
}

export function App({ platform, initialization }: AppProps): ReactElement | null {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    void initialization.then(() => {
      setIsReady(true);
      SplashScreen.hide();
    });
  }, [initialization]);

  if (!isReady) return null;
  return (
    <AppProviders platform={platform}>
      <ErrorBoundary onError={platform.crashReporter.reportError}>
        <SheetUnderlay>
          <AccountGate>
            <RootNavigator />
            <NotificationOverlays />
          </AccountGate>
        </SheetUnderlay>
        <AppEffects />
      </ErrorBoundary>
    </AppProviders>
  );
}
