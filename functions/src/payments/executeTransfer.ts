import * as logger from 'firebase-functions/logger';
import type { PaymentsGateway, TransferResult } from '../services/paymentsGateway';
import type { ServerServices } from '../services/serverServices';
import { settleTransfer } from './settleTransfer';
import type { PaymentTransfer } from './transfers';

/** Repeating the request of a transfer returns its current state at the gateway. */
export function sendToGateway(gateway: PaymentsGateway, transfer: PaymentTransfer): Promise<TransferResult> {
  const { id: transferId, expertId, amountTzs } = transfer;
  switch (transfer.operation) {
    case 'credit':
      return gateway.credit({ transferId, expertId, amountTzs, studentId: transfer.student.studentId });
    case 'refund':
      return gateway.refund({
        transferId,
        expertId,
        amountTzs,
        studentId: transfer.studentId,
        paymentId: transfer.paymentId,
      });
    case 'payout':
      return gateway.payout({ transferId, expertId, amountTzs, destinationToken: transfer.destinationToken });
  }
}

/** Settles a transfer, executes the refund that its settlement may create and returns the settled transfer. */
async function applyTransferResult(
  services: ServerServices,
  transferId: string,
  result: TransferResult,
): Promise<PaymentTransfer> {
  const { transfer, refund } = await settleTransfer(services, transferId, result);
  if (refund) await executeTransfer(services, refund);
  return transfer;
}

/**
 * Sends a committed transfer to the gateway if it is pending, and returns it with its new state. If the
 * settlement fails, the transfer stays pending for `retryDueTransfers`. Never call this inside a transaction.
 */
export async function executeTransfer(
  services: ServerServices,
  transfer: PaymentTransfer,
): Promise<PaymentTransfer> {
  if (transfer.state !== 'pending') return transfer;

  const result = await sendToGateway(services.paymentsGateway, transfer);
  try {
    return await applyTransferResult(services, transfer.id, result);
  } catch (error) {
    logger.error(`Settling transfer ${transfer.id} with result ${result.state} failed.`, error);
    return transfer;
  }
}

export async function executeTransfers(
  services: ServerServices,
  transfers: PaymentTransfer[],
): Promise<void> {
  await Promise.all(transfers.map((transfer) => executeTransfer(services, transfer)));
}

/**
 * Applies the result that a callback reports. A delayed `failed` may have been superseded, and nothing polls a
 * failed transfer, so the gateway is asked before that result is accepted.
 */
export async function applyReportedResult(
  services: ServerServices,
  transfer: PaymentTransfer,
  reportedResult: TransferResult,
): Promise<void> {
  const isNewFailure = reportedResult.state === 'failed' && transfer.state === 'pending';
  const currentResult = isNewFailure ? await sendToGateway(services.paymentsGateway, transfer) : null;
  await applyTransferResult(
    services,
    transfer.id,
    currentResult?.state === 'completed' ? currentResult : reportedResult,
  );
}
