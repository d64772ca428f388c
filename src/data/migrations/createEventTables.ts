export const createEventTables = `
  CREATE TABLE events (
    id TEXT PRIMARY KEY NOT NULL,
    occasionType TEXT NOT NULL,
    subjectName TEXT,
    hosts TEXT NOT NULL, -- JSON array of strings
    venueName TEXT,
    venueMapUrl TEXT,
    date TEXT,
    startTime TEXT,
    endTime TEXT,
    notes TEXT NOT NULL,
    source TEXT NOT NULL,
    sourceImageLocalId TEXT,
    rawText TEXT NOT NULL,
    attendance TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  );

  CREATE TABLE reminders (
    eventId TEXT NOT NULL REFERENCES events (id) ON DELETE CASCADE,
    dayOffset INTEGER NOT NULL CHECK (dayOffset BETWEEN -7 AND 0),
    time TEXT NOT NULL,
    enabled INTEGER NOT NULL,
    PRIMARY KEY (eventId, dayOffset, time)
  ) WITHOUT ROWID;

  CREATE TABLE tombstones (
    id TEXT PRIMARY KEY NOT NULL,
    deletedAt INTEGER NOT NULL
  );

  -- An id has an event or a tombstone, never both.
  CREATE TRIGGER deleteTombstoneOfEvent AFTER INSERT ON events
  BEGIN DELETE FROM tombstones WHERE id = NEW.id; END;

  CREATE TRIGGER deleteEventOfTombstone AFTER INSERT ON tombstones
  BEGIN DELETE FROM events WHERE id = NEW.id; END;
`;
