import { randomUUID } from 'node:crypto';
import { getMembershipId } from '@gwiji/domain';
import { processDeadlines } from '../../functions/src/deadlines/processDeadlines';
import { createGroup } from '../../functions/src/groups/createGroup';
import { requestMembership } from '../../functions/src/groups/requestMembership';
import { respondToMemberships } from '../../functions/src/groups/respondToMemberships';
import { createVerifiedExpert, getBalanceTzs } from './experts';
import { createStudent } from './students';
import { createTestServices, getDocument } from './testServices';

export const GROUP_DETAILS = {
  name: 'ECG Reading Club',
  subject: 'Cardiology',
  description: 'One tracing a day.',
  icon: 'health',
  monthlyPriceTzs: 5_000,
  memberCap: 10,
};

/** Creates a verified expert with one group at 5,000 a month, and returns operations on that group. */
export async function createGroupFixture(detailOverrides = {}) {
  const services = createTestServices();
  const expertId = await createVerifiedExpert(services);
  const details = { ...GROUP_DETAILS, ...detailOverrides };
  const { groupId } = await createGroup(services, expertId, { requestId: randomUUID(), details });

  /** Has `existingStudentId`, or else a new student, pay and ask to join. */
  async function requestToJoin(existingStudentId = null, requestOverrides = {}) {
    const studentId = existingStudentId ?? (await createStudent(services));
    const request = { requestId: randomUUID(), groupId, expectedPriceTzs: 5_000, ...requestOverrides };
    const { state, paymentId } = await requestMembership(services, studentId, request);
    return { state, paymentId, studentId, membershipId: getMembershipId(groupId, studentId) };
  }

  const answerRequests = (decision, studentIds) =>
    respondToMemberships(services, expertId, { groupId, studentIds, decision });

  return {
    services,
    expertId,
    groupId,
    requestToJoin,
    answerRequests,
    async addMember() {
      const request = await requestToJoin();
      await answerRequests('accept', [request.studentId]);
      return request;
    },
    /** Stores a message one second after the previous event, without running the trigger. */
    async addMessage(fields) {
      services.clock.advanceTime(1_000);
      const sentAt = services.clock.getNow();
      const message = { type: 'text', body: 'Habari', sentAt, deliveredAt: null, readAt: null, ...fields };
      const { id } = await services.firestore.collection(`groups/${groupId}/messages`).add(message);
      return { id, ...message };
    },
    async processDeadlinesAt(instant) {
      services.clock.setNow(instant);
      await processDeadlines(services);
    },
    getGroup: () => getDocument(services, `groups/${groupId}`),
    getMembership: (studentId) => getDocument(services, `memberships/${getMembershipId(groupId, studentId)}`),
    getBalanceTzs: () => getBalanceTzs(services, expertId),
    getGatewayRecords: (operation) => services.paymentsGateway.getRecords(expertId, operation),
  };
}
