import { configure } from '@testing-library/react-native';
import { configureApiClient } from '../api/apiClient';
import { i18n } from '../i18n/i18n';
import { queryClient } from '../services/queryClient';
import { useConnectivityStore } from '../store/connectivity';
import { resetFilters } from '../store/filters';
import { usePreferencesStore } from '../store/preferences';
import { useSessionStore } from '../store/session';
import { apiMock, TEST_API_URL } from './apiMock';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
// FlashList's own jestSetup imports a module that the package does not ship.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

// The default of 1 second is too short on a busy machine.
configure({ asyncUtilTimeout: 20_000 });
configureApiClient(TEST_API_URL);

// The timeouts of a query's retry and a mutation's garbage collection cannot be cleared, and would outlive the test file.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, retry: false },
  mutations: { ...mutations, gcTime: Infinity },
});

beforeEach(async () => {
  apiMock.reset();
  queryClient.clear();
  resetFilters();
  useSessionStore.setState(useSessionStore.getInitialState());
  useConnectivityStore.setState({ isOffline: false });
  usePreferencesStore.setState({
    ...usePreferencesStore.getInitialState(),
    language: 'en',
    hasCompletedOnboarding: true,
  });
  await i18n.changeLanguage('en');
});

// A pending garbage collection timeout would keep Jest running.
afterAll(() => queryClient.clear());
