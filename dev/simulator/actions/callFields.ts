import { getCallCollection } from '../../../functions/src/calls/calls';
import { defineSelectField } from '../defineAction';
import { MAX_OPTION_COUNT } from './fields';

export const CALL_SECTION = 'Student: calls';

export const callIdField = defineSelectField('Call', async ({ services }, expertId) => {
  const { docs } = await getCallCollection(services.firestore)
    .where('expertId', '==', expertId)
    .orderBy('createdAt', 'desc')
    .limit(MAX_OPTION_COUNT)
    .get();
  return docs.map((snapshot) => {
    const { id, studentName, bookedMinutes, state } = snapshot.data();
    return { value: id, label: `${studentName} · ${bookedMinutes} min · ${state}` };
  });
});
