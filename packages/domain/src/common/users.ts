export type Role = 'expert' | 'student' | 'reviewer';

export const LOCALES = ['en', 'sw'] as const;
export type Locale = (typeof LOCALES)[number];

export interface Student {
  id: string;
  displayName: string;
  photoUrl: string | null;
}

/** Student fields copied to each record that an expert reads; experts cannot read `students`. */
export interface StudentSummary {
  studentId: string;
  studentName: string;
  studentPhotoUrl: string | null;
}
