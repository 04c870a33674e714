import type { ReportSubject, StudentSummary } from '@gwiji/domain';

export type NamedStudent = Pick<StudentSummary, 'studentId' | 'studentName'>;

/** A student and the thread, group or call in which the expert met that student. */
export interface ReportTarget extends Omit<ReportSubject, 'studentId'> {
  student: NamedStudent;
}
