// Runs Expo's command line without its calls home, on any shell.
Object.assign(process.env, {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
});
require('expo/bin/cli');
