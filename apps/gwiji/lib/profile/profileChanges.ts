import type { ExpertSettings, ExpertStatus, SubmitProfileRequest } from '@gwiji/domain';
import type { ProfileFormValues } from './profileForm';

const SETTING_NAMES = [
  'photoUrl',
  'bio',
  'messageRateTzs',
  'callRatePerMinTzs',
  'minCallMinutes',
] as const satisfies (keyof ExpertSettings)[];

/** The fields that the expert writes directly. Only `submitProfile` writes the others. */
const UNREVIEWED_FIELD_NAMES: string[] = [...SETTING_NAMES, 'slots'];

export type ProfileChange = 'none' | 'unreviewed' | 'reviewed';

export function classifyChange(editedValues: Partial<ProfileFormValues>): ProfileChange {
  const editedNames = Object.keys(editedValues);
  if (editedNames.length === 0) return 'none';
  return editedNames.every((name) => UNREVIEWED_FIELD_NAMES.includes(name)) ? 'unreviewed' : 'reviewed';
}

export function pickEditedSettings(
  profile: SubmitProfileRequest,
  editedValues: Partial<ProfileFormValues>,
): Partial<ExpertSettings> {
  const editedNames = SETTING_NAMES.filter((name) => name in editedValues);
  return Object.fromEntries(editedNames.map((name) => [name, profile[name]]));
}

/** A rejected profile is resubmitted whatever changed, because its photo or bio can be the reason. */
export function isReviewRequired(status: ExpertStatus, change: ProfileChange): boolean {
  return status === 'draft' || status === 'rejected' || change === 'reviewed';
}
