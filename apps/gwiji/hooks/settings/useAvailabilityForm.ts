import type { AvailabilitySlot } from '@gwiji/domain';
import { useState } from 'react';
import { isSameSchedule } from '../../lib/profile/schedules';
import { useSaveSlots, useSlots } from '../profile/useExpertData';

export function useAvailabilityForm() {
  const savedSlots = useSlots();
  const saving = useSaveSlots();
  const [editedSlots, setSlots] = useState<AvailabilitySlot[] | null>(null);
  const [isSaved, setIsSaved] = useState(false);

  async function saveSlots(): Promise<void> {
    if (editedSlots) setIsSaved(await saving.runAction(editedSlots));
  }

  return {
    loadState: savedSlots,
    slots: editedSlots ?? savedSlots.items,
    setSlots,
    isDirty: editedSlots !== null && !isSameSchedule(editedSlots, savedSlots.items ?? []),
    isSaved,
    saving,
    saveSlots,
  };
}
