export const createSyncTable = `
  CREATE TABLE syncMetadata (
    snapshotName TEXT,
    resetAt INTEGER NOT NULL,
    isPurgePending INTEGER NOT NULL
  );

  INSERT INTO syncMetadata VALUES (NULL, 0, FALSE);
`;
