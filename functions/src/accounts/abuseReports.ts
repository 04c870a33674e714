import type { AbuseReport } from '@gwiji/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { defineCollection } from '../runtime/collections';

export const getAbuseReportCollection = defineCollection<AbuseReport>('abuseReports');

export async function isObjectReported(firestore: Firestore, objectPath: string): Promise<boolean> {
  const reportQuery = getAbuseReportCollection(firestore).where('message.mediaUrl', '==', objectPath);
  return !(await reportQuery.limit(1).get()).empty;
}
