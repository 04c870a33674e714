import { getCallCollection } from '../../../functions/src/calls/calls';
import { defineSelectField } from '../defineAction';
import { listNewestRecords } from './fields';

export const CALL_SECTION = 'Student: calls';

export const callIdField = defineSelectField('Call', async ({ services }, expertId) => {
  const calls = await listNewestRecords(getCallCollection(services.firestore), expertId);
  return calls.map(({ id, studentName, bookedMinutes, state }) => ({
    value: id,
    label: `${studentName} · ${bookedMinutes} min · ${state}`,
  }));
});
