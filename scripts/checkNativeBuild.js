// Checks the output of `npm run export:native` and the permissions that the config plugins produce.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const { readFileSync, statSync } = require('node:fs');

const MAX_BUNDLE_BYTES = 7_000_000;
const DEVELOPMENT_SOURCE = /^\/?(server\/)?(dev|e2e|test|src\/test)\//;
/** expo-dev-client adds it, and removes it again in a release build. */
const DEV_CLIENT_PERMISSION = 'NSLocalNetworkUsageDescription';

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

function checkIosPermissions() {
  const config = JSON.parse(
    execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], { maxBuffer: 1e8 }).toString(),
  );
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

checkBundles();
checkIosPermissions();
