import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { before, describe, it } from 'node:test';

import sharp from 'sharp';

import { createTemporaryDirectory } from './runExpo';

function resolveLinkedModule(platform: string) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', platform, '--json'],
    { encoding: 'utf8' },
  );
  return JSON.parse(output).modules.find(
    ({ packageName }: { packageName: string }) => packageName === 'text-recognition',
  );
}

describe('the text recognition module', () => {
  const [androidProject] = resolveLinkedModule('android').projects;

  it('is autolinked on iOS', () => {
    assert.equal(resolveLinkedModule('apple').modules[0].class, 'TextRecognitionModule');
  });

  it('is autolinked on Android', () => {
    assert.equal(androidProject.modules[0].classifier, 'app.mawajeeb.textrecognition.TextRecognitionModule');
  });

  it('bundles both Tesseract models and the licence on Android', () => {
    assert.deepEqual(readdirSync(path.join(androidProject.sourceDir, 'src/main/assets/tessdata')).sort(), [
      'Arabic.LICENSE.txt',
      'Arabic.traineddata',
      'digits.traineddata',
    ]);
  });
});

describe('the ocr script', () => {
  const imagePath = path.join(createTemporaryDirectory(), 'card.png');
  const runOcrScript = (...imagePaths: string[]) =>
    spawnSync(process.execPath, ['--import', 'tsx', 'scripts/ocr.ts', ...imagePaths], { encoding: 'utf8' });

  before(async () => {
    const fontfile =
      require.resolve('@expo-google-fonts/noto-naskh-arabic/400Regular/NotoNaskhArabic_400Regular.ttf');
    await sharp({
      text: { text: 'يوم الجمعة ٢٦ مارس ٢٠٢٧', font: 'Noto Naskh Arabic 40', fontfile, rgba: true },
    })
      .flatten({ background: 'white' })
      .extend({ top: 60, bottom: 60, left: 60, right: 60, background: 'white' })
      .toFile(imagePath);
  });

  it('reads Arabic-Indic digits with the bundled models', () => {
    assert.deepEqual(JSON.parse(runOcrScript(imagePath).stdout), {
      path: imagePath,
      text: 'يوم الجمعة ٢٦ مارس ٢٠٢٧',
    });
  });

  it('reports a file that is not an image and continues with the next', () => {
    const { status, stdout, stderr } = runOcrScript('package.json', imagePath);

    assert.equal(status, 1);
    assert.match(stderr, /Cannot read package\.json/);
    assert.equal(JSON.parse(stdout).path, imagePath);
  });
});
