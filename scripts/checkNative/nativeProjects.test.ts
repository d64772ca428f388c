import assert from 'node:assert/strict';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';

import { createTemporaryDirectory, runExpo } from './runExpo';

const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'assets'];

// Prebuild runs on a copy, so that it leaves a developer's own ios/ and android/ directories unchanged.
const projectDirectory = createTemporaryDirectory();
for (const input of PREBUILD_INPUTS) cpSync(input, path.join(projectDirectory, input), { recursive: true });
symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
runExpo(['prebuild', '--no-install'], projectDirectory);

const readProjectFile = (filePath: string) => readFileSync(path.join(projectDirectory, filePath), 'utf8');

describe('the Android project', () => {
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');

  it('declares the exact-alarm permission', () => {
    assert.match(manifest, /android\.permission\.SCHEDULE_EXACT_ALARM"\/>/);
  });

  it('has an Arabic display name', () => {
    assert.match(readProjectFile('android/app/src/main/res/values-b+ar/strings.xml'), /app_name">"?مواجيب/);
  });
});

describe('the iOS project', () => {
  it('has an Arabic display name', () => {
    assert.match(
      readProjectFile('ios/Mawajeeb/Supporting/ar.lproj/InfoPlist.strings'),
      /CFBundleDisplayName"? = "مواجيب"/,
    );
  });
});
