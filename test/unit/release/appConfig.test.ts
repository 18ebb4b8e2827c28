import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import createAppConfig from '../../../app.config';
import { darkColors, lightColors } from '../../../src/theme/colors';

function createConfigFromEnvironment(environment) {
  const replacedEnvironment = jest.replaceProperty(process, 'env', environment);
  try {
    return createAppConfig();
  } finally {
    replacedEnvironment.restore();
  }
}

describe('settings from the environment', () => {
  test('no server is configured by default', () => {
    expect(createConfigFromEnvironment({}).extra.server).toBeUndefined();
  });

  test('the server, identifiers, build number and scheme are read', () => {
    const config = createConfigFromEnvironment({
      FIREBASE_API_KEY: 'api-key',
      FIREBASE_PROJECT_ID: 'demo-project',
      APP_ID: 'com.example.notes',
      APP_BUILD_NUMBER: '42',
      APP_SCHEME: 'example',
    });
    expect(config).toMatchObject({
      scheme: 'example',
      ios: { bundleIdentifier: 'com.example.notes', buildNumber: '42' },
      android: { package: 'com.example.notes', versionCode: 42 },
      extra: { server: { apiKey: 'api-key', projectId: 'demo-project' } },
    });
  });

  test.each([
    [{ FIREBASE_API_KEY: 'api-key' }, 'must be set together'],
    [{ APP_BUILD_NUMBER: '1.2' }, 'APP_BUILD_NUMBER "1.2" is not a positive integer'],
  ])('%j is rejected', (environment, expectedMessage) => {
    expect(() => createConfigFromEnvironment(environment)).toThrow(expectedMessage);
  });
});

test('every image exists and every colour is a theme colour', () => {
  const json = JSON.stringify(createConfigFromEnvironment({}));
  expect(json.match(/\.\/assets\/[^"]+/g).filter((imagePath) => !existsSync(imagePath))).toEqual([]);
  expect(new Set(json.match(/#[0-9A-F]{6}/g))).toEqual(
    new Set([lightColors.accent, lightColors.background, darkColors.background]),
  );
});

describe('generated native configuration', () => {
  let nativeConfig;

  beforeAll(() => {
    const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
    });
    nativeConfig = JSON.parse(output)._internal.modResults;
  });

  test('Info.plist declares the background modes and describes each permission', () => {
    const { infoPlist } = nativeConfig.ios;
    expect([...infoPlist.UIBackgroundModes].sort()).toEqual(['audio', 'bluetooth-central']);
    for (const resource of [
      'Microphone',
      'Camera',
      'Contacts',
      'PhotoLibrary',
      'PhotoLibraryAdd',
      'BluetoothAlways',
    ]) {
      expect(infoPlist[`NS${resource}UsageDescription`]).toMatch(/^Cuemark /);
    }
  });

  test('Info.plist adopts the scene life cycle', () => {
    const { UISceneConfigurations } = nativeConfig.ios.infoPlist.UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toHaveLength(1);
  });

  test('iOS requests only the app group of its share extension', () => {
    expect(nativeConfig.ios.entitlements).toEqual({
      'com.apple.security.application-groups': [expect.stringMatching(/^group\./)],
    });
  });

  test('Android receives shared files', () => {
    expect(JSON.stringify(nativeConfig.android.manifest)).toContain('android.intent.action.SEND_MULTIPLE');
  });

  test('AndroidManifest.xml declares the permissions and foreground services', () => {
    const { manifest } = nativeConfig.android.manifest;
    const permissions = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    expect(permissions).toEqual(
      expect.arrayContaining([
        'RECORD_AUDIO',
        'READ_CONTACTS',
        'POST_NOTIFICATIONS',
        'FOREGROUND_SERVICE_MICROPHONE',
        'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
        'BLUETOOTH_SCAN',
        'BLUETOOTH_CONNECT',
      ]),
    );
    expect(manifest['uses-permission-sdk-23']).toContainEqual({
      $: { 'android:name': 'android.permission.ACCESS_FINE_LOCATION', 'android:maxSdkVersion': '30' },
    });
    const serviceTypes = manifest.application[0].service.map(({ $ }) => $['android:foregroundServiceType']);
    expect(serviceTypes.sort()).toEqual(['mediaPlayback', 'microphone']);
  });
});
