import createConfig from '../../../app.config';

const SETTINGS = {
  API_URL: 'https://api.fuaye.example',
  GOOGLE_IOS_CLIENT_ID: 'ios-client',
  GOOGLE_ANDROID_CLIENT_ID: 'android-client',
  BUGSNAG_API_KEY: 'bugsnag-key',
  MAPBOX_ACCESS_TOKEN: 'pk.token',
};

beforeEach(() => Object.assign(process.env, SETTINGS));
afterAll(() => Object.keys(SETTINGS).forEach((name) => delete process.env[name]));

it('passes every setting to the app', () => {
  expect(createConfig().extra).toEqual({
    apiUrl: 'https://api.fuaye.example',
    googleClientIds: { ios: 'ios-client', android: 'android-client' },
    bugsnag: { apiKey: 'bugsnag-key' },
    mapboxAccessToken: 'pk.token',
  });
});

it.each(Object.keys(SETTINGS))('fails the build with the name of a missing %s', (name) => {
  delete process.env[name];

  expect(createConfig).toThrow(`${name} must be set`);
});
