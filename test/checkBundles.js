// Exports the production iOS and Android bundles, and checks their sources and size.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const { readdirSync, readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 3.5e6;
const TOOLING_PATH_PATTERN = /^\/?(dev|test|bench)\/|__tests__/;

function checkBundle(platform) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const bytecodeName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  const bytecodePath = path.join(directory, bytecodeName);
  const { sources } = JSON.parse(readFileSync(`${bytecodePath}.map`, 'utf8'));
  const appSources = sources.filter((source) => !source.includes('node_modules'));
  const byteCount = statSync(bytecodePath).size;

  console.log(`${platform}: ${byteCount} bytes of bytecode, ${appSources.length} app modules`);
  assert.ok(appSources.includes('/App.js'), `The ${platform} source map does not list /App.js`);
  assert.deepEqual(
    appSources.filter((source) => TOOLING_PATH_PATTERN.test(source)),
    [],
  );
  assert.ok(byteCount <= MAX_BYTECODE_BYTES, `${platform} exceeds ${MAX_BYTECODE_BYTES} bytes`);
}

const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync(
  process.execPath,
  [
    require.resolve('expo/bin/cli'),
    'export',
    ...platformArguments,
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ],
  { stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
);
PLATFORMS.forEach(checkBundle);
