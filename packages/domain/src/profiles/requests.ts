import { z } from 'zod';
import { slotsSchema } from '../availability';
import { createTextSchema, documentIdSchema, toEastAfricaTime, type IntegerRange } from '../common';
import { objectPathSchema } from '../media';
import { DISCIPLINES } from './disciplines';
import { ratesSchema } from './rates';

export const MAX_NAME_LENGTH = 80;
export const MAX_BIO_LENGTH = 1_000;
export const MAX_REASON_LENGTH = 500;
export const MIN_CREDENTIAL_YEAR = 1950;
export const DISCIPLINE_COUNT: IntegerRange = { min: 1, max: 5 };
export const CREDENTIAL_COUNT: IntegerRange = { min: 1, max: 10 };

export const reasonSchema = createTextSchema(MAX_REASON_LENGTH, {
  empty: 'reasonRequired',
  tooLong: 'reasonTooLong',
});

const documentPathSchema = z.string('documentRequired').min(1, 'documentRequired').pipe(objectPathSchema);

export const credentialSchema = z.object({
  title: createTextSchema(MAX_NAME_LENGTH, { empty: 'credentialTitleRequired', tooLong: 'nameTooLong' }),
  institution: createTextSchema(MAX_NAME_LENGTH, { empty: 'institutionRequired', tooLong: 'nameTooLong' }),
  year: z
    .int('yearOutOfRange')
    .refine(
      (year) => year >= MIN_CREDENTIAL_YEAR && year <= toEastAfricaTime(new Date()).year(),
      'yearOutOfRange',
    ),
  documentUrl: documentPathSchema,
});

export function createCredentialListSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z
    .array(itemSchema)
    .min(CREDENTIAL_COUNT.min, 'credentialCountOutOfRange')
    .max(CREDENTIAL_COUNT.max, 'credentialCountOutOfRange');
}

export const submitProfileRequestSchema = z.object({
  displayName: createTextSchema(MAX_NAME_LENGTH, { empty: 'nameRequired', tooLong: 'nameTooLong' }),
  photoUrl: objectPathSchema.nullable(),
  bio: createTextSchema(MAX_BIO_LENGTH, { empty: 'bioRequired', tooLong: 'bioTooLong' }),
  disciplines: z
    .array(z.enum(DISCIPLINES))
    .min(DISCIPLINE_COUNT.min, 'disciplineCountOutOfRange')
    .max(DISCIPLINE_COUNT.max, 'disciplineCountOutOfRange')
    .transform((disciplines) => [...new Set(disciplines)]),
  regulated: z.boolean(),
  credentials: createCredentialListSchema(credentialSchema),
  identityDocumentUrl: documentPathSchema,
  ...ratesSchema.shape,
  slots: slotsSchema,
});
export type SubmitProfileRequest = z.output<typeof submitProfileRequestSchema>;

const reviewTargetSchema = z.object({
  expertId: documentIdSchema,
  profileRevision: z.int().min(1),
  note: reasonSchema.optional(),
});

export const reviewExpertRequestSchema = z.discriminatedUnion('decision', [
  reviewTargetSchema.extend({ decision: z.literal('verified') }),
  reviewTargetSchema.extend({ decision: z.literal('rejected'), note: reasonSchema }),
  reviewTargetSchema.extend({
    decision: z.literal('inPerson'),
    scheduledAt: z.iso.datetime({ offset: true }),
    address: z.string().trim().min(1).max(MAX_REASON_LENGTH),
  }),
]);
export type ReviewExpertRequest = z.output<typeof reviewExpertRequestSchema>;

export interface ProfileCallables {
  submitProfile: { request: SubmitProfileRequest; response: void };
  reviewExpert: { request: ReviewExpertRequest; response: void };
}
