import {
  DAYS_PER_WEEK,
  findSlot,
  findSlotAt,
  mergeSlots,
  MINUTES_PER_DAY,
  type AvailabilitySlot,
} from './slots';

export type BookingStatus =
  | { kind: 'paused' }
  | { kind: 'closed' }
  /** `closingMinute` is null when the expert stays open past noon of the next day. */
  | { kind: 'open'; closingMinute: number | null };

export function getBookingStatus(
  bookingsPaused: boolean,
  slots: AvailabilitySlot[],
  now: Date,
): BookingStatus {
  if (bookingsPaused) return { kind: 'paused' };
  const mergedSlots = mergeSlots(slots);
  const currentSlot = findSlotAt(mergedSlots, now);
  if (!currentSlot) return { kind: 'closed' };

  const overnightSlot =
    currentSlot.endMinute === MINUTES_PER_DAY &&
    findSlot(mergedSlots, (currentSlot.weekday + 1) % DAYS_PER_WEEK, 0);
  if (!overnightSlot) return { kind: 'open', closingMinute: currentSlot.endMinute };
  const closesBeforeNoon = overnightSlot.endMinute <= MINUTES_PER_DAY / 2;
  return { kind: 'open', closingMinute: closesBeforeNoon ? overnightSlot.endMinute : null };
}
