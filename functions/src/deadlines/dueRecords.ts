import type { Query } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

/** Also the number of records that are processed concurrently. */
const PAGE_SIZE = 10;

interface DueRecordScan<T> {
  query: Query<T>;
  deadlineField: keyof T & string;
  now: Date;
  /** Receives a possibly stale record, so it rereads the record inside its own transaction. */
  processRecord(record: T): Promise<void>;
}

/** Pages through the records of `query` that are due at `now`. A failing record does not stop the rest. */
export async function processDueRecords<T>({
  query,
  deadlineField,
  now,
  processRecord,
}: DueRecordScan<T>): Promise<void> {
  let pageQuery = query.where(deadlineField, '<=', now).orderBy(deadlineField).limit(PAGE_SIZE);
  while (true) {
    const { docs } = await pageQuery.get();
    await Promise.all(
      docs.map((snapshot) =>
        processRecord(snapshot.data()).catch((error: unknown) =>
          logger.error(`Processing ${deadlineField} of ${snapshot.ref.path} failed.`, error),
        ),
      ),
    );
    if (docs.length < PAGE_SIZE) return;
    pageQuery = pageQuery.startAfter(docs.at(-1));
  }
}
