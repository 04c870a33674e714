import { parseOrThrow } from '@gwiji/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { callFunction } from '../../lib/api/callables';
import { saveExpertSettings, saveSlots } from '../../lib/api/experts';
import { playHapticFeedback } from '../../lib/haptics';
import { pickEditedSettings } from '../../lib/profile/profileChanges';
import {
  getEditedValues,
  PROFILE_DRAFT_KEY,
  profileFormSchema,
  type ProfileFormValues,
} from '../../lib/profile/profileForm';
import { useSession } from '../app/useSession';
import { useAsyncAction } from '../common/useAsyncAction';

/** `submission` starts a review. `saving` writes the unreviewed fields and keeps the status. */
export function useProfileSubmission(getValues: () => ProfileFormValues, savedValues: ProfileFormValues) {
  const { firebase, expertId, drafts } = useSession();
  const navigation = useNavigation();

  async function leaveEditor(routeName: 'Verification' | 'Profile'): Promise<void> {
    await drafts.deleteValue(PROFILE_DRAFT_KEY);
    playHapticFeedback('success');
    // The expert may have left during the request, and `popTo` would then replace the current screen.
    if (navigation.isFocused()) navigation.dispatch(StackActions.popTo(routeName));
  }

  const submission = useAsyncAction(async () => {
    await callFunction(firebase, 'submitProfile', parseOrThrow(profileFormSchema, getValues()));
    await leaveEditor('Verification');
  });

  const saving = useAsyncAction(async () => {
    const profile = parseOrThrow(profileFormSchema, getValues());
    const editedValues = getEditedValues(getValues(), savedValues);
    await saveExpertSettings(firebase, expertId, pickEditedSettings(profile, editedValues));
    if (editedValues.slots) await saveSlots(firebase, expertId, profile.slots);
    await leaveEditor('Profile');
  });

  return { submission, saving };
}
