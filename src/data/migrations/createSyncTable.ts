export const createSyncTable = `
  CREATE TABLE syncMetadata (
    snapshotName TEXT,
    fingerprint TEXT,
    resetAt INTEGER NOT NULL,
    isPurgePending INTEGER NOT NULL
  );

  INSERT INTO syncMetadata VALUES (NULL, NULL, 0, FALSE);
`;
