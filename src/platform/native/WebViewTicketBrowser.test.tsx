import { render, screen } from '@testing-library/react-native';
import { WebViewTicketBrowser } from './WebViewTicketBrowser';

jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));

async function renderBrowser() {
  const handlers = {
    onNavigate: jest.fn(),
    onProgress: jest.fn(),
    onLoadError: jest.fn(),
    onOpenAppLink: jest.fn(),
  };
  await render(<WebViewTicketBrowser ref={null} url="https://tickets.example/event" {...handlers} />);
  return { ...handlers, webViewProps: screen.getByTestId('ticket-web-view').props };
}

it('loads a popup in the same view, which holds the cookies of the checkout', async () => {
  const { webViewProps } = await renderBrowser();
  expect(webViewProps.setSupportMultipleWindows).toBe(false);
});

it.each(['https://pay.bank.example/3ds', 'about:blank'])('loads %s', async (url) => {
  const { webViewProps } = await renderBrowser();
  expect(webViewProps.onShouldStartLoadWithRequest({ url })).toBe(true);
});

it.each([
  ['examplebank://pay', 'examplebank://pay'],
  ['intent://pay#Intent;package=com.example;scheme=examplebank;end', 'examplebank://pay'],
])('reports %s as an app link instead of loading it', async (url, expectedUrl) => {
  const { webViewProps, onOpenAppLink } = await renderBrowser();
  expect(webViewProps.onShouldStartLoadWithRequest({ url })).toBe(false);
  expect(onOpenAppLink).toHaveBeenCalledWith(expectedUrl);
});

it('neither loads nor reports a local file', async () => {
  const { webViewProps, onOpenAppLink } = await renderBrowser();
  expect(webViewProps.onShouldStartLoadWithRequest({ url: 'file:///data/session' })).toBe(false);
  expect(onOpenAppLink).not.toHaveBeenCalled();
});

it.each([
  [404, 1],
  [403, 0],
  [503, 0],
])('for status %d reports %d load errors', async (statusCode, expectedCount) => {
  const { webViewProps, onLoadError } = await renderBrowser();
  webViewProps.onHttpError({ nativeEvent: { statusCode } });
  expect(onLoadError).toHaveBeenCalledTimes(expectedCount);
});
