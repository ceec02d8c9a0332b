const { execSync } = require('node:child_process');

const output = execSync('npx expo config --type introspect --json', {
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
const { ios, android } = JSON.parse(output)._internal.modResults;
const { manifest } = android.manifest;
const permissions = manifest['uses-permission']
  .filter((item) => item.$['tools:node'] !== 'remove')
  .map((item) => item.$['android:name'].replace('android.permission.', ''));

test('iOS asks only for the camera, the photo library and the development server', () => {
  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual([
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('iOS refuses unencrypted connections', () => {
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('iOS may deliver time-sensitive notifications', () => {
  expect(ios.entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
});

test('iOS keeps the life cycle that starts JavaScript without a scene', () => {
  expect(ios.infoPlist.UIApplicationSceneManifest).toBeUndefined();
});

test('Android opts out of cloud backup', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('Android declares exact alarms', () => {
  expect(permissions).toContain('SCHEDULE_EXACT_ALARM');
});

test.each(['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'])('Android does not declare %s', (permission) => {
  expect(permissions).not.toContain(permission);
});

test('Android raises the AsyncStorage size limit', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '256',
  });
});
