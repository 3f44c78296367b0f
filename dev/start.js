// Starts Expo on the dev project, with no need for a network. Arguments go to `expo start`.
const { spawnSync } = require('node:child_process');

const { status } = spawnSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'start', __dirname, ...process.argv.slice(2)],
  {
    stdio: 'inherit',
    // A lazy import() of a module outside dev/ would get a 404.
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_METRO_LAZY: '1' },
  },
);
process.exitCode = status ?? 0;
