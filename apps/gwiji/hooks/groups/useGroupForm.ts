import {
  createGroupInputSchema,
  formatInteger,
  getOccupiedSeatCount,
  MAX_GROUP_COUNT,
  type ErrorCode,
  type Group,
  type GroupDetails,
  type GroupInput,
} from '@gwiji/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { callFunction } from '../../lib/api/callables';
import { playHapticFeedback } from '../../lib/haptics';
import { useExpert, useSession } from '../app/useSession';
import { useAsyncAction } from '../common/useAsyncAction';
import { useGroups } from './useGroups';

const NEW_GROUP_DETAILS: GroupDetails = {
  name: '',
  subject: '',
  description: '',
  icon: 'study',
  monthlyPriceTzs: 5_000,
  memberCap: 50,
};

function formatGroupInput({
  name,
  subject,
  description,
  icon,
  monthlyPriceTzs,
  memberCap,
}: GroupDetails): GroupInput {
  return {
    name,
    subject,
    description,
    icon,
    monthlyPriceTzs: formatInteger(monthlyPriceTzs),
    memberCap: String(memberCap),
  };
}

/** Returns why the expert cannot create a group now, or null if they can. */
export function useCreationBlocker(): ErrorCode | null {
  const { status } = useExpert();
  const openGroupCount = useGroups('open').items?.length ?? 0;
  if (status !== 'verified') return 'expertNotVerified';
  return openGroupCount >= MAX_GROUP_COUNT ? 'groupLimitReached' : null;
}

/** Edits `group`, or creates one when it is null. */
export function useGroupForm(group: Group | null) {
  const { firebase } = useSession();
  const [requestId] = useState(() => randomUUID());
  const [isSaved, setIsSaved] = useState(false);
  const form = useForm({
    resolver: zodResolver(createGroupInputSchema(group ? getOccupiedSeatCount(group) : 0)),
    defaultValues: formatGroupInput(group ?? NEW_GROUP_DETAILS),
    mode: 'onChange',
  });

  const saving = useAsyncAction(async (details: GroupDetails) => {
    if (group) await callFunction(firebase, 'updateGroup', { groupId: group.id, details });
    else await callFunction(firebase, 'createGroup', { requestId, details });
    playHapticFeedback('success');
    setIsSaved(true);
  });
  const saveGroup = form.handleSubmit((details) => saving.runAction(details));

  return { form, isDirty: form.formState.isDirty, isSaved, saving, saveGroup };
}
