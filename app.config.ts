import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';
import { version } from './package.json';

// Expo does not transpile this file's imports, so these repeat src/theme/colors.ts; a unit test compares them.
const ACCENT_COLOR = '#17636B';
const LIGHT_BACKGROUND_COLOR = '#F8F4EB';
const DARK_BACKGROUND_COLOR = '#181511';

/** Returns undefined when neither variable is set, which builds a local-only app. */
function readServerSettings() {
  const apiKey = process.env.FIREBASE_API_KEY;
  const projectId = process.env.FIREBASE_PROJECT_ID;
  if (apiKey && projectId) return { apiKey, projectId };
  if (apiKey || projectId) throw new Error('FIREBASE_API_KEY and FIREBASE_PROJECT_ID must be set together');
  return undefined;
}

function readBuildNumber(): number {
  const buildNumber = Number(process.env.APP_BUILD_NUMBER || 1);
  if (!Number.isInteger(buildNumber) || buildNumber < 1) {
    throw new Error(`APP_BUILD_NUMBER "${process.env.APP_BUILD_NUMBER}" is not a positive integer`);
  }
  return buildNumber;
}

/** expo-notifications adds the push entitlement unconditionally; reminders are local notifications. */
function removePushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
}

/** "Share to Cuemark". On Android, expo-sharing drops a file of type `text/plain`, so that type is not offered. */
function createShareTargetOptions(applicationId: string) {
  const mimeTypes = [
    'audio/*',
    'video/*',
    'image/*',
    'application/*',
    'text/csv',
    'text/markdown',
    'text/rtf',
    'text/vtt',
  ];
  const maxCount = 20;
  return {
    android: { enabled: true, singleShareMimeTypes: mimeTypes, multipleShareMimeTypes: mimeTypes },
    ios: {
      enabled: true,
      appGroupId: `group.${applicationId}`,
      extensionBundleIdentifier: `${applicationId}.share`,
      activationRule: {
        supportsFileWithMaxCount: maxCount,
        supportsImageWithMaxCount: maxCount,
        supportsMovieWithMaxCount: maxCount,
      },
    },
  };
}

export default function createAppConfig(): ExpoConfig {
  const applicationId = process.env.APP_ID || 'app.cuemark';
  const buildNumber = readBuildNumber();
  return removePushEntitlement({
    name: 'Cuemark',
    slug: 'cuemark',
    version,
    scheme: process.env.APP_SCHEME || 'cuemark',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icons/icon.png',
    primaryColor: ACCENT_COLOR,
    ios: {
      bundleIdentifier: applicationId,
      buildNumber: String(buildNumber),
      config: { usesNonExemptEncryption: false },
      // The share sheet's Save Image runs in the app's process, which iOS ends without this key.
      infoPlist: { NSPhotoLibraryAddUsageDescription: 'Cuemark saves the images you choose to your photos.' },
    },
    android: {
      package: applicationId,
      versionCode: buildNumber,
      adaptiveIcon: {
        foregroundImage: './assets/icons/adaptive-foreground.png',
        monochromeImage: './assets/icons/adaptive-monochrome.png',
        backgroundColor: ACCENT_COLOR,
      },
      blockedPermissions: [
        'android.permission.SYSTEM_ALERT_WINDOW',
        // The system's event form needs neither.
        'android.permission.READ_CALENDAR',
        'android.permission.WRITE_CALENDAR',
        'android.permission.WRITE_CONTACTS',
      ],
    },
    plugins: [
      // An app that is built with Xcode 27 asserts at launch without the scene life cycle.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      [
        'expo-audio',
        {
          microphonePermission: 'Cuemark uses the microphone to record your meetings and memos.',
          enableBackgroundRecording: true,
          enableBackgroundPlayback: true,
        },
      ],
      ['expo-contacts', { contactsPermission: 'Cuemark adds the contacts you choose to your clients.' }],
      [
        'expo-image-picker',
        {
          photosPermission: 'Cuemark adds the photos you choose to your notes, products and business card.',
          cameraPermission:
            'Cuemark uses the camera for photos you add to a note, a product or your business card.',
        },
      ],
      [
        'react-native-ble-plx',
        {
          neverForLocation: true,
          modes: ['central'],
          bluetoothAlwaysPermission:
            'Cuemark uses Bluetooth to copy recordings from your recorder card or watch.',
        },
      ],
      [
        'expo-calendar',
        {
          calendarPermission: 'Cuemark adds the appointments you choose to your calendar.',
          remindersPermission: false,
        },
      ],
      ['expo-sharing', createShareTargetOptions(applicationId)],
      ['expo-notifications', { icon: './assets/icons/notification.png', color: ACCENT_COLOR }],
      [
        'expo-splash-screen',
        {
          image: './assets/icons/splash-light.png',
          imageWidth: 180,
          backgroundColor: LIGHT_BACKGROUND_COLOR,
          dark: { image: './assets/icons/splash-dark.png', backgroundColor: DARK_BACKGROUND_COLOR },
        },
      ],
    ],
    experiments: { reactCompiler: true },
    extra: { server: readServerSettings() },
  });
}
