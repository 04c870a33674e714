import {
  findDueTermination,
  isCallFinished,
  type Call,
  type CallParty,
  type CallStatus,
} from '@gwiji/domain';
import { executeTransfers } from '../payments/executeTransfer';
import { runTransaction, type TransactionContext } from '../runtime/transaction';
import type { ServerServices } from '../services/serverServices';
import { assertParticipant, getCall } from './calls';
import { settleCall, type CallChange } from './settleCall';

type ApplyChange = (
  context: TransactionContext,
  call: Call,
  party: CallParty,
) => CallChange | Promise<CallChange>;

/**
 * Runs `applyChange` on an open call of `userId` in a transaction, executes the refunds and returns the call.
 * A call past its deadline is settled instead, and a finished call is returned unchanged.
 */
export async function changeCall(
  services: ServerServices,
  userId: string,
  callId: string,
  applyChange: ApplyChange,
): Promise<Call> {
  const change = await runTransaction<CallChange>(services, async (context) => {
    const call = await getCall(context, callId);
    assertParticipant(call, userId);
    if (isCallFinished(call)) return { call };

    const dueTermination = findDueTermination(call, context.now);
    if (dueTermination) return settleCall(context, call, dueTermination);
    return applyChange(context, call, userId === call.expertId ? 'expert' : 'student');
  });

  await executeTransfers(services, change.refundTransfers ?? []);
  return change.call;
}

export function getCallStatus({ clock }: ServerServices, { state }: Call): CallStatus {
  return { state, serverTimeMs: clock.getNow().getTime() };
}
