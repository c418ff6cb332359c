import type { ExpoConfig } from 'expo/config';
import palette from './design/palette.json';

const { page, accent } = palette.dark;
const applicationId = 'app.foundervideo.mobile';

const config: ExpoConfig = {
  name: 'Founder Video',
  slug: 'founder-video',
  scheme: 'foundervideo',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: page,
  icon: './assets/icon.png',
  ios: { bundleIdentifier: applicationId, supportsTablet: true },
  android: {
    package: applicationId,
    // A backup would copy cached conversations to a server that is not ours.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: page,
    },
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png', themeColor: page },
  plugins: [
    'expo-router',
    'expo-video',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 120, backgroundColor: page },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: accent }],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Face ID unlocks the app in place of your passcode.' },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose photos and videos to add to your startup’s updates.',
        cameraPermission: 'Take photos and record videos for your startup’s updates.',
        microphonePermission: 'Record sound with the videos in your startup’s updates.',
      },
    ],
  ],
};

export default config;
