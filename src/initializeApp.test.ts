import { initializeApp } from './initializeApp';
import type { AppPlatform } from './platform/AppPlatform';
import { usePreferencesStore } from './store/preferences';
import { TEST_API_URL } from './test/apiMock';

jest.mock('./services/push/startNotifications');
jest.mock('./services/queryPersistence');
jest.mock('./services/sessionPersistence');

it('applies the stored appearance to native views, and each later change', async () => {
  const setAppearance = jest.fn();
  const platform: Partial<AppPlatform> = {
    apiUrl: TEST_API_URL,
    crashReporter: { reportError: jest.fn() },
    setAppearance,
  };
  usePreferencesStore.setState({ appearance: 'dark' });
  await initializeApp(platform as AppPlatform);
  usePreferencesStore.setState({ homeCity: 'Ankara' });
  usePreferencesStore.setState({ appearance: 'system' });

  expect(setAppearance.mock.calls).toEqual([['dark'], ['system']]);
});
