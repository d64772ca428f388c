import type { ChildProcess } from 'node:child_process';

/** Matches the address that the server logs when it starts listening. */
export const LOOPBACK_ORIGIN = /http:\/\/127\.0\.0\.1:\d+/;

/** Resolves with the next match of `pattern` in the standard output of `child`. */
export function waitForOutput(child: ChildProcess, pattern: RegExp): Promise<string> {
  return new Promise((resolve, reject) => {
    function matchChunk(chunk: Buffer) {
      const match = String(chunk).match(pattern);
      if (!match) return;
      child.stdout?.off('data', matchChunk);
      resolve(match[0]);
    }
    child.stdout?.on('data', matchChunk);
    child.once('close', (status) =>
      reject(new Error(`The process exited with status ${status} before ${pattern}`)),
    );
  });
}
