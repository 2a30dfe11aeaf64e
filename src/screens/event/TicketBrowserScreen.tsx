import { useIsFocused } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrowserToolbar } from '../../components/prices/BrowserToolbar';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useTheme } from '../../hooks/useTheme';
import type { ScreenProps } from '../../navigators/types';
import { usePlatform } from '../../platform/PlatformContext';
import type { TicketBrowserHandle, TicketBrowserProps } from '../../platform/ticketBrowser';
import { showToast } from '../../utils/toast';

const INITIAL_PROGRESS = 0.1;

export function TicketBrowserScreen({ route, navigation }: ScreenProps<'TicketBrowser'>): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { TicketBrowser } = usePlatform();
  const { bottom } = useSafeAreaInsets();
  const browserRef = useRef<TicketBrowserHandle>(null);
  const [startUrl, setStartUrl] = useState(route.params.url);
  const [page, setPage] = useState({ url: startUrl, canGoBack: false });
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const [hasFailed, setHasFailed] = useState(false);

  const canGoBack = page.canGoBack && !hasFailed;
  const goToPreviousPage = useCallback(() => browserRef.current?.goBack(), []);
  const handleLoadError = useCallback(() => setHasFailed(true), []);
  useBackHandler(useIsFocused() && canGoBack, goToPreviousPage);

  function openInSystem(url: string): void {
    Linking.openURL(url).catch(() => showToast('error', t('prices.browser.noApp')));
  }

  function handleNavigate(nextPage: Parameters<TicketBrowserProps['onNavigate']>[0]): void {
    if (nextPage.url.startsWith('http')) setPage(nextPage);
  }

  function retryPage(): void {
    setStartUrl(page.url);
    setProgress(INITIAL_PROGRESS);
    setHasFailed(false);
  }

  return (
    <Screen>
      <BrowserToolbar
        url={page.url}
        progress={hasFailed ? 1 : progress}
        canGoBack={canGoBack}
        onBack={goToPreviousPage}
        onClose={() => navigation.goBack()}
        onOpenExternally={() => openInSystem(page.url)}
      />
      <KeyboardAvoidingView
        behavior="padding"
        enabled={Platform.OS === 'android'}
        automaticOffset
        style={tw`flex-1`}
      >
        <View style={[tw`flex-1`, { paddingBottom: bottom }]}>
          {hasFailed ? (
            <EmptyState
              pose="worried"
              title={t('prices.browser.errorTitle')}
              message={t('prices.browser.errorMessage')}
              action={{ label: t('common.retry'), onPress: retryPage }}
            />
          ) : (
            <TicketBrowser
              ref={browserRef}
              url={startUrl}
              onNavigate={handleNavigate}
              onProgress={setProgress}
              onLoadError={handleLoadError}
              onOpenAppLink={openInSystem}
            />
          )}
        </View>
      </KeyboardAvoidingView>
    </Screen>
  );
}
