import path from 'node:path';

/** Resolves a path against `server/`, which is the parent both of this directory and of the bundle's `dist/`. */
export function resolveServerPath(relativePath: string): string {
  return path.join(__dirname, '..', relativePath);
}
