import { expect, it } from 'vitest';
import { writeSampleMembers } from '../../dev/seed/sampleMembers';
import { createGroupFixture } from '../support/groups';
import { START_TIME } from '../support/testServices';

const MEMBER_COUNT = 500;
const OUTCOME_CYCLE = ['failed', 'timeoutAfterSuccess', ...Array(48).fill('completed')];

it('settles 500 renewals on one day although 10 fail and 10 time out', { timeout: 600_000 }, async () => {
  const fixture = await createGroupFixture({ memberCap: MEMBER_COUNT });
  const { services, expertId, groupId } = fixture;
  await writeSampleMembers(services, { groupId, seatCount: MEMBER_COUNT, getAcceptedAt: () => START_TIME });
  for (let index = 0; index < MEMBER_COUNT; index += 1)
    services.paymentsGateway.queueOutcome(expertId, OUTCOME_CYCLE[index % OUTCOME_CYCLE.length]);

  await fixture.processDeadlinesAt('2027-02-04T00:00:00+03:00');
  await fixture.processDeadlinesAt('2027-02-04T00:05:00+03:00');
  await fixture.processDeadlinesAt('2027-02-05T00:00:00+03:00');

  expect(fixture.getGatewayRecords('credit')).toHaveLength(500);
  expect(await fixture.getBalanceTzs()).toBe(490 * 4_250);
  expect(await fixture.getGroup()).toMatchObject({ activeMemberCount: 490, renewingNetTzs: 490 * 4_250 });
});
