const { version } = require('./package.json');

const APP_ID = 'app.pantryflag';
const BRAND_COLOR = '#0B4A50';
const CAMERA_PERMISSION =
  'PantryFlag uses the camera to read grocery barcodes, and to take the photos that you add to pantry items.';

module.exports = {
  name: 'PantryFlag',
  slug: 'pantryflag',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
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
        photosPermission: 'PantryFlag adds the photos that you choose to your pantry items.',
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: BRAND_COLOR },
    ],
    './plugins/withoutMlKitMetrics',
    './plugins/withAsyncStorageSize',
  ],
};
