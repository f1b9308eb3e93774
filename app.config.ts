import type { ExpoConfig } from 'expo/config';
import { ios as permissionTexts } from './locales/en.json';
import { version } from './package.json';

const APPLICATION_ID = 'app.whichbox';
const BRAND_BACKGROUND_COLOR = '#1b1330';
const LANGUAGES = ['en', 'de', 'es', 'fr'];

const cameraPermission = permissionTexts.NSCameraUsageDescription;
const photosPermission = permissionTexts.NSPhotoLibraryUsageDescription;

const config: ExpoConfig = {
  name: 'Whichbox',
  slug: 'whichbox',
  scheme: 'whichbox',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, `./locales/${language}.json`]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...permissionTexts },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    // Its own backup rules would leave out the database and the photos.
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 200,
        backgroundColor: BRAND_BACKGROUND_COLOR,
      },
    ],
    './plugins/withAndroidBackupRules.ts',
    './plugins/withLegacyStoragePermission.ts',
  ],
};

export default config;
