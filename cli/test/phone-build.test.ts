import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { root } from './support/serve';

test("the phone build takes the operator's settings and the scene life cycle, and asks for no location or push", async () => {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['scripts/expo-offline.js', 'config', '--type=introspect', '--json'],
    {
      cwd: join(root, 'mobile'),
      env: {
        ...process.env,
        APP_SCHEME: 'com.example.ops',
        GOOGLE_MAPS_ANDROID_KEY: 'android-key',
        GOOGLE_MAPS_IOS_KEY: 'ios-key',
      },
    },
  );
  const { android, ios } = JSON.parse(stdout)._internal.modResults;
  const { manifest } = android.manifest;

  expect(JSON.stringify(manifest)).toContain('"android:scheme":"com.example.ops"');
  expect(JSON.stringify(manifest)).toContain('"android:value":"android-key"');
  expect(JSON.stringify(ios.infoPlist.CFBundleURLTypes)).toContain('com.example.ops');
  expect(ios.infoPlist.GMSApiKey).toBe('ios-key');
  expect(JSON.stringify(ios.infoPlist.UIApplicationSceneManifest)).toContain('SceneDelegate');
  expect(ios.entitlements).toEqual({});

  const asked = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(JSON.stringify([asked, Object.keys(ios.infoPlist)])).not.toMatch(/location/i);
});
