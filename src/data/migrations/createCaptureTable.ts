export const createCaptureTable = `
  CREATE TABLE captureJobs (
    id TEXT PRIMARY KEY NOT NULL,
    batchId TEXT NOT NULL,
    source TEXT NOT NULL,
    assetId TEXT,
    imageId TEXT,
    rawText TEXT NOT NULL,
    parsedInvitation TEXT, -- JSON object
    state TEXT NOT NULL,
    error TEXT,
    recognitionAttemptCount INTEGER NOT NULL,
    parseFailureCount INTEGER NOT NULL,
    duplicateOfId TEXT,
    notifiedAt INTEGER,
    createdAt INTEGER NOT NULL
  );

  CREATE UNIQUE INDEX captureJobsByScreenshot ON captureJobs (assetId) WHERE source = 'screenshot';
`;
