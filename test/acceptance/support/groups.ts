import { runAction } from '../../../dev/simulator/client';
import { createDevice } from './device';
import { pressButton, pressTab } from './interactions';

/** Launches the app on the Groups tab of an expert with one group, which `memberIds` and `requesterIds` have paid for. */
export async function launchWithGroup({ memberIds = [], requesterIds = [], seatCount = 0 } = {}) {
  const { expertId } = await runAction('createExpert', {});
  const { groupId } = await runAction('createGroup', { expertId });
  for (const studentId of memberIds) await runAction('addGroupMember', { groupId, studentId });
  for (const studentId of requesterIds) await runAction('requestToJoin', { groupId, studentId });
  if (seatCount > 0) await runAction('fillGroup', { groupId, seatCount });

  const device = await createDevice();
  await device.launchApp(await runAction('createExpertToken', { expertId }));
  await pressTab('Groups');
  return { device, expertId, groupId };
}

export async function openGroupTab(tabName) {
  await pressButton('ECG Reading Club');
  await pressTab(tabName);
}
