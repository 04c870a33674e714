import {
  ALWAYS_OPEN_SLOTS,
  createCredentialListSchema,
  credentialSchema,
  formatInteger,
  ratesInputSchema,
  submitProfileRequestSchema,
  wholeNumberInputSchema,
  type AvailabilitySlot,
  type Credential,
  type Expert,
  type Rates,
  type RatesInput,
} from '@gwiji/domain';
import type { z } from 'zod';

export const PROFILE_DRAFT_KEY = 'profile';

/** The `submitProfile` schema, with its numbers parsed from form text. */
export const profileFormSchema = submitProfileRequestSchema.extend({
  ...ratesInputSchema.shape,
  credentials: createCredentialListSchema(
    credentialSchema.extend({ year: wholeNumberInputSchema.pipe(credentialSchema.shape.year) }),
  ),
});
export type ProfileFormValues = z.input<typeof profileFormSchema>;

export interface ProfileDraft {
  stepIndex: number;
  /** Only edited fields, so a draft never restores an old value over a later change in Settings. */
  editedValues: Partial<ProfileFormValues>;
  /** The saved profile on which the edits were made. */
  baseValues: ProfileFormValues;
}

export const PROFILE_STEPS = [
  { name: 'about', fieldNames: ['photoUrl', 'displayName', 'bio', 'disciplines', 'regulated'] },
  { name: 'credentials', fieldNames: ['credentials', 'identityDocumentUrl'] },
  { name: 'rates', fieldNames: ['messageRateTzs', 'callRatePerMinTzs', 'minCallMinutes'] },
  { name: 'availability', fieldNames: ['slots'] },
] as const satisfies { name: string; fieldNames: (keyof ProfileFormValues)[] }[];

export const EMPTY_CREDENTIAL: ProfileFormValues['credentials'][number] = {
  title: '',
  institution: '',
  year: '',
  documentUrl: '',
};

export function formatRatesInput({ messageRateTzs, callRatePerMinTzs, minCallMinutes }: Rates): RatesInput {
  return {
    messageRateTzs: formatInteger(messageRateTzs),
    callRatePerMinTzs: formatInteger(callRatePerMinTzs),
    minCallMinutes: String(minCallMinutes),
  };
}

export function buildProfileFormValues(
  expert: Expert,
  credentials: Credential[],
  slots: AvailabilitySlot[],
): ProfileFormValues {
  const isNew = expert.status === 'draft';
  return {
    displayName: expert.displayName,
    photoUrl: expert.photoUrl,
    bio: expert.bio,
    disciplines: expert.disciplines,
    regulated: expert.regulated,
    identityDocumentUrl: expert.identityDocumentUrl ?? '',
    credentials: isNew
      ? [EMPTY_CREDENTIAL]
      : credentials.map(({ title, institution, year, documentUrl }) => ({
          title,
          institution,
          year: String(year),
          documentUrl,
        })),
    ...formatRatesInput(expert),
    slots: isNew ? ALWAYS_OPEN_SLOTS : slots,
  };
}

/** Surrounding spaces, and the order in which disciplines were tapped, are not edits. */
function serializeField(values: ProfileFormValues, name: keyof ProfileFormValues): string {
  const fieldValue = name === 'disciplines' ? [...values.disciplines].sort() : values[name];
  return JSON.stringify(fieldValue, (_key, value: unknown) =>
    typeof value === 'string' ? value.trim() : value,
  );
}

export function getEditedValues(
  values: ProfileFormValues,
  savedValues: ProfileFormValues,
): Partial<ProfileFormValues> {
  const editedNames = PROFILE_STEPS.flatMap((step) => step.fieldNames).filter(
    (name) => serializeField(values, name) !== serializeField(savedValues, name),
  );
  return Object.fromEntries(editedNames.map((name) => [name, values[name]]));
}

/** Applies the edits of `draft`, except to the fields that have been saved since it was written. */
export function applyProfileDraft(savedValues: ProfileFormValues, draft: ProfileDraft): ProfileFormValues {
  return { ...savedValues, ...draft.editedValues, ...getEditedValues(savedValues, draft.baseValues) };
}
