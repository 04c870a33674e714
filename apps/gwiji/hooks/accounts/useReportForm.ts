import { reportContentSchema, type ReportContent } from '@gwiji/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { ReportTarget } from '../../lib/accounts/reportTarget';
import { callFunction } from '../../lib/api/callables';
import { playHapticFeedback } from '../../lib/haptics';
import { useSession } from '../app/useSession';
import { useAsyncAction } from '../common/useAsyncAction';

export function useReportForm({ student: { studentId }, ...source }: ReportTarget) {
  const { firebase } = useSession();
  const [requestId] = useState(randomUUID);
  const [isSent, setIsSent] = useState(false);
  const form = useForm({
    resolver: zodResolver(reportContentSchema),
    defaultValues: { details: '' },
    mode: 'onChange',
  });

  const sending = useAsyncAction(async (content: ReportContent) => {
    await callFunction(firebase, 'createReport', { requestId, studentId, ...source, ...content });
    playHapticFeedback('success');
    setIsSent(true);
  });

  return {
    form,
    hasDetails: useWatch({ control: form.control, name: 'details' }) !== '',
    isSent,
    sending,
    sendReport: form.handleSubmit((content) => sending.runAction(content)),
  };
}
