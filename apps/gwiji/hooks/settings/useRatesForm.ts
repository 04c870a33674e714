import { ratesInputSchema } from '@gwiji/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { formatRatesInput } from '../../lib/profile/profileForm';
import { useExpert } from '../app/useSession';
import { useSaveSettings } from '../profile/useExpertData';

export function useRatesForm() {
  const expert = useExpert();
  const saving = useSaveSettings();
  const [isSaved, setIsSaved] = useState(false);
  const form = useForm({
    resolver: zodResolver(ratesInputSchema),
    defaultValues: formatRatesInput(expert),
    mode: 'onChange',
  });
  const { isDirty, isValid } = form.formState;
  const saveRates = form.handleSubmit(async (rates) => setIsSaved(await saving.runAction(rates)));
  return { form, isDirty, isValid, isSaved, saving, saveRates };
}
