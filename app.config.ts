import type { ExpoConfig } from 'expo/config';

// docs/device-checks.md describes the environment variables.
const APPLICATION_ID = process.env.OVERPULSE_APPLICATION_ID ?? 'com.overpulse.app';
const HAS_AUDIO_UNIT = process.env.OVERPULSE_AUDIO_UNIT !== '0';
const BACKGROUND_COLOR = '#1C1C1C';

/** Apple's reason codes for the APIs that could identify a device. */
const API_USAGE_REASONS = {
  // Checking for free space before an export, and naming the shortfall.
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1', '85F4.1'],
  // Files in the app's containers, and files that the user picks.
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  // The audio clock.
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  // React Native's own settings.
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
  name: 'Overpulse',
  slug: 'overpulse',
  version: '1.0.0',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.OVERPULSE_APPLE_TEAM_ID,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { UIBackgroundModes: ['audio'] },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(API_USAGE_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: category,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    // expo-file-system asks for these, but the app uses only its own directories.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon-monochrome.png',
      backgroundColor: BACKGROUND_COLOR,
    },
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 160,
        backgroundColor: BACKGROUND_COLOR,
      },
    ],
    ['expo-file-system', { enableFileSharing: true, supportsOpeningDocumentsInPlace: true }],
    './plugins/withOfflineRelease',
    './plugins/withIosSourceMaps',
    ...(HAS_AUDIO_UNIT ? ['./plugins/withAudioUnit'] : []),
  ],
  experiments: { reactCompiler: true },
};

export default config;
