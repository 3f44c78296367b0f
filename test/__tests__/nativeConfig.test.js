import { execFileSync } from 'node:child_process';

const { ios, android } = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  ),
)._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

const listRemovedNames = (elements) =>
  elements.filter(({ $ }) => $['tools:node'] === 'remove').map(({ $ }) => $['android:name']);

test('iOS asks for the camera and the photo library only, each with its purpose', () => {
  const usageEntries = Object.entries(ios.infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );
  expect(Object.fromEntries(usageEntries)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('grocery barcodes'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('pantry items'),
  });
});

test('Android has no microphone permission', () => {
  expect(listRemovedNames(manifest['uses-permission'])).toContain(
    'android.permission.RECORD_AUDIO',
  );
});

test('Android backup is off', () => {
  expect(application.$['android:allowBackup']).toBe('false');
});

test('ML Kit’s metrics uploader is removed', () => {
  expect(listRemovedNames([...application.service, ...application.receiver])).toEqual([
    'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
    'com.google.android.datatransport.runtime.scheduling.jobscheduling.JobInfoSchedulerService',
    'com.google.android.datatransport.runtime.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver',
  ]);
});

test('AsyncStorage may grow past Android’s 6 MB', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '200',
  });
});
