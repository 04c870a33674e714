import { isCallFinished, type Call } from '@gwiji/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LoadState } from '../../hooks/common/useLiveList';
import { StudentMenu } from '../accounts/StudentMenu';
import { LoadPlaceholder } from '../common/LoadPlaceholder';
import { ScreenFrame } from '../common/ScreenFrame';
import { ScrollContent } from '../common/ScrollContent';
import { ThemedButton } from '../common/ThemedButton';
import { BackBar } from '../common/TitleBar';
import { ButtonRow } from './ButtonRow';
import { CallDetails } from './CallDetails';
import { CancelCallSheet } from './CancelCallSheet';

interface CallSummaryProps {
  call: Call | null | undefined;
  loadState: LoadState;
  onOpenThread(threadId: string): void;
  onClose(): void;
}

/** A whole screen. It is both a route and the last step of the call overlay. */
export function CallSummary({ call, loadState, onOpenThread, onClose }: CallSummaryProps) {
  const { t } = useTranslation();
  const [isCancelling, setIsCancelling] = useState(false);
  const footer = call && (
    <ButtonRow>
      <ThemedButton
        variant="secondary"
        label={t('calls.message')}
        onPress={() => onOpenThread(call.threadId)}
      />
      {call.state === 'scheduled' ? (
        <ThemedButton
          variant="secondary"
          label={t('calls.cancel.action')}
          onPress={() => setIsCancelling(true)}
        />
      ) : (
        <ThemedButton label={t('common.done')} onPress={onClose} />
      )}
    </ButtonRow>
  );

  return (
    <ScreenFrame>
      <BackBar
        title={t(call && !isCallFinished(call) ? 'calls.title' : 'calls.summary.title')}
        onBack={onClose}
      >
        {call && <StudentMenu student={call} source="calls" sourceId={call.id} />}
      </BackBar>
      <ScrollContent footer={footer}>
        {call ? <CallDetails call={call} /> : <LoadPlaceholder layout="summary" loadState={loadState} />}
      </ScrollContent>
      {isCancelling && call?.state === 'scheduled' && (
        <CancelCallSheet call={call} onDismiss={() => setIsCancelling(false)} />
      )}
    </ScreenFrame>
  );
}
