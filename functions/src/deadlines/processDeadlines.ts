import * as logger from 'firebase-functions/logger';
import { runDueErasures } from '../accounts/accountErasures';
import { settleDueCalls } from '../calls/callDeadlines';
import { processDueMemberships } from '../groups/groupDeadlines';
import { sendDueFallbacks } from '../notifications/sendDueFallbacks';
import { retryDueTransfers } from '../payments/retryDueTransfers';
import type { ServerServices } from '../services/serverServices';
import { expireDueQuestions } from '../threads/expireDueQuestions';

const DEADLINE_TASKS = [
  expireDueQuestions,
  settleDueCalls,
  processDueMemberships,
  retryDueTransfers,
  sendDueFallbacks,
  runDueErasures,
];

/** Handles every record whose deadline has passed. Overlapping runs are safe. */
export async function processDeadlines(services: ServerServices): Promise<void> {
  await Promise.all(
    DEADLINE_TASKS.map((runTask) =>
      runTask(services).catch((error: unknown) =>
        logger.error(`Deadline task ${runTask.name} failed.`, error),
      ),
    ),
  );
}
