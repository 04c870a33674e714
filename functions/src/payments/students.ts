import { objectPathSchema, parseOrThrow, type Student, type StudentSummary } from '@gwiji/domain';
import { z } from 'zod';
import { defineCollection, getDataOrThrow } from '../runtime/collections';
import type { TransactionContext } from '../runtime/transaction';

export const getStudentCollection = defineCollection<Student>('students');

/** Another system writes `students`, so a purchase checks the document before the charge. */
const studentSchema = z.object({
  displayName: z.string('nameRequired').trim().min(1, 'nameRequired'),
  // `getDownloadUrls` refuses a whole batch for one value that is not an object path.
  photoUrl: objectPathSchema.nullable().catch(null),
});

export async function getStudentSummary(
  { firestore, transaction }: TransactionContext,
  studentId: string,
): Promise<StudentSummary> {
  const student = getDataOrThrow(await transaction.get(getStudentCollection(firestore).doc(studentId)));
  const { displayName, photoUrl } = parseOrThrow(studentSchema, student);
  return { studentId, studentName: displayName, studentPhotoUrl: photoUrl };
}
