import { AndroidConfig } from '@expo/config-plugins';
import plist from '@expo/plist';
import { cp, readFile, symlink } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { createScratchFolder, expo } from '../support/command';

const { path: project, remove } = await createScratchFolder();
const read = (file) => readFile(join(project, file), 'utf8');
afterAll(remove);

beforeAll(async () => {
  for (const name of ['app.json', 'app.config.js', 'package.json', 'assets']) {
    await cp(name, join(project, name), { recursive: true });
  }
  await symlink(resolve('node_modules'), join(project, 'node_modules'));
  vi.stubEnv('PUBLIC_URL', 'https://salterio.example.org');
  await expo('prebuild', project, '--no-install');
});

test('Android asks only for what the app uses, and allows no cleartext', async () => {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    join(project, 'android/app/src/main/AndroidManifest.xml'),
  );
  const namesOf = (entries = []) =>
    entries.filter(({ $ }) => $['tools:node'] !== 'remove').map(({ $ }) => $['android:name']);

  // Before Android 10 the camera of expo-image-picker needs the last one.
  const used = [
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ];
  expect(new Set(namesOf(manifest['uses-permission']))).toEqual(
    new Set(used.map((name) => `android.permission.${name}`)),
  );
  const [application] = manifest.application;
  expect(namesOf(application.service)).toEqual([]);
  expect(application.$).not.toHaveProperty(['android:usesCleartextTraffic']);
  expect(application.$).not.toHaveProperty(['android:networkSecurityConfig']);
});

test('iOS explains each permission in both languages, and allows no cleartext', async () => {
  const info = plist.parse(await read('ios/Salterio/Info.plist'));
  expect(Object.values(info.NSAppTransportSecurity)).toEqual([false, false]);
  expect(info.UIBackgroundModes).toEqual([]);

  // The development launcher's key, which its own build phase takes out of a release.
  expect(await read('ios/Salterio.xcodeproj/project.pbxproj')).toContain(
    'Strip Local Network Keys for Release',
  );
  delete info.NSLocalNetworkUsageDescription;
  const asked = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  expect(asked).toEqual(
    ['Camera', 'Microphone', 'PhotoLibrary'].map((name) => `NS${name}UsageDescription`),
  );

  const [spanish, portuguese] = await Promise.all(
    ['es', 'pt'].map((language) =>
      read(`ios/Salterio/Supporting/${language}.lproj/InfoPlist.strings`),
    ),
  );
  for (const key of asked) {
    expect(spanish).toContain(`${key} = "${info[key]}"`);
    expect(portuguese).toContain(`${key} = "O Salterio `);
  }
});
