import './fakeBackgroundTask';
import './fakeNotifee';
import { AppState, type AppStateStatus } from 'react-native';
import { expoBackgroundScheduler } from '../platform/native/expoBackgroundScheduler';
import { notifeeDisplay } from '../platform/native/notifeeDisplay';
import { createSocketPushGateway } from '../services/push/socketPushGateway';
import { startNotifications } from '../services/push/startNotifications';

const appStateListeners: ((state: AppStateStatus) => void)[] = [];
AppState.addEventListener = (_type, listener) => {
  appStateListeners.push(listener);
  return { remove: () => undefined };
};

export function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  appStateListeners.forEach((listener) => listener(state));
}

/** Call once per test file. Starts the production gateway and display; a reported error fails the test. */
export function startProductionNotifications() {
  const reportError = jest.fn();
  afterEach(() => expect(reportError.mock.calls).toEqual([]));
  const pushGateway = createSocketPushGateway(expoBackgroundScheduler, reportError);
  startNotifications(
    { pushGateway, notificationDisplay: notifeeDisplay, crashReporter: { reportError } },
    Promise.resolve(),
  );
  return pushGateway;
}
