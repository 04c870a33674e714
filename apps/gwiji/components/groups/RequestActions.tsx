import type { JoinRequest } from '@gwiji/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { useIsOnline } from '../../hooks/app/useRuntime';
import { useAnswerRequests } from '../../hooks/groups/useJoinRequests';
import { formatRefundTotals } from '../../lib/groups/refundTotals';
import { DestructiveActionSheet } from '../common/DestructiveActionSheet';
import { ErrorMessage } from '../common/ErrorMessage';
import { ThemedButton } from '../common/ThemedButton';

interface RequestActionsProps {
  groupId: string;
  requests: JoinRequest[];
  onAnswered(skippedCount: number): void;
}

/** Reject and Accept, for one request or for a selection. */
export function RequestActions({ groupId, requests, onAnswered }: RequestActionsProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const accepting = useAnswerRequests({ groupId, requests, decision: 'accept', onAnswered });
  const rejecting = useAnswerRequests({ groupId, requests, decision: 'reject', onAnswered });
  const count = requests.length;

  return (
    <>
      <ErrorMessage error={accepting.error} />
      <View style={styles.buttons}>
        <ThemedButton
          variant="secondary"
          label={t('groups.requests.reject', { count })}
          isDisabled={!isOnline || accepting.isRunning}
          onPress={() => setIsConfirming(true)}
          style={styles.button}
        />
        <ThemedButton
          label={t('groups.requests.accept', { count })}
          isDisabled={!isOnline}
          isLoading={accepting.isRunning}
          onPress={accepting.runAction}
          style={styles.button}
        />
      </View>
      {isConfirming && (
        <DestructiveActionSheet
          title={t('groups.reject.title', { count })}
          body={t('groups.reject.body', {
            count,
            name: requests[0]?.studentName,
            ...formatRefundTotals(requests),
          })}
          confirmLabel={t('groups.reject.confirm')}
          action={rejecting}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 8 },
  button: { flex: 1, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 8 },
});
