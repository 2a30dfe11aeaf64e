import { act, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import type { ScreenProps } from '../../navigators/types';
import { WebViewTicketBrowser } from '../../platform/native/WebViewTicketBrowser';
import { renderWithProviders } from '../../test/renderWithProviders';
import { TicketBrowserScreen } from './TicketBrowserScreen';

jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));

const OFFER_URL = 'https://www.bubilet.com.tr/istanbul/etkinlik/gece-vapuru';
const openUrl = jest.spyOn(Linking, 'openURL');

function getWebViewProps() {
  return screen.getByTestId('ticket-web-view').props;
}

beforeEach(async () => {
  openUrl.mockReset().mockResolvedValue(true);
  const props = { route: { params: { url: OFFER_URL } } } as ScreenProps<'TicketBrowser'>;
  await renderWithProviders(<TicketBrowserScreen {...props} />, { TicketBrowser: WebViewTicketBrowser });
});

it('shows the host name of the current page', async () => {
  await act(() =>
    getWebViewProps().onNavigationStateChange({ url: 'https://pay.bank.example/3ds', canGoBack: true }),
  );
  expect(screen.getByText('pay.bank.example')).toBeOnTheScreen();
});

it('opens an app link with the system', () => {
  getWebViewProps().onShouldStartLoadWithRequest({ url: 'examplebank://pay' });
  expect(openUrl).toHaveBeenCalledWith('examplebank://pay');
});

it('says so when no app handles a link', async () => {
  openUrl.mockRejectedValue(new Error('no handler'));
  await act(() => getWebViewProps().onShouldStartLoadWithRequest({ url: 'examplebank://pay' }));
  expect(await screen.findByText('No app on this phone can open this link.')).toBeOnTheScreen();
});

it('reloads the page with Retry after a 404', async () => {
  await act(() => getWebViewProps().onHttpError({ nativeEvent: { statusCode: 404 } }));
  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(getWebViewProps().source).toEqual({ uri: OFFER_URL });
});

it('opens the current page in the system browser', async () => {
  await userEvent.press(screen.getByRole('button', { name: 'Open in browser' }));
  expect(openUrl).toHaveBeenCalledWith(OFFER_URL);
});
