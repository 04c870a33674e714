import type { ExpertStatus } from '@gwiji/domain';
import type { z } from 'zod';
import type { expertActions } from '../simulator/actions/experts';

type TestLogin = z.input<typeof expertActions.createExpert.input> & {
  contact: string;
  status: ExpertStatus;
  description: string;
};

export const TEST_LOGINS = {
  history: {
    contact: '0754 000 001',
    description: 'Verified, with history',
    status: 'verified',
    displayName: 'Dr. Amina Mwakyusa',
    bio: 'Physician and lecturer in internal medicine. I teach ECG reading, research methods and exam technique.',
    disciplines: ['medicine', 'research'],
    credentialTitle: 'Doctor of Medicine',
  },
  verified: {
    contact: '0754 000 002',
    description: 'Verified, empty',
    status: 'verified',
    displayName: 'Eng. Joseph Mrema',
    disciplines: ['engineering'],
  },
  draft: { contact: '0754 000 003', description: 'Draft', status: 'draft' },
  submitted: {
    contact: '0754 000 004',
    description: 'Submitted',
    status: 'submitted',
    displayName: 'Mwl. Rehema Komba',
    disciplines: ['languages'],
  },
  inPerson: {
    contact: '0754 000 005',
    description: 'In-person check scheduled',
    status: 'inPerson',
    displayName: 'Adv. Salim Bakari',
    disciplines: ['law'],
  },
  rejected: {
    contact: '0754 000 006',
    description: 'Rejected',
    status: 'rejected',
    displayName: 'Grace Lyimo',
    disciplines: ['careerCoaching'],
  },
} satisfies Record<string, TestLogin>;
