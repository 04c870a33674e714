import { getGroupCollection } from '../../../functions/src/groups/groups';
import { defineSelectField } from '../defineAction';
import { listNewestRecords, studentIdField } from './fields';

export const GROUP_SECTION = 'Student: groups';

export const groupIdField = defineSelectField('Group', async ({ services }, expertId) => {
  const groups = await listNewestRecords(getGroupCollection(services.firestore), expertId);
  return groups.map(({ id, name, activeMemberCount, memberCap }) => ({
    value: id,
    label: `${name} · ${activeMemberCount} of ${memberCap}`,
  }));
});

export const memberFields = { groupId: groupIdField, studentId: studentIdField };
