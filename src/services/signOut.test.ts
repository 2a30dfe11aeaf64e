import AsyncStorage from '@react-native-async-storage/async-storage';
import { addSignOutListener, useSessionStore } from '../store/session';
import { createMember, signInTestMember, TEST_SESSION_ID } from '../test/accountFactories';
import { apiMock, listRequestBodies } from '../test/apiMock';
import { saveUserChanges } from './account';
import { revokePendingSessions, signOut } from './signOut';

beforeEach(async () => {
  await AsyncStorage.clear();
  signInTestMember();
});

it('calls the sign-out listeners, which a profile change does not', async () => {
  const listener = jest.fn();
  const removeListener = addSignOutListener(listener);
  signInTestMember({ displayName: 'Ece Y.' });
  await signOut();
  removeListener();
  expect(listener).toHaveBeenCalledTimes(1);
});

it('is not undone by a late answer to a profile change', async () => {
  apiMock.onPatch(/me/).reply(async () => {
    await signOut();
    return [200, createMember()];
  });
  await saveUserChanges({ displayName: 'Ece' });
  expect(useSessionStore.getState().session).toBeNull();
});

it('revokes the session once, when the server is reachable again', async () => {
  apiMock.onPost(/sign-out/).networkError();
  apiMock
    .onPost(/revoke/)
    .networkErrorOnce()
    .onPost(/revoke/)
    .reply(204);
  await signOut();
  for (let attempt = 0; attempt < 3; attempt++) await revokePendingSessions();

  expect(listRequestBodies('post', /revoke/)).toEqual([
    { sessionId: TEST_SESSION_ID },
    { sessionId: TEST_SESSION_ID },
  ]);
});
