import type { ExpoConfig } from 'expo/config';

const { APP_SCHEME, APP_ID, GOOGLE_MAPS_ANDROID_KEY, GOOGLE_MAPS_IOS_KEY } = process.env;
const appId = APP_ID || 'app.deliveryops.admin';

const config: ExpoConfig = {
  name: 'Delivery Ops',
  slug: 'delivery-ops',
  scheme: APP_SCHEME || 'deliveryops',
  version: '0.2.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: appId, supportsTablet: true },
  android: {
    package: appId,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: '#635BFF' },
    // The map shows where riders are, never where the phone is.
    blockedPermissions: [
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
    ],
  },
  extra: {
    mapsKeyed: { android: Boolean(GOOGLE_MAPS_ANDROID_KEY), ios: Boolean(GOOGLE_MAPS_IOS_KEY) },
  },
  web: { output: 'single' },
  plugins: [
    // First, so that it runs last.
    './plugins/without-push-entitlement',
    // An app built for iOS 27 does not start without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-font',
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-web-browser',
    // Android draws only an icon's outline, which for the app's own icon is a blank square.
    ['expo-notifications', { icon: './assets/icon-foreground.png', color: '#635BFF' }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: '#FFFFFF',
        dark: { image: './assets/splash.png', backgroundColor: '#0B0B12' },
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY,
      },
    ],
  ],
};

export default config;
