import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseConnection } from '../DatabaseConnection';

const DATABASE_NAME = 'mawajeeb.db';

export function openDeviceDatabase(): Promise<DatabaseConnection> {
  return openDatabaseAsync(DATABASE_NAME);
}
