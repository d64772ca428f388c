import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';

import { dependencies } from '../../package.json';
import { createTemporaryDirectory, runExpo } from './runExpo';

const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'assets', 'plugins'];

// Prebuild runs on a copy, so that it leaves a developer's own ios/ and android/ directories unchanged.
const projectDirectory = createTemporaryDirectory();
for (const input of PREBUILD_INPUTS) cpSync(input, path.join(projectDirectory, input), { recursive: true });
symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
runExpo(['prebuild', '--no-install'], projectDirectory);

const readProjectFile = (filePath: string) => readFileSync(path.join(projectDirectory, filePath), 'utf8');
const listMatches = (text: string, pattern: RegExp) =>
  [...new Set([...text.matchAll(pattern)].map((match) => match[1]))].sort();

describe('the Android project', () => {
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');

  it('has exactly the expected permissions, including those that its npm packages declare', () => {
    const libraryManifests = Object.keys(dependencies)
      .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(existsSync)
      .map(readProjectFile);
    const declared = listMatches(
      [manifest, ...libraryManifests].join(''),
      /<uses-permission\s+android:name="android\.permission\.(\w+)"/g,
    );
    const removed = listMatches(manifest, /android\.permission\.(\w+)"[^>]*tools:node="remove"/g);

    assert.deepEqual(
      declared.filter((name) => !removed.includes(name)),
      [
        'ACCESS_NETWORK_STATE',
        'ACCESS_WIFI_STATE',
        'INTERNET',
        'POST_NOTIFICATIONS',
        'READ_EXTERNAL_STORAGE',
        'READ_MEDIA_IMAGES',
        'READ_MEDIA_VISUAL_USER_SELECTED',
        'RECEIVE_BOOT_COMPLETED',
        'SCHEDULE_EXACT_ALARM',
        'VIBRATE',
      ],
    );
  });

  for (const attribute of ['fullBackupContent', 'dataExtractionRules']) {
    it(`includes only the snapshot directory in ${attribute}`, () => {
      const [resourceName] = listMatches(manifest, new RegExp(`android:${attribute}="@xml/(\\w+)"`, 'g'));
      const rules = readProjectFile(`android/app/src/main/res/xml/${resourceName}.xml`);

      assert.deepEqual(listMatches(rules, /<include (.*?) \/>/g), ['domain="file" path="snapshots/"']);
    });
  }

  it('passes an early share to a property that expo-share-intent declares', () => {
    const library = readProjectFile(
      'node_modules/expo-share-intent/android/src/main/java/expo/modules/shareintent/ExpoShareIntentSingleton.kt',
    );

    assert.match(
      readProjectFile('android/app/src/main/java/app/mawajeeb/MainActivity.kt'),
      /ExpoShareIntentSingleton\.intent = intent/,
    );
    assert.match(library, /^ {2}var intent: Intent\?/m);
  });

  it('accepts shared images and text only', () => {
    assert.deepEqual(listMatches(manifest, /android:mimeType="(.*?)"/g), ['image/*', 'text/*']);
  });

  it('has an Arabic display name', () => {
    assert.match(readProjectFile('android/app/src/main/res/values-b+ar/strings.xml'), /app_name">"?مواجيب/);
  });
});

describe('the iOS project', () => {
  const infoPlist = readProjectFile('ios/Mawajeeb/Info.plist');

  it('asks only for the photo library, and for the local network in a development build', () => {
    assert.deepEqual(listMatches(infoPlist, /<key>NS(\w+)UsageDescription/g), [
      'LocalNetwork',
      'PhotoLibrary',
    ]);
  });

  it('can run the background task', () => {
    assert.match(infoPlist, /<string>processing<\/string>/);
  });

  it('can use the iCloud key-value store', () => {
    assert.match(readProjectFile('ios/Mawajeeb/Mawajeeb.entitlements'), /ubiquity-kvstore-identifier/);
  });

  it('has an Arabic display name and permission prompt', () => {
    const strings = readProjectFile('ios/Mawajeeb/Supporting/ar.lproj/InfoPlist.strings');

    assert.deepEqual(listMatches(strings, /(\w+)"? = ".*مواجيب/g), [
      'CFBundleDisplayName',
      'NSPhotoLibraryUsageDescription',
    ]);
  });
});
