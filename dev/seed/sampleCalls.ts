import type { CallOutcome } from '@gwiji/domain';
import type { SampleStudentId } from './sampleStudents';

export interface SampleCall {
  studentId: SampleStudentId;
  /** Negative for an upcoming call. */
  ageHours: number;
  minutes: number;
  outcome?: CallOutcome;
  /** Set for a call that was accepted. */
  durationSeconds?: number;
}

export const SAMPLE_CALLS: SampleCall[] = [
  { studentId: 'sample-elia', ageHours: 410, minutes: 30, outcome: 'timeExpired', durationSeconds: 1_800 },
  { studentId: 'sample-rehema', ageHours: 220, minutes: 10, outcome: 'studentAbsent' },
  {
    studentId: 'sample-upendo',
    ageHours: 123,
    minutes: 10,
    outcome: 'expertDisconnected',
    durationSeconds: 240,
  },
  { studentId: 'sample-asha', ageHours: 98, minutes: 15, outcome: 'unanswered' },
  { studentId: 'sample-juma', ageHours: 71, minutes: 10, outcome: 'endedByExpert', durationSeconds: 250 },
  { studentId: 'sample-zawadi', ageHours: 27, minutes: 10, outcome: 'endedByStudent', durationSeconds: 545 },
  { studentId: 'sample-baraka', ageHours: 4, minutes: 20, outcome: 'timeExpired', durationSeconds: 1_200 },
  { studentId: 'sample-baraka', ageHours: -0.8, minutes: 15 },
  { studentId: 'sample-rehema', ageHours: -24, minutes: 30 },
  { studentId: 'sample-elia', ageHours: -25, minutes: 10 },
];
