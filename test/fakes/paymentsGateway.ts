import type { TransferEvent } from '../../functions/src/payments/paymentEvents';
import { calculateSha256 } from '../../functions/src/runtime/digests';
import type {
  CreditRequest,
  DestinationRequest,
  DestinationResult,
  PaymentsGateway,
  PayoutRequest,
  RefundRequest,
  TransferRequest,
  TransferResult,
} from '../../functions/src/services/paymentsGateway';

/** With `requestLost`, the request times out before it reaches the service. */
export const GATEWAY_OUTCOMES = [
  'completed',
  'pending',
  'failed',
  'timeoutAfterSuccess',
  'requestLost',
] as const;
export type GatewayOutcome = (typeof GATEWAY_OUTCOMES)[number];

const UNKNOWN_ACCOUNT_SUFFIX = '404';
const UNAVAILABLE_ACCOUNT_SUFFIX = '503';

interface OutcomeOptions {
  failureReason?: string;
  /** Called when the transfer that gets the outcome arrives. */
  onTransfer?(transferId: string): void;
}

export interface GatewayRecord extends TransferRequest, TransferResult {
  operation: 'credit' | 'refund' | 'payout';
}

/** An in-memory payment service. A transfer completes at once unless an outcome was queued for its expert. */
export class FakePaymentsGateway implements PaymentsGateway {
  private readonly records = new Map<string, GatewayRecord>();
  private readonly queuedOutcomes = new Map<string, ({ outcome: GatewayOutcome } & OutcomeOptions)[]>();
  private readonly holderNames = new Map<string, string>();

  async credit(request: CreditRequest): Promise<TransferResult> {
    return this.processTransfer('credit', request);
  }

  async refund(request: RefundRequest): Promise<TransferResult> {
    return this.processTransfer('refund', request);
  }

  async payout(request: PayoutRequest): Promise<TransferResult> {
    return this.processTransfer('payout', request);
  }

  async registerDestination({
    expertId,
    network,
    accountNumber,
  }: DestinationRequest): Promise<DestinationResult> {
    if (accountNumber.endsWith(UNKNOWN_ACCOUNT_SUFFIX)) return { state: 'notFound' };
    if (accountNumber.endsWith(UNAVAILABLE_ACCOUNT_SUFFIX)) return { state: 'unavailable' };
    return {
      state: 'registered',
      token: calculateSha256(`${network}/${accountNumber}`),
      holderName: this.holderNames.get(expertId) ?? 'AMINA MWAKYUSA',
    };
  }

  /** Sets the holder of each account that `expertId` registers from now on. */
  setHolderName(expertId: string, holderName: string): void {
    this.holderNames.set(expertId, holderName);
  }

  /** Sets the outcome of the next new transfer of `expertId`. */
  queueOutcome(expertId: string, outcome: GatewayOutcome, options: OutcomeOptions = {}): void {
    this.queuedOutcomes.set(expertId, [
      ...(this.queuedOutcomes.get(expertId) ?? []),
      { outcome, ...options },
    ]);
  }

  clearOutcomes(expertId: string): void {
    this.queuedOutcomes.delete(expertId);
  }

  /** Gives a transfer its final state and returns the callback that reports it. */
  settleTransfer(transferId: string, state: 'completed' | 'failed', failureReason?: string): TransferEvent {
    const record = this.records.get(transferId);
    if (!record) throw new Error(`The gateway has no transfer ${transferId}.`);
    const result = createResult(state, failureReason);
    Object.assign(record, result);
    return { type: 'transfer', transferId, amountTzs: record.amountTzs, ...result };
  }

  /** Lists the transfers of `expertId` in the order of arrival, optionally only those of one `operation`. */
  getRecords(expertId: string, operation?: GatewayRecord['operation']): GatewayRecord[] {
    return [...this.records.values()].filter(
      (record) => record.expertId === expertId && (!operation || record.operation === operation),
    );
  }

  private processTransfer(
    operation: GatewayRecord['operation'],
    { transferId, expertId, amountTzs }: TransferRequest,
  ): TransferResult {
    const existingRecord = this.records.get(transferId);
    if (existingRecord) return { state: existingRecord.state, failureReason: existingRecord.failureReason };

    const {
      outcome = 'completed',
      failureReason,
      onTransfer,
    } = this.queuedOutcomes.get(expertId)?.shift() ?? {};
    if (outcome === 'requestLost') return createResult('pending');

    const result = createResult(outcome === 'timeoutAfterSuccess' ? 'completed' : outcome, failureReason);
    this.records.set(transferId, { operation, transferId, expertId, amountTzs, ...result });
    onTransfer?.(transferId);
    return outcome === 'timeoutAfterSuccess' ? createResult('pending') : result;
  }
}

function createResult(state: TransferResult['state'], failureReason = 'declinedByProvider'): TransferResult {
  return { state, failureReason: state === 'failed' ? failureReason : null };
}
