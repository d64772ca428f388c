import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';

/** Returns a new directory that is removed when the current test file ends. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'mawajeeb-'));
  after(() => rmSync(directory, { recursive: true }));
  return directory;
}

/** Runs the Expo CLI without network access. */
export function runExpo(commandArguments: string[], workingDirectory = process.cwd()): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: workingDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
  });
}
