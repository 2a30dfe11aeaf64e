import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ReportSheet } from './components/safety/ReportSheet';
import { ConfirmationSheet } from './components/ui/ConfirmationSheet';
import { ToastHost } from './components/ui/ToastHost';
import { useTheme } from './hooks/useTheme';
import { linking } from './navigators/linking';
import { navigationRef } from './navigators/navigationRef';
import type { AppPlatform } from './platform/AppPlatform';
import { PlatformContext } from './platform/PlatformContext';
import { queryClient } from './services/queryClient';

export function AppProviders({
  platform,
  children,
}: {
  platform: AppPlatform;
  children: ReactNode;
}): ReactElement {
  const { tw, mode, navigationTheme } = useTheme();
  const barStyle = mode === 'dark' ? 'light' : 'dark';
  return (
    <PlatformContext value={platform}>
      <GestureHandlerRootView style={tw`flex-1 bg-background`}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <QueryClientProvider client={queryClient}>
              <StatusBar style={barStyle} />
              <NavigationBar style={barStyle} />
              <NavigationContainer
                ref={navigationRef}
                theme={navigationTheme}
                linking={linking}
                documentTitle={{ enabled: false }}
              >
                <BottomSheetModalProvider>
                  {children}
                  <ReportSheet />
                  <ConfirmationSheet />
                </BottomSheetModalProvider>
              </NavigationContainer>
              <ToastHost />
            </QueryClientProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </PlatformContext>
  );
}
