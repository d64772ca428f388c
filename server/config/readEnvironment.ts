import { existsSync } from 'node:fs';
import path from 'node:path';

const ENV_FILE_PATH = path.join(__dirname, '../../.env');

/** Returns the process environment, with unset variables taken from the repository's `.env` file, if any. */
export function readEnvironment(): NodeJS.ProcessEnv {
  if (existsSync(ENV_FILE_PATH)) process.loadEnvFile(ENV_FILE_PATH);
  return process.env;
}
