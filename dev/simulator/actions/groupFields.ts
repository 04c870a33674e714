import { getGroupCollection } from '../../../functions/src/groups/groups';
import { defineSelectField } from '../defineAction';
import { MAX_OPTION_COUNT, studentIdField } from './fields';

export const GROUP_SECTION = 'Student: groups';

export const groupIdField = defineSelectField('Group', async ({ services }, expertId) => {
  const { docs } = await getGroupCollection(services.firestore)
    .where('expertId', '==', expertId)
    .limit(MAX_OPTION_COUNT)
    .get();
  return docs.map((snapshot) => {
    const { id, name, activeMemberCount, memberCap } = snapshot.data();
    return { value: id, label: `${name} · ${activeMemberCount} of ${memberCap}` };
  });
});

export const memberFields = { groupId: groupIdField, studentId: studentIdField };
