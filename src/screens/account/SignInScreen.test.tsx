import { screen, userEvent } from '@testing-library/react-native';
import { useSessionStore } from '../../store/session';
import { createMember, createSessionToken } from '../../test/accountFactories';
import { apiMock } from '../../test/apiMock';
import { renderWithProviders } from '../../test/renderWithProviders';
import { SignInScreen } from './SignInScreen';

async function pressGoogleButton(requestIdToken = async (): Promise<string | null> => 'id-token') {
  await renderWithProviders(<SignInScreen />, { googleSignIn: { requestIdToken } });
  await userEvent.press(screen.getByRole('button', { name: 'Continue with Google' }));
}

async function submitFirstSignIn(displayName: string, shouldAcceptTerms: boolean) {
  apiMock
    .onPost(/google/)
    .reply(200, { token: createSessionToken(), user: createMember({ isProfileComplete: false }) });
  await pressGoogleButton();
  await userEvent.paste(await screen.findByLabelText('Display name'), displayName);
  if (shouldAcceptTerms) await userEvent.press(screen.getByRole('checkbox'));
  await userEvent.press(screen.getByRole('button', { name: 'Create account' }));
}

it.each([
  [' E ', true, 'Name must be 2–30 characters'],
  ['e'.repeat(31), true, 'Name must be 2–30 characters'],
  ['!!', true, 'Name must contain a letter or a digit'],
  ['Ece', false, 'Accept the terms to continue.'],
])('refuses name %j with accepted terms %s', async (displayName, shouldAcceptTerms, expectedError) => {
  await submitFirstSignIn(displayName, shouldAcceptTerms);
  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  expect(apiMock.history.patch).toEqual([]);
});

it('keeps the typed name and stays signed out when saving fails', async () => {
  apiMock.onPatch(/me/).reply(500, { code: 'internal_error' });
  await submitFirstSignIn('Ece', true);
  await screen.findByText(/Something went wrong on our side/);
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Ece');
  expect(useSessionStore.getState().session).toBeNull();
});

it('sends nothing when the user cancels at Google', async () => {
  await pressGoogleButton(async () => null);
  expect(apiMock.history.post).toEqual([]);
});

it('explains a failure at Google', async () => {
  await pressGoogleButton(() => Promise.reject(new Error('invalid_grant')));
  expect(await screen.findByText(/Google sign-in didn’t work/)).toBeOnTheScreen();
});

it('explains that an account deleted while suspended cannot return', async () => {
  apiMock.onPost(/google/).reply(403, { code: 'account_suspended', reason: '' });
  await pressGoogleButton();
  expect(await screen.findByText(/can’t sign up again/)).toBeOnTheScreen();
});
