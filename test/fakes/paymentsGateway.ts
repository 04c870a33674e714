import type { PaymentEvent } from '../../functions/src/payments/handlePaymentEvent';
import type {
  CreditRequest,
  PaymentsGateway,
  RefundRequest,
  TransferResult,
} from '../../functions/src/services/paymentsGateway';

export const GATEWAY_OUTCOMES = ['completed', 'pending', 'failed', 'timeoutAfterSuccess'] as const;
export type GatewayOutcome = (typeof GATEWAY_OUTCOMES)[number];

export interface GatewayRecord extends TransferResult {
  operation: 'credit' | 'refund';
  transferId: string;
  expertId: string;
  amountTzs: number;
}

/** An in-memory payment service. A transfer completes at once unless an outcome was queued for its expert. */
export class FakePaymentsGateway implements PaymentsGateway {
  private readonly records = new Map<string, GatewayRecord>();
  private readonly queuedOutcomes = new Map<string, GatewayOutcome[]>();

  async credit(request: CreditRequest): Promise<TransferResult> {
    return this.processTransfer('credit', request);
  }

  async refund(request: RefundRequest): Promise<TransferResult> {
    return this.processTransfer('refund', request);
  }

  /** Sets the outcome of the next new transfer of `expertId`. */
  queueOutcome(expertId: string, outcome: GatewayOutcome): void {
    this.queuedOutcomes.set(expertId, [...(this.queuedOutcomes.get(expertId) ?? []), outcome]);
  }

  /** Gives a transfer its final state and returns the callback that reports it. */
  settleTransfer(transferId: string, state: 'completed' | 'failed'): PaymentEvent {
    const record = this.records.get(transferId);
    if (!record) throw new Error(`The gateway has no transfer ${transferId}.`);
    Object.assign(record, createResult(state));
    return { type: 'transfer', transferId, amountTzs: record.amountTzs, ...createResult(state) };
  }

  getRecords(expertId: string): GatewayRecord[] {
    return [...this.records.values()].filter((record) => record.expertId === expertId);
  }

  private processTransfer(
    operation: GatewayRecord['operation'],
    { transferId, expertId, amountTzs }: CreditRequest,
  ): TransferResult {
    const existingRecord = this.records.get(transferId);
    if (existingRecord) return createResult(existingRecord.state);

    const outcome = this.queuedOutcomes.get(expertId)?.shift() ?? 'completed';
    const state = outcome === 'timeoutAfterSuccess' ? 'completed' : outcome;
    this.records.set(transferId, { operation, transferId, expertId, amountTzs, ...createResult(state) });
    return createResult(outcome === 'timeoutAfterSuccess' ? 'pending' : state);
  }
}

function createResult(state: TransferResult['state']): TransferResult {
  return { state, failureReason: state === 'failed' ? 'declinedByProvider' : null };
}
