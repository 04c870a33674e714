import { randomUUID } from 'node:crypto';
import {
  calculateNetTzs,
  calculatePaidPeriod,
  createNameIndex,
  getMembershipId,
  getOccupiedSeatCount,
} from '@gwiji/domain';
import { getGroup } from '../../functions/src/groups/groups';
import { saveMembership } from '../../functions/src/groups/memberships';
import { getPlatformConfig } from '../../functions/src/payments/platformConfig';
import { getStudentCollection } from '../../functions/src/payments/students';
import { runTransaction, type TransactionContext } from '../../functions/src/runtime/transaction';
import type { ServerServices } from '../../functions/src/services/serverServices';

const BATCH_SIZE = 100;

// The lengths are coprime and their product exceeds the largest member cap, so every name is distinct.
const FIRST_NAMES = (
  'Agnes Amani Bahati Charles Dorcas Emmanuel Faraja Gloria Hamisi Halima Imani Jabiri ' +
  'Khadija Lulu Mariam Musa Nuru Omari Pendo Rashidi Salma Tumaini Yusufu'
).split(' ');
const LAST_NAMES = (
  'Bakari Chacha Hassan Kavishe Komba Lyimo Mahenge Makame Marwa Mbwambo Mfinanga ' +
  'Mollel Msuya Mtui Mwakalinga Mwita Ng’wandu Njau Nyoni Shayo Temba Urio'
).split(' ');

export function getSampleName(index: number): string {
  return `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]}`;
}

interface SampleMembers {
  groupId: string;
  /** The number of occupied seats to reach; the member cap limits it. */
  seatCount: number;
  getAcceptedAt(seatIndex: number): Date;
}

/** Returns whether another batch is needed. */
async function writeMemberBatch(
  context: TransactionContext,
  { groupId, seatCount, getAcceptedAt }: SampleMembers,
): Promise<boolean> {
  const [group, { feeBasisPoints }] = await Promise.all([
    getGroup(context, groupId),
    getPlatformConfig(context),
  ]);
  const startIndex = getOccupiedSeatCount(group);
  const endIndex = Math.min(seatCount, group.memberCap, startIndex + BATCH_SIZE);

  for (let seatIndex = startIndex; seatIndex < endIndex; seatIndex += 1) {
    const studentId = `student-${randomUUID()}`;
    const studentName = getSampleName(seatIndex);
    const acceptedAt = getAcceptedAt(seatIndex);
    context.transaction.create(getStudentCollection(context.firestore).doc(studentId), {
      id: studentId,
      displayName: studentName,
      photoUrl: null,
    });
    saveMembership(context, undefined, {
      id: getMembershipId(groupId, studentId),
      groupId,
      expertId: group.expertId,
      studentId,
      studentName,
      studentPhotoUrl: null,
      ...createNameIndex(studentName),
      ...calculatePaidPeriod(acceptedAt, 1),
      state: 'active',
      renewalState: 'scheduled',
      endReason: null,
      priceTzs: group.monthlyPriceTzs,
      netTzs: calculateNetTzs(group.monthlyPriceTzs, feeBasisPoints),
      paymentId: `sample-${studentId}`,
      requestedAt: acceptedAt,
      responseDeadlineAt: acceptedAt,
    });
  }
  return endIndex === startIndex + BATCH_SIZE;
}

/** Adds active members in bulk. Their first month has no payment or ledger row; their renewals are real. */
export async function writeSampleMembers(services: ServerServices, members: SampleMembers): Promise<void> {
  let hasMore = true;
  while (hasMore) hasMore = await runTransaction(services, (context) => writeMemberBatch(context, members));
}
