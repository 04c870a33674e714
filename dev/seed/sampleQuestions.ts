import type { SampleStudentId } from './sampleStudents';

export interface SampleQuestion {
  studentId: SampleStudentId;
  ageHours: number;
  body: string;
  /** Messages after the question. They alternate between the expert and the student. */
  replies?: string[];
  isClosed?: boolean;
  declineReason?: string;
}

export const SAMPLE_QUESTIONS: SampleQuestion[] = [
  {
    studentId: 'sample-elia',
    ageHours: 1_130,
    body: 'What is the difference between sensitivity and specificity?',
    replies: [
      'Sensitivity is the share of sick people that a test finds. Specificity is the share of healthy people that it clears.',
    ],
    isClosed: true,
  },
  {
    studentId: 'sample-rehema',
    ageHours: 700,
    body: 'Nianzie wapi kuandika research proposal?',
    replies: [
      'Anza na swali moja la utafiti, kisha andika malengo matatu yanayopimika.',
      'Asante sana, Daktari.',
    ],
    isClosed: true,
  },
  {
    studentId: 'sample-juma',
    ageHours: 290,
    body: 'Which referencing style do medical journals use?',
    replies: ['Most use Vancouver. Check the author guide of the journal before you start.'],
    isClosed: true,
  },
  {
    studentId: 'sample-zawadi',
    ageHours: 125,
    body: 'When do I use a chi-square test?',
    replies: ['When both variables are categories and each expected count is at least five.'],
    isClosed: true,
  },
  {
    studentId: 'sample-baraka',
    ageHours: 52,
    body: 'How should I revise for the licensing exam in six weeks?',
    replies: ['Do forty past questions a day and review every wrong answer the same evening.'],
  },
  {
    studentId: 'sample-zawadi',
    ageHours: 44.6,
    body: 'How do I choose a sample size for a survey of two hospitals?',
  },
  {
    studentId: 'sample-asha',
    ageHours: 22,
    body: 'Can my landlord end my lease without notice?',
    declineReason: 'This is a legal question. Please ask an advocate.',
  },
  {
    studentId: 'sample-juma',
    ageHours: 9.5,
    body: 'Naomba unieleze tofauti ya cohort na case-control study.',
  },
  { studentId: 'sample-upendo', ageHours: 2.6, body: 'Is a confidence interval more useful than a p-value?' },
  {
    studentId: 'sample-neema',
    ageHours: 1.2,
    body: 'Daktari, how do I tell first from second degree block?',
    replies: [
      'Measure the PR interval on each beat. Does it get longer?',
      'Yes, then one beat drops!',
      'Exactly. That is Mobitz I.',
      'Asante! And Mobitz II?',
    ],
  },
  {
    studentId: 'sample-daudi',
    ageHours: 0.2,
    body: 'Which internship should I rank first if I want to do cardiology?',
  },
];
