import { QueryObserver } from '@tanstack/react-query';
import { purgeUserContent } from './blocks';
import { queryClient } from './queryClient';

async function purgeWhileObserved(queryFn: () => Promise<string>) {
  const observer = new QueryObserver(queryClient, { queryKey: ['feed'], queryFn, retry: false });
  queryClient.setQueryData(['feed'], 'cached');
  const unsubscribe = observer.subscribe(() => undefined);
  await purgeUserContent();
  unsubscribe();
  return queryClient.getQueryData(['feed']);
}

describe('purgeUserContent', () => {
  it('discards closed screens and keeps the account', async () => {
    queryClient.setQueryData(['event', 'meetup-1'], 'cached');
    queryClient.setQueryData(['account', 'me'], 'cached');
    await purgeUserContent();
    expect(queryClient.getQueryData(['event', 'meetup-1'])).toBeUndefined();
    expect(queryClient.getQueryData(['account', 'me'])).toBe('cached');
  });

  it('reloads the screen that is open', async () => {
    expect(await purgeWhileObserved(() => Promise.resolve('reloaded'))).toBe('reloaded');
  });

  it('discards the open screen when its reload fails', async () => {
    expect(await purgeWhileObserved(() => Promise.reject(new Error('request failed')))).toBeUndefined();
  });
});
