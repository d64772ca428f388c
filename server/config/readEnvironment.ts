import { existsSync } from 'node:fs';

import { resolveServerPath } from './resolveServerPath';

const ENV_FILE_PATH = resolveServerPath('../.env');

/** Returns the process environment, with unset variables taken from the repository's `.env` file, if any. */
export function readEnvironment(): NodeJS.ProcessEnv {
  if (existsSync(ENV_FILE_PATH)) process.loadEnvFile(ENV_FILE_PATH);
  return process.env;
}
