import { type CaptureJob, DISMISSAL } from '@/lib/capture/CaptureJob';
import type { Event, EventDetails } from '@/lib/event/Event';
import type { DatabaseConnection } from '@/services/DatabaseConnection';

import type { Database } from './Database';
import { insertNewEvent } from './eventStatements';
import { insertRows, type InsertTarget } from './insertRows';

export interface CaptureRepository {
  /** Returns the drafts and every job that the user started, oldest first. */
  listVisibleJobs(): Promise<CaptureJob[]>;
  /** Returns the job whose image should be read next. What the user waits for precedes screenshots. */
  findNextDetectedJob(excludedIds: readonly string[]): Promise<CaptureJob | undefined>;
  /** Returns the ids of the events and open jobs, whose images must be kept. */
  listImageOwnerIds(): Promise<string[]>;
  /** Ignores a screenshot that already has a job. */
  insertJobs(jobs: readonly CaptureJob[]): Promise<void>;
  /** Does nothing to a dismissed job, so that a late result cannot restore a saved or discarded draft. */
  updateJob(id: string, changes: Partial<CaptureJob>): Promise<void>;
  /** Creates the event and dismisses its job in one transaction. Rejects if the job is already dismissed. */
  saveDraft(id: string, details: EventDetails, now: Date): Promise<Event>;
  deleteDismissedJobs(createdBefore: number): Promise<void>;
}

const CAPTURE_JOBS: InsertTarget<CaptureJob> = {
  table: 'captureJobs',
  // prettier-ignore
  columns: [
    'id', 'batchId', 'source', 'assetId', 'imageId', 'rawText', 'parsedInvitation', 'state', 'error',
    'recognitionAttemptCount', 'parseFailureCount', 'duplicateOfId', 'notifiedAt', 'createdAt',
  ],
  onConflict: 'IGNORE',
};

const SELECT_VISIBLE_JOBS = `
  SELECT * FROM captureJobs WHERE source != 'screenshot' OR state NOT IN ('detected', 'dismissed')
  ORDER BY createdAt, rowid`;

const SELECT_NEXT_DETECTED_JOB = `
  SELECT * FROM captureJobs WHERE state = 'detected' AND (source = 'screenshot' OR imageId IS NOT NULL)
    AND id NOT IN (SELECT value FROM json_each(?))
  ORDER BY source = 'screenshot', recognitionAttemptCount, createdAt, rowid LIMIT 1`;

const SELECT_IMAGE_OWNERS = `
  SELECT id FROM events WHERE sourceImageLocalId IS NOT NULL
  UNION ALL SELECT id FROM captureJobs WHERE state != 'dismissed'`;

type CaptureJobRow = Omit<CaptureJob, 'parsedInvitation'> & { parsedInvitation: string | null };

function toCaptureJob(row: CaptureJobRow): CaptureJob {
  return { ...row, parsedInvitation: JSON.parse(row.parsedInvitation ?? 'null') };
}

async function updateJobRow(
  connection: DatabaseConnection,
  id: string,
  changes: Partial<CaptureJob>,
): Promise<void> {
  const assignments = CAPTURE_JOBS.columns
    .filter((column) => column in changes)
    .map((column) => `${column} = ?1 ->> '${column}'`);
  await connection.runAsync(
    `UPDATE captureJobs SET ${assignments.join(', ')} WHERE id = ?2 AND state != 'dismissed'`,
    [JSON.stringify(changes), id],
  );
}

export function createCaptureRepository(database: Database): CaptureRepository {
  const selectJobs = async (sql: string, ...parameters: string[]): Promise<CaptureJob[]> =>
    (await database.selectRows<CaptureJobRow>(sql, parameters)).map(toCaptureJob);

  return {
    listVisibleJobs: () => selectJobs(SELECT_VISIBLE_JOBS),
    findNextDetectedJob: async (excludedIds) =>
      (await selectJobs(SELECT_NEXT_DETECTED_JOB, JSON.stringify(excludedIds)))[0],
    listImageOwnerIds: async () =>
      (await database.selectRows<{ id: string }>(SELECT_IMAGE_OWNERS)).map(({ id }) => id),
    insertJobs: (jobs) => database.runQuery((connection) => insertRows(connection, CAPTURE_JOBS, jobs)),
    updateJob: (id, changes) => database.runQuery((connection) => updateJobRow(connection, id, changes)),
    deleteDismissedJobs: (createdBefore) =>
      database.runStatement("DELETE FROM captureJobs WHERE state = 'dismissed' AND createdAt < ?", [
        createdBefore,
      ]),

    saveDraft: (id, details, now) =>
      database.runTransaction(async (connection) => {
        const [row] = await connection.getAllAsync<CaptureJobRow>(
          "SELECT * FROM captureJobs WHERE id = ? AND state != 'dismissed'",
          [id],
        );
        if (!row) throw new Error(`No open draft has id ${id}`);
        const { source, imageId, rawText } = row;
        await updateJobRow(connection, id, DISMISSAL);
        return insertNewEvent(
          connection,
          { ...details, id, source, sourceImageLocalId: imageId, rawText },
          now,
        );
      }),
  };
}
