import { randomUUID } from 'node:crypto';
import { decodeDocument, type PublicProfile } from '@gwiji/domain';
import { doc, getDocFromServer } from 'firebase/firestore';
import { z } from 'zod';
import { getStudentCollection } from '../../../functions/src/payments/students';
import type { SimulatorContext } from '../context';
import { defineAction } from '../defineAction';
import { expertIdField, studentIdField } from './fields';

interface ProfileRequest {
  expertId: string;
  studentId: string;
}

async function getPublicProfile(
  context: SimulatorContext,
  { expertId, studentId }: ProfileRequest,
): Promise<PublicProfile | null> {
  const student = await context.getClient(studentId, 'student');
  const fields = (await getDocFromServer(doc(student.firestore, 'publicProfiles', expertId))).data();
  return fields ? decodeDocument<PublicProfile>(expertId, fields) : null;
}

export async function getPublicProfileOrThrow(
  context: SimulatorContext,
  request: ProfileRequest,
): Promise<PublicProfile> {
  const profile = await getPublicProfile(context, request);
  if (!profile)
    throw new Error(`Expert ${request.expertId} has no public profile; approve the expert first.`);
  return profile;
}

export const studentActions = {
  /** Stands in for the sign-up of the student app. */
  createStudent: defineAction({
    input: z.object({
      studentId: z.string().default(() => `student-${randomUUID()}`),
      displayName: z.string(),
    }),
    async run({ services }, { studentId, displayName }) {
      await getStudentCollection(services.firestore)
        .doc(studentId)
        .set({ id: studentId, displayName, photoUrl: null });
      return { studentId };
    },
  }),

  getPublicProfile: defineAction({
    form: { section: 'Reviewer', title: 'View the profile as a student' },
    input: z.object({ expertId: expertIdField, studentId: studentIdField }),
    run: getPublicProfile,
  }),
};
