import type { Student, StudentSummary } from '@gwiji/domain';
import { defineCollection, getDataOrThrow } from '../runtime/collections';
import type { TransactionContext } from '../runtime/transaction';

export const getStudentCollection = defineCollection<Student>('students');

export async function getStudentSummary(
  { firestore, transaction }: TransactionContext,
  studentId: string,
): Promise<StudentSummary> {
  const { displayName, photoUrl } = getDataOrThrow(
    await transaction.get(getStudentCollection(firestore).doc(studentId)),
  );
  return { studentId, studentName: displayName, studentPhotoUrl: photoUrl ?? null };
}
