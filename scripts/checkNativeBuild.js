// Checks the output of `npm run export:native` and the native configuration that the config plugins produce.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const { existsSync, readFileSync, statSync } = require('node:fs');

const MAX_BUNDLE_BYTES = 7_000_000;
const LINK_SCHEME = 'fuaye';
const DEVELOPMENT_SOURCE = /^\/?(server\/)?(dev|e2e|test|src\/test)\//;
const PERMISSION_ELEMENT = /<uses-permission[^>]*android:name="([^"]+)"/g;
/** expo-dev-client adds it, and removes it again in a release build. */
const DEV_CLIENT_PERMISSION = 'NSLocalNetworkUsageDescription';
/** notifee's prebuilt core adds POST_NOTIFICATIONS, RECEIVE_BOOT_COMPLETED and WAKE_LOCK; see docs/building.md. */
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'INTERNET',
  'READ_CALENDAR',
  'VIBRATE',
  'WRITE_CALENDAR',
  'WRITE_EXTERNAL_STORAGE',
];

function checkBundles() {
  const { fileMetadata } = JSON.parse(readFileSync('dist/metadata.json', 'utf8'));
  for (const platform of ['ios', 'android']) {
    const bundlePath = `dist/${fileMetadata[platform].bundle}`;
    const { size } = statSync(bundlePath);
    const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
    assert.ok(sources.includes('/src/App.tsx'), `${platform} source map must list /src/App.tsx`);
    assert.deepEqual(
      sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
      [],
      `${platform} bundle must hold no development file`,
    );
    assert.ok(size <= MAX_BUNDLE_BYTES, `${platform} bundle size (${size}) must be <= ${MAX_BUNDLE_BYTES}`);
    console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules, none from dev/`);
  }
}

function checkIosPermissions(config) {
  const { ios: translations } = JSON.parse(readFileSync('src/i18n/native/en.json', 'utf8'));
  const listPermissions = (entries) =>
    Object.keys(entries)
      .filter((key) => key.endsWith('UsageDescription') && key !== DEV_CLIENT_PERMISSION)
      .sort();
  assert.deepEqual(
    listPermissions(config.ios.infoPlist),
    listPermissions(translations),
    'Info.plist permissions must be those translated in src/i18n/native',
  );
}

function checkIosSceneSupport(config) {
  assert.ok(
    config.ios.infoPlist.UIApplicationSceneManifest,
    'Info.plist must have UIApplicationSceneManifest, which Xcode 27 requires',
  );
}

/** Google redirects to the scheme that equals the application id. */
function checkUrlSchemes(config) {
  const { application } = config._internal.modResults.android.manifest.manifest;
  const schemesByPlatform = {
    ios: config.ios.infoPlist.CFBundleURLTypes.flatMap((urlType) => urlType.CFBundleURLSchemes),
    android: application[0].activity[0]['intent-filter']
      .flatMap((filter) => filter.data ?? [])
      .map(({ $ }) => $['android:scheme']),
  };
  for (const [platform, schemes] of Object.entries(schemesByPlatform)) {
    for (const scheme of [LINK_SCHEME, config.android.package])
      assert.ok(schemes.includes(scheme), `${platform} schemes (${schemes}) must include ${scheme}`);
  }
}

/** The permissions in the source manifests of the installed packages, which Gradle merges into the app's. */
function listLibraryPermissions() {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  return Object.keys(packages)
    .map((directory) => `./${directory}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => [...readFileSync(manifestPath, 'utf8').matchAll(PERMISSION_ELEMENT)])
    .map(([, name]) => name);
}

function checkAndroidPermissions(config) {
  const entries = config._internal.modResults.android.manifest.manifest['uses-permission'].map(({ $ }) => $);
  const permissions = new Set([
    ...listLibraryPermissions(),
    ...entries.map((entry) => entry['android:name']),
  ]);
  for (const entry of entries) {
    if (entry['tools:node'] === 'remove') permissions.delete(entry['android:name']);
  }
  assert.deepEqual(
    [...permissions].map((name) => name.replace('android.permission.', '')).sort(),
    EXPECTED_ANDROID_PERMISSIONS,
  );
}

const config = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], { maxBuffer: 1e8 }).toString(),
);
checkIosPermissions(config);
checkIosSceneSupport(config);
checkUrlSchemes(config);
checkAndroidPermissions(config);
checkBundles();
