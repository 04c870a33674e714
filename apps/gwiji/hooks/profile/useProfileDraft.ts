import { useEffect, useState } from 'react';
import { logFailure } from '../../lib/errors';
import {
  buildProfileFormValues,
  PROFILE_DRAFT_KEY,
  type ProfileDraft,
  type ProfileFormValues,
} from '../../lib/profile/profileForm';
import { useExpert, useSession } from '../app/useSession';
import type { LoadState } from '../common/useLiveList';
import { useCredentials, useSlots } from './useExpertData';

export interface ProfileEditorInput {
  savedValues: ProfileFormValues;
  draft: ProfileDraft | null;
}

/** Loads the saved profile and the draft on this device. `input` is null until both are known. */
export function useProfileDraft(): LoadState & { input: ProfileEditorInput | null } {
  const { drafts } = useSession();
  const expert = useExpert();
  const credentials = useCredentials();
  const slots = useSlots();
  const [isNewProfile] = useState(expert.status === 'draft');
  const [draft, setDraft] = useState<ProfileDraft | null>();

  useEffect(() => {
    void drafts
      .getValue<ProfileDraft>(PROFILE_DRAFT_KEY)
      .catch(logFailure('Loading the profile draft'))
      .then((storedDraft) => setDraft(storedDraft ?? null));
  }, [drafts]);

  // A submission replaces both lists, so editing starts only from the server's current version.
  const areListsCurrent = isNewProfile || (credentials.isLive && slots.isLive);
  return {
    input:
      draft !== undefined && areListsCurrent
        ? { draft, savedValues: buildProfileFormValues(expert, credentials.items ?? [], slots.items ?? []) }
        : null,
    errorCode: areListsCurrent ? null : (credentials.errorCode ?? slots.errorCode),
    retryNow() {
      credentials.retryNow();
      slots.retryNow();
    },
  };
}
