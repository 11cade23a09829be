const INK_COLOR = '#09090B';

// Both the audio and the camera plugin write this Info.plist key.
const MICROPHONE_PERMISSION =
  'Levelbook uses the microphone to measure sound levels. It stores levels only, never audio.';

const googleMapsKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

module.exports = {
  name: 'Levelbook',
  slug: 'levelbook',
  scheme: 'levelbook',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'app.levelbook',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: 'app.levelbook',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/logo-mark.png',
      monochromeImage: './assets/logo-mark.png',
      backgroundColor: INK_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  extra: { hasGoogleMapsKey: Boolean(googleMapsKey) },
  plugins: [
    'expo-router',
    'expo-localization',
    [
      'expo-splash-screen',
      { image: './assets/logo-mark.png', imageWidth: 200, backgroundColor: INK_COLOR },
    ],
    [
      'react-native-audio-api',
      {
        iosMicrophonePermission: MICROPHONE_PERMISSION,
        iosBackgroundMode: true,
        androidForegroundService: true,
        // Any other service type records silence while the screen is locked.
        androidFSTypes: ['microphone'],
        androidPermissions: [
          'android.permission.RECORD_AUDIO',
          'android.permission.MODIFY_AUDIO_SETTINGS',
          'android.permission.FOREGROUND_SERVICE',
          'android.permission.FOREGROUND_SERVICE_MICROPHONE',
          'android.permission.POST_NOTIFICATIONS',
        ],
        // Without these the native build downloads prebuilt codecs, which the app does not use.
        disableFFmpeg: true,
        disableStaticExternalLibs: true,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'Levelbook uses the camera to add photos of the site to a measurement.',
        microphonePermission: MICROPHONE_PERMISSION,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Levelbook saves your position with each measurement and photo, for the report.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
    ['./plugins/with-async-storage-size', { sizeMb: 200 }],
    './plugins/with-icloud-backup-exclusion',
  ],
};
