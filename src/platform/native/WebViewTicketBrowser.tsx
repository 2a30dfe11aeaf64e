import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { TicketBrowserProps } from '../ticketBrowser';

const PAGE_URL = /^(https?|about|blob|data):/i;
const LOCAL_RESOURCE_URL = /^(file|content|javascript):/i;
/** 403, 429 and 503 are absent: sites answer with them on challenge and queue pages that the user must see. */
const BROKEN_PAGE_STATUSES = [404, 410, 500, 502, 504];
/** UIScrollView's normal rate. Unset, the library applies 0 on iOS; the string `normal` is not converted on Android. */
const DECELERATION_RATE = 0.998;

/** Linking cannot open Android's `intent://host#Intent;scheme=bank;end`, so it becomes `bank://host`. */
function convertIntentUrl(url: string): string {
  const [, target, scheme] = /^intent:([^#]*)#Intent;(?:.*;)?scheme=([^;]+)/i.exec(url) ?? [];
  return scheme ? `${scheme}:${target}` : url;
}

export function WebViewTicketBrowser({
  url,
  ref,
  onNavigate,
  onProgress,
  onLoadError,
  onOpenAppLink,
}: TicketBrowserProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({ goBack: () => webViewRef.current?.goBack() }), []);

  function shouldLoadRequest(request: { url: string }): boolean {
    if (PAGE_URL.test(request.url)) return true;
    const appLink = convertIntentUrl(request.url);
    if (!LOCAL_RESOURCE_URL.test(appLink)) onOpenAppLink(appLink);
    return false;
  }

  return (
    <WebView
      ref={webViewRef}
      testID="ticket-web-view"
      source={{ uri: url }}
      // The default list sends other schemes to canOpenURL, which refuses any that the app has not declared.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={shouldLoadRequest}
      // Loads popups in this view, as iOS does. Android would open them in the system browser, without the cookies.
      setSupportMultipleWindows={false}
      onNavigationStateChange={(page) => onNavigate({ url: page.url, canGoBack: page.canGoBack })}
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onError={onLoadError}
      onHttpError={({ nativeEvent }) =>
        BROKEN_PAGE_STATUSES.includes(nativeEvent.statusCode) && onLoadError()
      }
      onContentProcessDidTerminate={onLoadError}
      onRenderProcessGone={onLoadError}
      allowsBackForwardNavigationGestures
      decelerationRate={DECELERATION_RATE}
    />
  );
}
