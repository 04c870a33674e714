const BACKGROUND_COLOR = '#0E1117';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Gwiji',
  slug: 'gwiji',
  version: '0.1.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  icon: require.resolve('./assets/icon.png'),
  android: {
    package: 'tz.gwiji.expert',
    adaptiveIcon: {
      foregroundImage: require.resolve('./assets/adaptive-icon.png'),
      backgroundColor: BACKGROUND_COLOR,
    },
  },
  ios: { bundleIdentifier: 'tz.gwiji.expert' },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: require.resolve('./assets/splash-icon.png'),
        imageWidth: 120,
        backgroundColor: BACKGROUND_COLOR,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'sw'] }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Gwiji uses the camera for your profile photo and documents.',
        photosPermission: 'Gwiji uses the photos that you choose for your profile and documents.',
      },
    ],
    'expo-sqlite',
  ],
  extra: {
    FIREBASE_API_KEY: process.env.FIREBASE_API_KEY,
    FIREBASE_APP_ID: process.env.FIREBASE_APP_ID,
    FIREBASE_PROJECT_ID: process.env.FIREBASE_PROJECT_ID,
    FUNCTIONS_REGION: process.env.FUNCTIONS_REGION ?? 'europe-west1',
  },
};
