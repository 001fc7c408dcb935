const APPLICATION_ID = 'com.lineset.app';
const NAVY = '#0B3560';

export default {
  name: 'Lineset',
  slug: 'lineset',
  version: '2.0.0',
  scheme: 'lineset',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    es: {
      ios: {
        NSCameraUsageDescription:
          'Lineset usa la cámara para fotografiar los equipos y escanear sus códigos de barras.',
      },
    },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '2',
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsLocalNetworking: true } },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 2,
    // A restored backup would replay an old outbox on another phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: NAVY,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    './plugins/withAsyncStorageSize.cjs',
    './plugins/withoutDocumentBackup.cjs',
    'expo-background-task',
    // An app that is built with Xcode 27 terminates at launch on iOS 27 without a scene delegate.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-camera',
      {
        cameraPermission: 'Lineset uses the camera to photograph equipment and scan its barcodes.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: NAVY },
    ],
  ],
};
