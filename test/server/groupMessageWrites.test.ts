import { expect, it } from 'vitest';
import { writeSampleMembers } from '../../dev/seed/sampleMembers';
import { createGroupFunctions } from '../../functions/src/groups/functions';
import { createGroupFixture } from '../support/groups';
import { START_TIME } from '../support/testServices';

/** Returns the paths of the top-level and group documents whose last write is at or after `writeTime`. */
async function listWrittenPaths(firestore, groupId, writeTime) {
  const collections = [
    ...(await firestore.listCollections()),
    ...(await firestore.doc(`groups/${groupId}`).listCollections()),
  ];
  const snapshots = await Promise.all(collections.map((collection) => collection.select().get()));
  return snapshots
    .flatMap(({ docs }) => docs)
    .filter(({ updateTime }) => updateTime >= writeTime)
    .map(({ ref }) => ref.path);
}

it.each([2, 500])(
  'writes only the message and the group for one message to %i members',
  async (seatCount) => {
    const { services, expertId, groupId, addMessage } = await createGroupFixture({ memberCap: 500 });
    await writeSampleMembers(services, { groupId, seatCount, getAcceptedAt: () => START_TIME });
    const triggers = createGroupFunctions(services);
    const { id } = await addMessage({ senderId: expertId });
    const data = await services.firestore.doc(`groups/${groupId}/messages/${id}`).get();

    await triggers.syncGroupOnMessageCreate.run({ params: { groupId }, data });
    await triggers.syncGroupOnCursorWrite.run({ params: { groupId, readerId: 'member' } });

    expect(await listWrittenPaths(services.firestore, groupId, data.createTime)).toEqual([
      `groups/${groupId}`,
      data.ref.path,
    ]);
  },
);
