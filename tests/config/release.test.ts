import { execSync } from 'node:child_process';

function nativeConfig(variant) {
  const env = { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const { android, ios } = JSON.parse(
    execSync('npx expo config --type introspect --json', { env, encoding: 'utf8' }),
  )._internal.modResults;
  const { manifest } = android.manifest;
  const granted = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  return {
    permissions: granted.map(({ $ }) => $['android:name']),
    application: manifest.application[0],
    plist: ios.infoPlist,
  };
}

test('the release asks for nothing, backs up nothing, and turns every way', () => {
  const { permissions, application, plist } = nativeConfig('');
  expect(permissions).toEqual([]);
  expect(application.$['android:allowBackup']).toBe('false');
  expect(application.activity[0].$['android:screenOrientation']).toBe('unspecified');
  expect(Object.keys(plist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  expect(plist.UISupportedInterfaceOrientations).toHaveLength(4);
});

test('a development build gets the network, for Metro, and nothing else', () => {
  expect(nativeConfig('development').permissions).toEqual(['android.permission.INTERNET']);
});
