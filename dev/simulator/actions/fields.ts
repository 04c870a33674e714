import { getStudentCollection } from '../../../functions/src/payments/students';
import { getExpertCollection } from '../../../functions/src/profiles/experts';
import { getThreadCollection } from '../../../functions/src/threads/threads';
import { defineSelectField } from '../defineAction';

export const MAX_OPTION_COUNT = 30;

export const expertIdField = defineSelectField('Expert', async ({ services }) => {
  const { docs } = await getExpertCollection(services.firestore)
    .orderBy('createdAt', 'desc')
    .limit(MAX_OPTION_COUNT)
    .get();
  return docs.map((snapshot) => {
    const { id, displayName, status } = snapshot.data();
    return { value: id, label: `${displayName || 'New expert'} · ${status}` };
  });
});

export const studentIdField = defineSelectField('Student', async ({ services }) => {
  const { docs } = await getStudentCollection(services.firestore).limit(MAX_OPTION_COUNT).get();
  return docs.map((snapshot) => ({ value: snapshot.id, label: snapshot.data().displayName }));
}).default('sample-neema');

export const threadIdField = defineSelectField('Thread', async ({ services }, expertId) => {
  const threadQuery = getThreadCollection(services.firestore)
    .where('expertId', '==', expertId)
    .orderBy('createdAt', 'desc');
  const { docs } = await threadQuery.limit(MAX_OPTION_COUNT).get();
  return docs.map((snapshot) => {
    const { id, studentName, state } = snapshot.data();
    return { value: id, label: `${studentName} · ${state}` };
  });
});
