/** A `blockedStudents` document. Its id is `{expertId}_{studentId}`. */
export interface BlockedStudent {
  id: string;
  expertId: string;
  studentId: string;
  studentName: string;
  createdAt: Date;
}

export function getBlockedStudentId(expertId: string, studentId: string): string {
  return `${expertId}_${studentId}`;
}
