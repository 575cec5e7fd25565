import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Delivery Ops',
  slug: 'delivery-ops',
  scheme: 'deliveryops',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.deliveryops.admin' },
  android: { package: 'app.deliveryops.admin', allowBackup: false },
  web: { output: 'single' },
  plugins: ['expo-font', 'expo-secure-store', 'expo-splash-screen', 'expo-web-browser'],
};

export default config;
