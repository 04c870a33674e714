import { z } from 'zod';
import { createInputSchema, documentIdSchema, requestIdSchema } from '../common';
import { parseBankAccountNumber, parseCardNumber, parseMobileMoneyNumber } from './accountNumbers';
import type { SettlementState } from './documents';
import { BANKS, MAX_PAYOUT_LABEL_LENGTH, MOBILE_NETWORKS, type PayoutDestination } from './payoutMethods';

export const payoutLabelSchema = z.string().trim().max(MAX_PAYOUT_LABEL_LENGTH, 'payoutLabelTooLong');

export const savePayoutMethodRequestSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('mobileMoney'),
    accountNumber: createInputSchema(parseMobileMoneyNumber),
    network: z.enum(MOBILE_NETWORKS, 'networkRequired'),
    label: payoutLabelSchema.default(''),
  }),
  z.object({
    kind: z.literal('bank'),
    accountNumber: createInputSchema(parseBankAccountNumber),
    network: z.enum(BANKS, 'bankRequired'),
    label: payoutLabelSchema.default(''),
  }),
  z.object({
    kind: z.literal('card'),
    accountNumber: createInputSchema(parseCardNumber),
    network: z.null().default(null),
    label: payoutLabelSchema.default(''),
  }),
]);
export type SavePayoutMethodRequest = z.output<typeof savePayoutMethodRequestSchema>;

export interface SavePayoutMethodResponse extends PayoutDestination {
  payoutMethodId: string;
}

export const deletePayoutMethodRequestSchema = z.object({ payoutMethodId: documentIdSchema });
export type DeletePayoutMethodRequest = z.output<typeof deletePayoutMethodRequestSchema>;

export const renamePayoutMethodRequestSchema = z.object({
  payoutMethodId: documentIdSchema,
  label: payoutLabelSchema,
});
export type RenamePayoutMethodRequest = z.output<typeof renamePayoutMethodRequestSchema>;

export const withdrawalRequestSchema = z.object({
  requestId: requestIdSchema,
  payoutMethodId: documentIdSchema,
  /** The amount that leaves the wallet, including the fee. */
  amountTzs: z.int('amountInvalid'),
  /** The fee that the expert saw. The withdrawal is refused when the current fee differs. */
  expectedFeeTzs: z.int().nonnegative(),
});
export type WithdrawalRequest = z.output<typeof withdrawalRequestSchema>;

export interface WithdrawalResponse {
  /** Id of the `withdrawal` row and of its transfer. */
  withdrawalId: string;
  state: SettlementState;
}

export interface WalletCallables {
  savePayoutMethod: { request: SavePayoutMethodRequest; response: SavePayoutMethodResponse };
  renamePayoutMethod: { request: RenamePayoutMethodRequest; response: void };
  deletePayoutMethod: { request: DeletePayoutMethodRequest; response: void };
  requestWithdrawal: { request: WithdrawalRequest; response: WithdrawalResponse };
}
