import { contactInputSchema, decodeDocument, signInCodeInputSchema } from '@gwiji/domain';
import { z } from 'zod';
import { getSignInCodeReference } from '../../../functions/src/auth/signInCodes';
import { defineAction } from '../defineAction';
import { findLastCodeMessage } from '../routes/sentMessages';

type StoredDocument = Record<string, unknown>;

export const inspectionActions = {
  getSignInCode: defineAction({
    input: z.object({ contact: contactInputSchema }),
    run: async ({ sentMessages }, { contact }) =>
      signInCodeInputSchema.parse(findLastCodeMessage(sentMessages, contact.address)?.text),
  }),

  expireSignInCode: defineAction({
    form: { section: 'Sign-in', title: 'Expire the code' },
    input: z.object({ contact: contactInputSchema }),
    async run({ services }, { contact }) {
      await getSignInCodeReference(services, contact).update({
        codeExpiresAt: new Date(),
        resendAllowedAt: new Date(),
      });
    },
  }),

  getDocument: defineAction({
    input: z.object({ path: z.string() }),
    async run({ services }, { path }) {
      const snapshot = await services.firestore.doc(path).get();
      const fields = snapshot.data();
      return fields ? decodeDocument<StoredDocument>(snapshot.id, fields) : null;
    },
  }),

  /** Lists a collection; `expertId` restricts it to one expert's documents. */
  listDocuments: defineAction({
    input: z.object({ path: z.string(), expertId: z.string().optional() }),
    async run({ services }, { path, expertId }) {
      const collection = services.firestore.collection(path);
      const { docs } = await (expertId ? collection.where('expertId', '==', expertId) : collection).get();
      return docs.map((snapshot) => decodeDocument<StoredDocument>(snapshot.id, snapshot.data()));
    },
  }),
};
