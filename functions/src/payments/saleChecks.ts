import {
  DomainError,
  getBlockedStudentId,
  isWithinAvailability,
  type BlockedStudent,
  type Expert,
} from '@gwiji/domain';
import { getExpert } from '../profiles/experts';
import { getSlots } from '../profiles/slots';
import { defineCollection } from '../runtime/collections';
import type { TransactionContext } from '../runtime/transaction';

export const getBlockedStudentCollection = defineCollection<BlockedStudent>('blockedStudents');

interface Sale {
  expertId: string;
  studentId: string;
  /** The instant that must lie inside the expert's availability. */
  startsAt: Date;
}

/** Returns the expert, or throws the reason why the expert takes no new sale from this student. */
export async function getBookableExpert(
  context: TransactionContext,
  { expertId, studentId, startsAt }: Sale,
): Promise<Expert> {
  const blockReference = getBlockedStudentCollection(context.firestore).doc(
    getBlockedStudentId(expertId, studentId),
  );
  const [expert, slots, blockSnapshot] = await Promise.all([
    getExpert(context, expertId),
    getSlots(context, expertId),
    context.transaction.get(blockReference),
  ]);

  if (expert.status !== 'verified') {
    throw new DomainError('expertNotVerified', `Expert ${expertId} does not have status verified.`);
  }
  if (blockSnapshot.exists)
    throw new DomainError('studentBlocked', `Expert ${expertId} has blocked student ${studentId}.`);
  if (expert.bookingsPaused)
    throw new DomainError('bookingsPaused', `Expert ${expertId} has bookingsPaused set.`);
  if (!isWithinAvailability(slots, startsAt)) {
    throw new DomainError(
      'outsideAvailability',
      `Expert ${expertId} has no slot at ${startsAt.toISOString()}.`,
    );
  }
  return expert;
}

export function assertExpectedPrice(priceTzs: number, expectedPriceTzs: number): void {
  if (priceTzs !== expectedPriceTzs) {
    throw new DomainError(
      'priceChanged',
      `The price is ${priceTzs}; expectedPriceTzs is ${expectedPriceTzs}.`,
      { priceTzs },
    );
  }
}
