import { isCallLive } from '@gwiji/domain';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { CallHeartbeatContext, useStartedHeartbeat } from '../../hooks/calls/useCallHeartbeat';
import type { PresentedCall } from '../../hooks/calls/usePresentedCall';
import { ActiveCallFrame } from './ActiveCallFrame';
import { ConnectionLostView } from './ConnectionLostView';
import { FinishedCallView } from './FinishedCallView';
import { IncomingCallView } from './IncomingCallView';
import { LiveCallView } from './LiveCallView';

/** One call from its ring to its summary. */
export function CallOverlay({ callId, activeCall, dismissCall }: PresentedCall) {
  const { t } = useTranslation();
  // A call that is already live when it appears is rejoined.
  const [isAcceptedHere, setIsAcceptedHere] = useState(activeCall?.state === 'live');
  const [hasLeft, setHasLeft] = useState(false);
  const { heartbeat, phase } = useStartedHeartbeat(callId, Boolean(activeCall) && !hasLeft);
  const isAcceptedOnAnotherDevice = activeCall?.state === 'live' && !isAcceptedHere;

  useEffect(() => void Keyboard.dismiss(), []);
  useEffect(() => {
    if (isAcceptedOnAnotherDevice) dismissCall();
  }, [isAcceptedOnAnotherDevice, dismissCall]);

  function renderContent() {
    if (!activeCall || phase === 'finished')
      return <FinishedCallView callId={callId} onClose={dismissCall} />;
    if (hasLeft || phase === 'timedOut') {
      return <ConnectionLostView isBilled={activeCall.hasMediaConnected} onClose={dismissCall} />;
    }
    return (
      <ActiveCallFrame>
        {isCallLive(activeCall) && isAcceptedHere ? (
          <LiveCallView call={activeCall} onLeave={() => setHasLeft(true)} />
        ) : (
          <IncomingCallView call={activeCall} onAccept={() => setIsAcceptedHere(true)} />
        )}
      </ActiveCallFrame>
    );
  }

  return (
    <View role="dialog" aria-modal aria-label={t('calls.title')} style={StyleSheet.absoluteFill}>
      <CallHeartbeatContext value={heartbeat}>{renderContent()}</CallHeartbeatContext>
    </View>
  );
}
