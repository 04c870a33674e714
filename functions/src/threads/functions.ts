import {
  askQuestionRequestSchema,
  closeThreadRequestSchema,
  declineQuestionRequestSchema,
  type ThreadCallables,
} from '@gwiji/domain';
import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import { defineCallable, type FeatureFunctions } from '../runtime/callable';
import type { ServerServices } from '../services/serverServices';
import { askQuestion } from './askQuestion';
import { closeThread } from './closeThread';
import { declineQuestion } from './declineQuestion';
import { syncReceipts } from './syncReceipts';
import { syncThreadSummary } from './syncThreadSummary';

export function createThreadFunctions(services: ServerServices) {
  return {
    askQuestion: defineCallable(services, {
      roles: ['student'],
      schema: askQuestionRequestSchema,
      secretNames: ['PAYMENTS_SECRET'],
      handler: askQuestion,
    }),
    declineQuestion: defineCallable(services, {
      roles: ['expert'],
      schema: declineQuestionRequestSchema,
      secretNames: ['PAYMENTS_SECRET'],
      handler: declineQuestion,
    }),
    closeThread: defineCallable(services, {
      roles: ['expert'],
      schema: closeThreadRequestSchema,
      handler: closeThread,
    }),
    syncThreadOnMessageCreate: onDocumentCreated(
      { ...services.getFunctionOptions(), document: 'threads/{threadId}/messages/{messageId}', retry: true },
      ({ params }) => syncThreadSummary(services, params.threadId),
    ),
    syncThreadOnCursorWrite: onDocumentWritten(
      {
        ...services.getFunctionOptions(),
        document: 'threads/{threadId}/readCursors/{readerId}',
        retry: true,
      },
      async ({ params }) => {
        await syncReceipts(services, params.threadId, params.readerId);
        await syncThreadSummary(services, params.threadId);
      },
    ),
  } satisfies FeatureFunctions<ThreadCallables>;
}
