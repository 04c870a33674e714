const englishTexts = require('./locales/en/permissions.json');
const swahiliTexts = require('./locales/sw/permissions.json');
const { version } = require('./package.json');

const APP_IDENTIFIER = 'tz.gwiji.expert';
const BUILD_NUMBER = 1;
const BACKGROUND_COLOR = '#0E1117';
const ACCENT_COLOR = '#F5A623';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Gwiji',
  slug: 'gwiji',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  // Paths are absolute because the dev workspace extends this config.
  icon: require.resolve('./assets/icon.png'),
  locales: { en: { ios: englishTexts }, sw: { ios: swahiliTexts } },
  android: {
    package: APP_IDENTIFIER,
    versionCode: BUILD_NUMBER,
    // Gives the build a native push token. Without it the app shows only its own notifications.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: require.resolve('./assets/adaptive-icon.png'),
      backgroundColor: BACKGROUND_COLOR,
    },
    // A backup would copy the sign-in, cached chats and unsent messages to another phone.
    allowBackup: false,
    // Without it Android 12 and later may deliver a call reminder late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Expo's template and the WebRTC plugin request it; Gwiji never draws over other apps.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    buildNumber: String(BUILD_NUMBER),
    // Without the audio mode, iOS suspends a call when the app leaves the screen.
    infoPlist: { ...englishTexts, UIBackgroundModes: ['audio'] },
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: require.resolve('./assets/splash-icon.png'),
        imageWidth: 120,
        backgroundColor: BACKGROUND_COLOR,
      },
    ],
    ['expo-notifications', { icon: require.resolve('./assets/notification-icon.png'), color: ACCENT_COLOR }],
    ['expo-localization', { supportedLocales: ['en', 'sw'] }],
    ['expo-audio', { enableBackgroundPlayback: false }],
    'expo-image-picker',
    'expo-sqlite',
    '@config-plugins/react-native-webrtc',
    require.resolve('./plugins/withCallService'),
  ],
  extra: {
    FIREBASE_API_KEY: process.env.FIREBASE_API_KEY,
    FIREBASE_APP_ID: process.env.FIREBASE_APP_ID,
    FIREBASE_PROJECT_ID: process.env.FIREBASE_PROJECT_ID,
    FUNCTIONS_REGION: process.env.FUNCTIONS_REGION ?? 'europe-west1',
  },
};
