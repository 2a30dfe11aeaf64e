import { isCancel } from 'axios';
import { setIsOffline } from '../store/connectivity';
import { usePreferencesStore } from '../store/preferences';
import { useSessionStore } from '../store/session';
import { client } from './generated/client.gen';
import { isUnreachableError } from './problem';
import { handleSessionError } from './sessionErrors';

const REQUEST_TIMEOUT_MS = 15_000;

client.instance.interceptors.request.use((request) => {
  request.headers.set('Accept-Language', usePreferencesStore.getState().language);
  return request;
});

client.instance.interceptors.response.use(
  (response) => {
    setIsOffline(false);
    return response;
  },
  (error: unknown) => {
    if (!isCancel(error)) setIsOffline(isUnreachableError(error));
    handleSessionError(error);
    throw error;
  },
);

export function configureApiClient(baseURL: string): void {
  client.setConfig({
    baseURL,
    timeout: REQUEST_TIMEOUT_MS,
    auth: () => useSessionStore.getState().session?.token,
  });
}
