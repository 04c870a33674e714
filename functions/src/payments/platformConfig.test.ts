import { describe, expect, it } from 'vitest';
import { createVerifiedExpert } from '../../../test/support/experts';
import { createGroupFixture } from '../../../test/support/groups';
import { createPaidQuestion } from '../../../test/support/questions';
import { createTestServices } from '../../../test/support/testServices';

describe('an invalid config/platform', () => {
  it.each(['15%', null, 0.15, -1_500, 15_000])(
    'stops a purchase before the charge with feeBasisPoints %j',
    async (feeBasisPoints) => {
      const services = createTestServices();
      const expertId = await createVerifiedExpert(services);
      await services.firestore.doc('config/platform').set({ feeBasisPoints });

      const result = await createPaidQuestion(services, expertId).catch(String);

      expect(services.paymentsGateway.getRecords(expertId)).toEqual([]);
      expect(result).toContain('feeBasisPoints');
    },
  );

  it('only delays a renewal until it is corrected', async () => {
    const fixture = await createGroupFixture();
    const { studentId } = await fixture.addMember();
    const configReference = fixture.services.firestore.doc('config/platform');
    await configReference.set({ feeBasisPoints: '15%' });
    await fixture.processDeadlinesAt('2027-02-04T00:00:00+03:00');

    await configReference.set({ feeBasisPoints: 1_500 });
    await fixture.processDeadlinesAt('2027-02-04T09:00:00+03:00');

    expect((await fixture.getMembership(studentId)).paidMonthCount).toBe(2);
  });
});
