import type { Call } from '@gwiji/domain';
import { processDueRecords } from '../deadlines/dueRecords';
import type { ServerServices } from '../services/serverServices';
import { getCallCollection } from './calls';
import { changeCall } from './changeCall';

/** Settles each call that no request has settled since its deadline. */
export function settleDueCalls(services: ServerServices): Promise<void> {
  return processDueRecords<Call>({
    query: getCallCollection(services.firestore),
    deadlineField: 'deadlineAt',
    now: services.clock.getNow(),
    async processRecord({ id, expertId }) {
      await changeCall(services, expertId, id, (_context, call) => ({ call }));
    },
  });
}
