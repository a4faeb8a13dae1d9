import { readdir, readFile } from 'node:fs/promises';
import { json } from 'node:stream/consumers';
import { expect, test } from '@playwright/test';
import { exportApp, fromRoot, startExpo } from '../../scripts/expo';
import { filesIn } from '../../scripts/files';

/** The project's own files that went into a folder's bundles. */
async function sourcesIn(folder) {
  const maps = await Promise.all(
    (await filesIn(fromRoot(folder), /\.js\.map$/)).map((path) => readFile(path, 'utf8')),
  );
  return maps.flatMap((map) => JSON.parse(map).sources).filter((source) => !source.includes('node_modules'));
}

test('nothing from dev/ is in the iOS, Android or web bundle, or in the server', async () => {
  await exportApp('mobile', ['--platform', 'all', '--source-maps', '--no-bytecode']);
  const bundles = ['ios', 'android', 'web'].map((platform) => `mobile/dist/_expo/static/js/${platform}`);
  for (const folder of [...bundles, 'server/dist/bin']) {
    const sources = await sourcesIn(folder);
    expect(sources, folder).toContainEqual(expect.stringMatching(/core\/src\/api\/endpoint\.ts$/));
    expect(
      sources.filter((source) => /(^|\/)dev\//.test(source)),
      folder,
    ).toEqual([]);
  }
});

test("the native projects take the town's settings, and ask only for what the app uses", async () => {
  const env = {
    EAS_BUILD_PROFILE: 'production',
    APP_NAME: 'Valmont',
    IOS_BUNDLE_ID: 'fr.valmont.ios',
    ANDROID_PACKAGE: 'fr.valmont.android',
    EXPO_PUBLIC_SERVER_URL: 'https://app.valmont.example',
    EXPO_PUBLIC_MAPS_IOS_KEY: 'ios-key',
    EXPO_PUBLIC_MAPS_ANDROID_KEY: 'android-key',
  };
  const config = await json(
    startExpo('mobile', ['config', '--type', 'introspect', '--json'], {
      env,
      stdio: ['ignore', 'pipe', 'inherit'],
    }).stdout,
  );
  const { ios, android } = config._internal.modResults;
  expect([ios.infoPlist.CFBundleDisplayName, config.ios.bundleIdentifier, config.android.package]).toEqual([
    'Valmont',
    'fr.valmont.ios',
    'fr.valmont.android',
  ]);
  expect(ios.infoPlist.GMSApiKey).toBe('ios-key');
  expect(ios.entitlements).toMatchObject({
    'com.apple.developer.associated-domains': ['applinks:app.valmont.example'],
    'aps-environment': expect.any(String),
  });
  expect(JSON.stringify(android.manifest)).toMatch(
    /(?=.*android-key)(?=.*"android:host":"app\.valmont\.example")/,
  );

  const [{ url }] = JSON.parse(
    android.gradleProperties.find(({ key }) => key === 'android.extraMavenRepos').value,
  );
  expect(await readdir(fromRoot(`mobile/android/app/${url}/app/notifee/core`))).toContain(
    'maven-metadata.xml',
  );

  // expo-dev-client adds the local network's text, and takes it out of release builds.
  const explained = Object.keys(ios.infoPlist).filter((key) =>
    /^NS(?!LocalNetwork).*UsageDescription$/.test(key),
  );
  for (const language of ['en', 'fr']) {
    const texts = JSON.parse(await readFile(fromRoot(`mobile/${config.locales[language]}`), 'utf8')).ios;
    expect(Object.keys(texts).sort()).toEqual(explained.sort());
  }
  const asked = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);
  expect(asked).toContain('android.permission.ACCESS_FINE_LOCATION');
  expect(asked.join()).not.toMatch(/RECORD_AUDIO|SYSTEM_ALERT_WINDOW|BACKGROUND_LOCATION/);
});
