import { z } from 'zod';
import {
  amountInputSchema,
  createRangeSchema,
  createTextSchema,
  wholeNumberInputSchema,
  type IntegerRange,
} from '../common';
import { MAX_NAME_LENGTH } from '../profiles';

/** Archived groups do not count. */
export const MAX_GROUP_COUNT = 20;
export const MAX_GROUP_DESCRIPTION_LENGTH = 1_000;
export const GROUP_PRICE_TZS: IntegerRange = { min: 1_000, max: 1_000_000 };
export const MEMBER_CAP: IntegerRange = { min: 2, max: 500 };

export const GROUP_ICONS = [
  'study',
  'health',
  'science',
  'law',
  'engineering',
  'mathematics',
  'computing',
  'languages',
  'business',
  'agriculture',
] as const;
export type GroupIcon = (typeof GROUP_ICONS)[number];

export const groupDetailsSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH, { empty: 'groupNameRequired', tooLong: 'nameTooLong' }),
  subject: createTextSchema(MAX_NAME_LENGTH, { empty: 'groupSubjectRequired', tooLong: 'nameTooLong' }),
  description: createTextSchema(MAX_GROUP_DESCRIPTION_LENGTH, {
    empty: 'groupDescriptionRequired',
    tooLong: 'groupDescriptionTooLong',
  }),
  icon: z.enum(GROUP_ICONS).default('study'),
  monthlyPriceTzs: createRangeSchema(GROUP_PRICE_TZS, 'groupPriceOutOfRange'),
  memberCap: createRangeSchema(MEMBER_CAP, 'memberCapOutOfRange'),
});
export type GroupDetails = z.output<typeof groupDetailsSchema>;

/** The member cap of a group in which `occupiedSeatCount` seats are in use. */
export function createMemberCapSchema(occupiedSeatCount: number) {
  return groupDetailsSchema.shape.memberCap.min(occupiedSeatCount, 'memberCapBelowOccupancy');
}

/** Parses group details from form text. */
export function createGroupInputSchema(occupiedSeatCount: number) {
  return groupDetailsSchema.extend({
    monthlyPriceTzs: amountInputSchema.pipe(groupDetailsSchema.shape.monthlyPriceTzs),
    memberCap: wholeNumberInputSchema.pipe(createMemberCapSchema(occupiedSeatCount)),
  });
}
export type GroupInput = z.input<ReturnType<typeof createGroupInputSchema>>;
