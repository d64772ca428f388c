import type { Database } from './Database';

export interface CachedResponse<Data> {
  data: Data;
  fetchedAt: number;
}

/** The last successful response of each request, for viewing offline. */
export interface ResponseCache {
  readResponse<Data>(key: string): Promise<CachedResponse<Data> | null>;
  writeResponse(key: string, response: CachedResponse<unknown>): Promise<void>;
}

export function createResponseCache(database: Database): ResponseCache {
  return {
    async readResponse(key) {
      const [row] = await database.selectRows<CachedResponse<string>>(
        'SELECT data, fetchedAt FROM responseCache WHERE key = ?',
        [key],
      );
      return row ? { ...row, data: JSON.parse(row.data) } : null;
    },
    writeResponse: (key, { data, fetchedAt }) =>
      database.runStatement('INSERT OR REPLACE INTO responseCache (key, data, fetchedAt) VALUES (?, ?, ?)', [
        key,
        JSON.stringify(data),
        fetchedAt,
      ]),
  };
}
