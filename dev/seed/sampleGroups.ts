import type { GroupDetails } from '@gwiji/domain';
import type { SampleStudentId } from './sampleStudents';

export interface SampleMember {
  studentId: SampleStudentId;
  ageDays: number;
  hasCancelled?: boolean;
}

export interface SampleGroupMessage {
  /** Absent for the expert. */
  studentId?: SampleStudentId;
  type: 'text' | 'announcement' | 'file';
  body: string;
  ageHours: number;
}

export interface SampleGroup {
  details: GroupDetails;
  members: SampleMember[];
  requests: { studentId: SampleStudentId; ageHours: number }[];
  /** Oldest first. */
  messages: SampleGroupMessage[];
}

export const SAMPLE_GROUPS: SampleGroup[] = [
  {
    details: {
      name: 'ECG Reading Club',
      subject: 'Cardiology',
      description: 'One tracing a day with a worked answer, and a live review every Saturday.',
      icon: 'health',
      monthlyPriceTzs: 5_000,
      memberCap: 200,
    },
    members: [
      { studentId: 'sample-neema', ageDays: 40 },
      { studentId: 'sample-rehema', ageDays: 36 },
      { studentId: 'sample-elia', ageDays: 12 },
      { studentId: 'sample-asha', ageDays: 20, hasCancelled: true },
      { studentId: 'sample-daudi', ageDays: 45, hasCancelled: true },
    ],
    requests: [
      { studentId: 'sample-juma', ageHours: 43 },
      { studentId: 'sample-upendo', ageHours: 9 },
      { studentId: 'sample-zawadi', ageHours: 1 },
    ],
    messages: [
      { type: 'announcement', body: 'Saturday’s review starts at 10:00. Bring two tracings.', ageHours: 26 },
      { type: 'file', body: '', ageHours: 0.9 },
      {
        studentId: 'sample-rehema',
        type: 'text',
        body: 'Asante for the notes! Page 3 finally made it clear.',
        ageHours: 0.7,
      },
      {
        studentId: 'sample-elia',
        type: 'text',
        body: 'Will we cover bundle branch blocks next?',
        ageHours: 0.3,
      },
    ],
  },
  {
    details: {
      name: 'Research Methods',
      subject: 'Dissertations',
      description: 'Weekly feedback on your proposal, from the research question to the analysis plan.',
      icon: 'science',
      monthlyPriceTzs: 10_000,
      memberCap: 60,
    },
    members: [
      { studentId: 'sample-baraka', ageDays: 16 },
      { studentId: 'sample-zawadi', ageDays: 5 },
    ],
    requests: [],
    messages: [
      {
        studentId: 'sample-baraka',
        type: 'text',
        body: 'How long should the problem statement be?',
        ageHours: 30,
      },
      { type: 'text', body: 'One page: what is known, what is missing, and why it matters.', ageHours: 28 },
    ],
  },
];
