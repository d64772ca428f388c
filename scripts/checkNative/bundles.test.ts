import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';

import { createTemporaryDirectory, runExpo } from './runExpo';

const outputDirectory = createTemporaryDirectory();
// The Hermes compiler is not distributed for Linux on Arm, so the bundles stay JavaScript.
runExpo(['export', '--no-bytecode', '--no-minify', '--source-maps', '--output-dir', outputDirectory]);

function listBundledModules(platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const [sourceMapName] = readdirSync(bundleDirectory).filter((name) => name.endsWith('.map'));
  return JSON.parse(readFileSync(path.join(bundleDirectory, sourceMapName), 'utf8')).sources;
}

for (const platform of ['ios', 'android']) {
  describe(`the ${platform} bundle`, () => {
    const modules = listBundledModules(platform);

    it('contains the device services', () => {
      assert.ok(modules.includes('/src/services/device/createDeviceServices.ts'));
    });

    it('contains no development, test or server module', () => {
      assert.deepEqual(
        modules.filter((modulePath) => /^\/(dev|test|e2e|server)\/|\.test\.tsx?$/.test(modulePath)),
        [],
      );
    });
  });
}
