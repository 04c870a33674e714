import { CallSummary } from '../../components/calls/CallSummary';
import { useCall } from '../../hooks/calls/useCalls';
import type { ScreenProps } from '../../navigation/routes';

export function CallSummaryScreen({ navigation, route }: ScreenProps<'CallSummary'>) {
  const { document: call, ...loadState } = useCall(route.params.callId);
  return (
    <CallSummary
      call={call}
      loadState={loadState}
      onOpenThread={(threadId) => navigation.navigate('Thread', { threadId })}
      onClose={navigation.goBack}
    />
  );
}
