import { useSessionStore } from '../store/session';
import { signInTestMember } from '../test/accountFactories';
import { apiMock } from '../test/apiMock';
import { getMe } from './generated';

beforeEach(() => void signInTestMember());

it('a 401 ends the session', async () => {
  apiMock.onGet(/me/).reply(401, { code: 'unauthorized' });
  await expect(getMe()).rejects.toThrow();
  expect(useSessionStore.getState()).toMatchObject({ session: null, hasExpired: true });
});

it('a 401 for an earlier token keeps the session', async () => {
  apiMock.onGet(/me/).reply(401, { code: 'unauthorized' });
  await expect(getMe({ auth: 'earlier' })).rejects.toThrow();
  expect(useSessionStore.getState().session).not.toBeNull();
});

it('a 403 account_suspended records the reason', async () => {
  apiMock.onGet(/me/).reply(403, { code: 'account_suspended', reason: 'Spam' });
  await expect(getMe()).rejects.toThrow();
  expect(useSessionStore.getState()).toMatchObject({ session: null, suspension: { reason: 'Spam' } });
});

it('an unreachable server keeps the session', async () => {
  apiMock.onGet(/me/).networkError();
  await expect(getMe()).rejects.toThrow();
  expect(useSessionStore.getState().session).not.toBeNull();
});
