import { MAX_RESPONSE_BATCH_SIZE, type JoinRequest, type MembershipDecision } from '@gwiji/domain';
import { useState } from 'react';
import { callFunction } from '../../lib/api/callables';
import { getJoinRequestsSource } from '../../lib/api/memberships';
import { playHapticFeedback } from '../../lib/haptics';
import { useSession } from '../app/useSession';
import { useAsyncAction } from '../common/useAsyncAction';
import { useLiveList } from '../common/useLiveList';

/** The open requests of a group, and those that the expert has selected for a bulk answer. */
export function useJoinRequests(groupId: string) {
  const { firebase, expertId } = useSession();
  const list = useLiveList(getJoinRequestsSource(firebase, expertId, groupId));
  // A student's next request has the same membership id, but it must not start out selected.
  const [selectedPaymentIds, setSelectedPaymentIds] = useState<string[]>([]);
  const requests = list.items ?? [];
  const selectedRequests = requests.filter(({ paymentId }) => selectedPaymentIds.includes(paymentId));
  const areAllSelected = selectedRequests.length === requests.length;

  return {
    list,
    selectedRequests,
    areAllSelected,
    toggleAllRequests: () =>
      setSelectedPaymentIds(areAllSelected ? [] : requests.map(({ paymentId }) => paymentId)),
    toggleRequest: ({ paymentId }: JoinRequest) =>
      setSelectedPaymentIds((ids) =>
        ids.includes(paymentId) ? ids.filter((id) => id !== paymentId) : [...ids, paymentId],
      ),
  };
}

interface RequestAnswer {
  groupId: string;
  requests: JoinRequest[];
  decision: MembershipDecision;
  /** `skippedCount` is the number of requests that could no longer take the answer. */
  onAnswered(skippedCount: number): void;
}

export function useAnswerRequests({ groupId, requests, decision, onAnswered }: RequestAnswer) {
  const { firebase } = useSession();
  return useAsyncAction(async () => {
    const remainingIds = requests.map(({ studentId }) => studentId);
    let skippedCount = 0;
    while (remainingIds.length > 0) {
      const studentIds = remainingIds.splice(0, MAX_RESPONSE_BATCH_SIZE);
      const response = await callFunction(firebase, 'respondToMemberships', {
        groupId,
        studentIds,
        decision,
      });
      skippedCount += response.skippedStudentIds.length;
    }
    playHapticFeedback(skippedCount > 0 ? 'failure' : 'success');
    onAnswered(skippedCount);
  });
}
