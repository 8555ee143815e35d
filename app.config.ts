import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.foxleaf.reader';
const PRIMARY_COLOR = '#0f766e';

const CAMERA_PERMISSION =
  'Foxleaf uses the camera to scan barcodes and to photograph covers, pages and shelves.';
const PHOTOS_PERMISSION = 'Foxleaf uses the photos you choose of covers, pages and shelves.';

const config: ExpoConfig = {
  name: 'Foxleaf',
  slug: 'foxleaf',
  scheme: 'foxleaf',
  version: '1.1.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  primaryColor: PRIMARY_COLOR,
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    icon: { light: './assets/images/icon.png', dark: './assets/images/icon-dark.png' },
    config: { usesNonExemptEncryption: false },
    // This key applies to iPhones. With supportsTablet, an iPad gets all four orientations.
    infoPlist: { UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'] },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon-monochrome.png',
      backgroundColor: PRIMARY_COLOR,
    },
    // Unused permissions that the template and libraries declare. WRITE_EXTERNAL_STORAGE stays,
    // because expo-image-picker needs it to take a photo on Android 9 and earlier.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    // Mods run in reverse order, so this plugin must precede expo-notifications.
    './plugins/without-push-entitlement',
    './plugins/with-android-backup-rules',
    './plugins/with-android-phone-portrait',
    './plugins/with-android-text-recognition-model',
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 160,
        backgroundColor: '#f4f6fb',
        dark: { image: './assets/images/splash.png', backgroundColor: '#0b1220' },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PERMISSION,
        photosPermission: PHOTOS_PERMISSION,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: PRIMARY_COLOR }],
    'expo-live-activity',
  ],
};

export default config;
