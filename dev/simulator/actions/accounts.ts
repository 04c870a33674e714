import { decodeDocument, type AbuseReport } from '@gwiji/domain';
import { collection, getDocsFromServer, query, where } from 'firebase/firestore';
import { z } from 'zod';
import { defineAction } from '../defineAction';
import { expertIdField } from './fields';

export const accountActions = {
  listAbuseReports: defineAction({
    form: { section: 'Reviewer', title: 'Show the reports by this expert' },
    input: z.object({ expertId: expertIdField }),
    async run(context, { expertId }) {
      const { firestore } = await context.getClient('sample-reviewer', 'reviewer');
      const { docs } = await getDocsFromServer(
        query(collection(firestore, 'abuseReports'), where('expertId', '==', expertId)),
      );
      return docs.map((snapshot) => decodeDocument<AbuseReport>(snapshot.id, snapshot.data()));
    },
  }),

  deleteAccount: defineAction({
    form: { section: 'Sign-in', title: 'Delete the account from another device' },
    input: z.object({ expertId: expertIdField }),
    async run(context, { expertId }) {
      const expert = await context.getClient(expertId, 'expert');
      await expert.callFunction('deleteAccount', { expectedForfeitedTzs: 0 });
    },
  }),

  hasMediaObject: defineAction({
    input: z.object({ objectPath: z.string() }),
    run: ({ services }, { objectPath }) => services.mediaStore.hasObject(objectPath),
  }),
};
