import { isCallFinished } from '@gwiji/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useCall } from '../../hooks/calls/useCalls';
import { useBackButton } from '../../hooks/common/useBackButton';
import { CallSummary } from './CallSummary';

export function FinishedCallView({ callId, onClose }: { callId: string; onClose(): void }) {
  const navigation = useNavigation();
  const { document: call, ...loadState } = useCall(callId);
  useBackButton(true, onClose);
  // A tapped notification opens its screen below this view.
  useEffect(() => navigation.addListener('state', onClose), [navigation, onClose]);

  function openThread(threadId: string): void {
    onClose();
    navigation.navigate('Thread', { threadId });
  }

  // The stored copy may date from before the call.
  const finishedCall = call && isCallFinished(call) ? call : undefined;
  return (
    <CallSummary call={finishedCall} loadState={loadState} onOpenThread={openThread} onClose={onClose} />
  );
}
