import {
  savePayoutMethodRequestSchema,
  suggestMobileNetwork,
  type PayoutKind,
  type SavePayoutMethodRequest,
  type SavePayoutMethodResponse,
} from '@gwiji/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { callFunction } from '../../lib/api/callables';
import { useSession } from '../app/useSession';
import { useAsyncAction } from '../common/useAsyncAction';

export function usePayoutMethodForm() {
  const { firebase } = useSession();
  const [savedMethod, setSavedMethod] = useState<SavePayoutMethodResponse | null>(null);
  const form = useForm({
    resolver: zodResolver(savePayoutMethodRequestSchema),
    defaultValues: { kind: 'mobileMoney', accountNumber: '', label: '' },
  });
  const [kind, accountNumber] = useWatch({ control: form.control, name: ['kind', 'accountNumber'] });
  const saving = useAsyncAction(async (request: SavePayoutMethodRequest) =>
    setSavedMethod(await callFunction(firebase, 'savePayoutMethod', request)),
  );

  function selectKind(nextKind: PayoutKind): void {
    if (nextKind === kind) return;
    // Clears the errors and the touched state, and keeps the typed text.
    form.reset(form.getValues());
    form.setValue('kind', nextKind);
    form.setValue('network', nextKind === 'mobileMoney' ? suggestMobileNetwork(accountNumber) : null);
    saving.clearError();
  }

  /** Preselects the network from the number, unless the expert has chosen one. */
  function changeAccountNumber(text: string): void {
    const setField = (name: 'accountNumber' | 'network', value: string | null) =>
      form.setValue(name, value, { shouldValidate: form.getFieldState(name).invalid });
    setField('accountNumber', text);
    if (kind === 'mobileMoney' && !form.getFieldState('network').isTouched)
      setField('network', suggestMobileNetwork(text));
    saving.clearError();
  }

  return {
    form,
    kind,
    isDirty: accountNumber !== '',
    saving,
    savedMethod,
    selectKind,
    changeAccountNumber,
    saveMethod: form.handleSubmit((request) => saving.runAction(request)),
    returnToForm: () => setSavedMethod(null),
  };
}
