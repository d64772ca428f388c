export const createResponseCacheTable = `
  CREATE TABLE responseCache (
    key TEXT PRIMARY KEY NOT NULL,
    data TEXT NOT NULL, -- JSON
    fetchedAt INTEGER NOT NULL
  );
`;
