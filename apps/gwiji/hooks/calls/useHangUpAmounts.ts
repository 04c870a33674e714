import { calculateCallSettlement, getHangUpTermination, type LiveCall } from '@gwiji/domain';
import type { HeartbeatState } from '../../lib/calls/callHeartbeat';
import { useHeartbeatState } from './useCallHeartbeat';

/** Returns what the server would refund and pay if the expert ended `call` now. */
export function useHangUpAmounts(call: LiveCall) {
  const getSettlement = ({ serverNow }: HeartbeatState) =>
    calculateCallSettlement(
      call,
      getHangUpTermination(call, 'expert', serverNow ?? call.lastHeartbeatAt.expert),
    );
  return {
    refundTzs: useHeartbeatState((state) => getSettlement(state).refundTzs),
    netTzs: useHeartbeatState((state) => getSettlement(state).netTzs),
  };
}
