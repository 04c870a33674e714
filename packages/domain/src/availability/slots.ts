import { z } from 'zod';
import { toEastAfricaTime, type ParseResult } from '../common';

export const MINUTES_PER_DAY = 1_440;
export const DAYS_PER_WEEK = 7;
export const MAX_SLOT_COUNT = 42;

/** A weekly opening range in East Africa Time. */
export interface AvailabilitySlot {
  /** 0 is Sunday. */
  weekday: number;
  /** Inclusive. */
  startMinute: number;
  /** Exclusive; at most 1440. */
  endMinute: number;
}

export interface StoredSlot extends AvailabilitySlot {
  id: string;
  expertId: string;
}

const slotSchema = z
  .object({
    weekday: z
      .int()
      .min(0)
      .max(DAYS_PER_WEEK - 1),
    startMinute: z.int().min(0),
    endMinute: z.int().max(MINUTES_PER_DAY),
  })
  .refine((slot) => slot.startMinute < slot.endMinute, 'slotEmpty');

export const slotsSchema = z.array(slotSchema).max(MAX_SLOT_COUNT, 'tooManySlots');

export const ALWAYS_OPEN_SLOTS: AvailabilitySlot[] = Array.from({ length: DAYS_PER_WEEK }, (_, weekday) => ({
  weekday,
  startMinute: 0,
  endMinute: MINUTES_PER_DAY,
}));

/** Slot ids are positional, so the rules can limit their number and a client can replace a schedule unread. */
export function getSlotId(expertId: string, index: number): string {
  return `${expertId}_${index}`;
}

export function findSlot(
  slots: AvailabilitySlot[],
  weekday: number,
  minute: number,
): AvailabilitySlot | undefined {
  return slots.find(
    (slot) => slot.weekday === weekday && slot.startMinute <= minute && minute < slot.endMinute,
  );
}

export function findSlotAt(slots: AvailabilitySlot[], instant: Date): AvailabilitySlot | undefined {
  const time = toEastAfricaTime(instant);
  return findSlot(slots, time.day(), time.hour() * 60 + time.minute());
}

export function isWithinAvailability(slots: AvailabilitySlot[], instant: Date): boolean {
  return findSlotAt(slots, instant) !== undefined;
}

/** Sorts `slots` and joins those that overlap or touch on the same weekday. */
export function mergeSlots(slots: AvailabilitySlot[]): AvailabilitySlot[] {
  const sortedSlots = [...slots].sort(
    (left, right) => left.weekday - right.weekday || left.startMinute - right.startMinute,
  );
  const mergedSlots: AvailabilitySlot[] = [];
  for (const { weekday, startMinute, endMinute } of sortedSlots) {
    const previousSlot = mergedSlots.at(-1);
    if (previousSlot?.weekday === weekday && startMinute <= previousSlot.endMinute) {
      previousSlot.endMinute = Math.max(previousSlot.endMinute, endMinute);
    } else {
      mergedSlots.push({ weekday, startMinute, endMinute });
    }
  }
  return mergedSlots;
}

function splitAtMidnight({ weekday, startMinute, endMinute }: AvailabilitySlot): AvailabilitySlot[] {
  if (startMinute < endMinute) return [{ weekday, startMinute, endMinute }];
  return [
    { weekday, startMinute, endMinute: MINUTES_PER_DAY },
    { weekday: (weekday + 1) % DAYS_PER_WEEK, startMinute: 0, endMinute },
  ].filter((slot) => slot.startMinute < slot.endMinute);
}

/** Hours as entered in the editor. An `endMinute` below `startMinute` is on the next day. */
export interface OpeningHours {
  weekdays: number[];
  startMinute: number;
  endMinute: number;
}

export function addOpeningHours(
  slots: AvailabilitySlot[],
  { weekdays, startMinute, endMinute }: OpeningHours,
): ParseResult<AvailabilitySlot[]> {
  if (weekdays.length === 0) return { ok: false, errorCode: 'weekdayRequired' };
  if (startMinute === endMinute) return { ok: false, errorCode: 'slotEmpty' };
  const addedSlots = weekdays.flatMap((weekday) => splitAtMidnight({ weekday, startMinute, endMinute }));
  const value = mergeSlots([...slots, ...addedSlots]);
  return value.length > MAX_SLOT_COUNT ? { ok: false, errorCode: 'tooManySlots' } : { ok: true, value };
}
