import { parseOrThrow } from '@gwiji/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { callFunction } from '../../lib/api/callables';
import { logFailure } from '../../lib/errors';
import { playHapticFeedback } from '../../lib/haptics';
import {
  getEditedValues,
  PROFILE_DRAFT_KEY,
  PROFILE_STEPS,
  profileFormSchema,
  type ProfileDraft,
} from '../../lib/profile/profileForm';
import { useSession } from '../app/useSession';
import { useAsyncAction } from '../common/useAsyncAction';
import type { ProfileEditorInput } from './useProfileDraft';

export function useProfileEditor(
  { draft, savedValues: currentSavedValues }: ProfileEditorInput,
  onSubmitted: () => void,
) {
  const { firebase, drafts } = useSession();
  const [savedValues] = useState(currentSavedValues);
  const [stepIndex, setStepIndex] = useState(draft.stepIndex);
  const form = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: { ...savedValues, ...draft.editedValues },
    mode: 'onChange',
  });
  const { errors, isValid } = form.formState;
  const step = PROFILE_STEPS[stepIndex] ?? PROFILE_STEPS[0];
  const isLastStep = stepIndex === PROFILE_STEPS.length - 1;

  useEffect(() => {
    function saveDraft(): void {
      const nextDraft: ProfileDraft = {
        stepIndex,
        editedValues: getEditedValues(form.getValues(), savedValues),
      };
      drafts.setValue(PROFILE_DRAFT_KEY, nextDraft).catch(logFailure('Saving the profile draft'));
    }
    saveDraft();
    return form.subscribe({ formState: { values: true }, callback: saveDraft });
  }, [drafts, form, savedValues, stepIndex]);

  const submission = useAsyncAction(async () => {
    await callFunction(firebase, 'submitProfile', parseOrThrow(profileFormSchema, form.getValues()));
    await drafts.deleteValue(PROFILE_DRAFT_KEY);
    playHapticFeedback('success');
    onSubmitted();
  });

  async function openNextStep(): Promise<void> {
    if (await form.trigger(step.fieldNames, { shouldFocus: true })) setStepIndex(stepIndex + 1);
  }

  return {
    form,
    stepName: step.name,
    stepIndex,
    stepCount: PROFILE_STEPS.length,
    isLastStep,
    hasErrors: isLastStep ? !isValid : step.fieldNames.some((name) => errors[name]),
    openNextStep,
    openPreviousStep: () => setStepIndex(stepIndex - 1),
    submission,
  };
}
