import { createHash } from 'node:crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { createGoogleSignIn } from './googleSignIn';

jest.mock('expo-application', () => ({ applicationId: 'app.fuaye' }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  CryptoEncoding: { BASE64: 'base64' },
  getRandomValues: (array: Uint8Array) => require('node:crypto').randomFillSync(array),
  digestStringAsync: async (algorithm: string, text: string) =>
    require('node:crypto').createHash(algorithm).update(text).digest('base64'),
}));

const googleSignIn = createGoogleSignIn({ ios: 'ios-client', android: 'android-client' });
const fetchMock = jest.fn();

function mockRedirect(createQuery: (state: string | null) => string) {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url) => ({
    type: 'success',
    url: `app.fuaye:/oauthredirect?${createQuery(new URL(url).searchParams.get('state'))}`,
  }));
}

function getAuthorizationParameters() {
  return Object.fromEntries(new URL(jest.mocked(openAuthSessionAsync).mock.lastCall![0]).searchParams);
}

beforeEach(() => {
  globalThis.fetch = fetchMock.mockReset().mockResolvedValue({
    headers: { get: () => 'application/json' },
    json: async () => ({ access_token: 'access', id_token: 'id-token' }),
  });
  mockRedirect((state) => `code=one-time-code&state=${state}`);
});

it("requests a code with an S256 challenge for this platform's client", async () => {
  await googleSignIn.requestIdToken();
  expect(getAuthorizationParameters()).toMatchObject({
    client_id: `${Platform.OS}-client`,
    redirect_uri: 'app.fuaye:/oauthredirect',
    response_type: 'code',
    code_challenge_method: 'S256',
    scope: 'openid',
  });
});

it('exchanges the code and the matching verifier for the ID token', async () => {
  expect(await googleSignIn.requestIdToken()).toBe('id-token');
  const [url, request] = fetchMock.mock.lastCall;
  const body = new URLSearchParams(request.body);
  expect([url, body.get('code')]).toEqual(['https://oauth2.googleapis.com/token', 'one-time-code']);
  expect(createHash('sha256').update(body.get('code_verifier')!).digest('base64url')).toBe(
    getAuthorizationParameters().code_challenge,
  );
});

it('returns null when the browser is closed', async () => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: 'cancel' } as never);
  expect(await googleSignIn.requestIdToken()).toBeNull();
});

it('returns null when the user declines', async () => {
  mockRedirect((state) => `error=access_denied&state=${state}`);
  expect(await googleSignIn.requestIdToken()).toBeNull();
});

it('rejects a redirect with another state', async () => {
  mockRedirect(() => 'code=one-time-code&state=other');
  await expect(googleSignIn.requestIdToken()).rejects.toThrow('state_mismatch');
});
