import { addMilliseconds, DAY_MS, getDayKey } from '@gwiji/domain';
import { doc, getDocFromServer } from 'firebase/firestore';
import { z } from 'zod';
import type { SimulatorContext } from '../context';
import { defineAction } from '../defineAction';
import { expertIdField } from './fields';

const SECTION = 'Reviewer';

async function openReview(context: SimulatorContext, expertId: string) {
  const reviewer = await context.getClient('sample-reviewer', 'reviewer');
  const snapshot = await getDocFromServer(doc(reviewer.firestore, 'experts', expertId));
  const profileRevision: number = snapshot.get('profileRevision');
  return { reviewer, target: { expertId, profileRevision } };
}

export const reviewActions = {
  approveExpert: defineAction({
    form: { section: SECTION, title: 'Approve' },
    input: z.object({ expertId: expertIdField }),
    async run(context, { expertId }) {
      const { reviewer, target } = await openReview(context, expertId);
      await reviewer.callFunction('reviewExpert', { ...target, decision: 'verified' });
    },
  }),

  scheduleInPersonCheck: defineAction({
    form: { section: SECTION, title: 'Schedule an in-person check' },
    input: z.object({
      expertId: expertIdField,
      address: z.string().default('Gwiji office, Ali Hassan Mwinyi Road, Dar es Salaam'),
      note: z.string().default('Please bring your national ID and your practising licence.'),
    }),
    async run(context, { expertId, address, note }) {
      const { reviewer, target } = await openReview(context, expertId);
      const scheduledAt = `${getDayKey(addMilliseconds(new Date(), 3 * DAY_MS))}T10:00:00+03:00`;
      await reviewer.callFunction('reviewExpert', {
        ...target,
        decision: 'inPerson',
        scheduledAt,
        address,
        note,
      });
    },
  }),

  rejectExpert: defineAction({
    form: { section: SECTION, title: 'Reject' },
    input: z.object({
      expertId: expertIdField,
      note: z.string().default('We could not read your certificate. Please upload a sharper photo of it.'),
    }),
    async run(context, { expertId, note }) {
      const { reviewer, target } = await openReview(context, expertId);
      await reviewer.callFunction('reviewExpert', { ...target, decision: 'rejected', note });
    },
  }),
};
