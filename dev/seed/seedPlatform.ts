import { DEFAULT_PLATFORM_CONFIG, type PlatformConfig } from '@gwiji/domain';
import { studentActions } from '../simulator/actions/students';
import type { SimulatorContext } from '../simulator/context';
import { SAMPLE_STUDENT_NAMES } from './sampleStudents';

const SAMPLE_PLATFORM_CONFIG: PlatformConfig = {
  ...DEFAULT_PLATFORM_CONFIG,
  withdrawalFeeBands: [
    { minAmountTzs: 1_000, feeTzs: 72 },
    { minAmountTzs: 5_000, feeTzs: 234 },
    { minAmountTzs: 20_000, feeTzs: 700 },
    { minAmountTzs: 50_000, feeTzs: 1_460 },
    { minAmountTzs: 100_000, feeTzs: 1_868 },
  ],
  supportPhone: '+255754000000',
  supportEmail: 'support@gwiji.example',
  termsUrl: 'https://gwiji.example/terms',
  privacyUrl: 'https://gwiji.example/privacy',
};

/** Writes what exists before any expert signs up: the platform settings and the students. */
export async function seedPlatform(context: SimulatorContext): Promise<void> {
  await context.services.firestore.doc('config/platform').set(SAMPLE_PLATFORM_CONFIG);
  await Promise.all(
    Object.entries(SAMPLE_STUDENT_NAMES).map(([studentId, displayName]) =>
      studentActions.createStudent.run(context, { studentId, displayName }),
    ),
  );
}
