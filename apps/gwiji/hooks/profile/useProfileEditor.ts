import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { logFailure } from '../../lib/errors';
import { classifyChange, isReviewRequired } from '../../lib/profile/profileChanges';
import {
  applyProfileDraft,
  getEditedValues,
  PROFILE_DRAFT_KEY,
  PROFILE_STEPS,
  profileFormSchema,
  type ProfileDraft,
  type ProfileFormValues,
} from '../../lib/profile/profileForm';
import { useExpert, useSession } from '../app/useSession';
import type { ProfileEditorInput } from './useProfileDraft';
import { useProfileSubmission } from './useProfileSubmission';

export function useProfileEditor({ draft, savedValues: currentSavedValues }: ProfileEditorInput) {
  const { drafts } = useSession();
  const { status } = useExpert();
  const [savedValues] = useState(currentSavedValues);
  const [stepIndex, setStepIndex] = useState(draft?.stepIndex ?? 0);
  const form = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: draft ? applyProfileDraft(savedValues, draft) : savedValues,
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
        baseValues: savedValues,
      };
      drafts.setValue(PROFILE_DRAFT_KEY, nextDraft).catch(logFailure('Saving the profile draft'));
    }
    saveDraft();
    return form.subscribe({ formState: { values: true }, callback: saveDraft });
  }, [drafts, form, savedValues, stepIndex]);

  const { submission, saving } = useProfileSubmission(form.getValues, savedValues);
  const change = useWatch({
    control: form.control,
    compute: (values: ProfileFormValues) => classifyChange(getEditedValues(values, savedValues)),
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
    isValid,
    isEdited: change !== 'none',
    needsReview: isReviewRequired(status, change),
    discardEdits: () => form.reset(savedValues),
    submission,
    saving,
  };
}

export type ProfileEditorState = ReturnType<typeof useProfileEditor>;
