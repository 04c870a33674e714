export const MAX_PAYOUT_METHOD_COUNT = 10;
export const MAX_PAYOUT_LABEL_LENGTH = 80;
export const MAX_DESTINATION_LOOKUPS_PER_DAY = 10;

export const PAYOUT_KINDS = ['mobileMoney', 'bank', 'card'] as const;
export type PayoutKind = (typeof PAYOUT_KINDS)[number];

export const MOBILE_NETWORKS = ['mpesa', 'mixx', 'airtelMoney', 'haloPesa', 'tPesa', 'azamPesa'] as const;
export type MobileNetwork = (typeof MOBILE_NETWORKS)[number];

export const BANKS = ['crdb', 'nmb', 'nbc', 'stanbic', 'standardChartered', 'exim', 'equity', 'dtb'] as const;
export type PayoutNetwork = MobileNetwork | (typeof BANKS)[number];

/** Brand names, which are the same in every language. */
export const PAYOUT_NETWORK_NAMES: Record<PayoutNetwork, string> = {
  mpesa: 'M-Pesa',
  mixx: 'Mixx by Yas',
  airtelMoney: 'Airtel Money',
  haloPesa: 'HaloPesa',
  tPesa: 'T-Pesa',
  azamPesa: 'AzamPesa',
  crdb: 'CRDB Bank',
  nmb: 'NMB Bank',
  nbc: 'NBC Bank',
  stanbic: 'Stanbic Bank',
  standardChartered: 'Standard Chartered',
  exim: 'Exim Bank',
  equity: 'Equity Bank',
  dtb: 'DTB',
};

/** What may be shown and stored of an account. It never holds the full number. */
export interface PayoutDestination {
  kind: PayoutKind;
  /** The mobile network or the bank; null for a card. */
  network: PayoutNetwork | null;
  maskedAccount: string;
  /** As registered with the provider. */
  holderName: string;
}

export interface PayoutMethod extends PayoutDestination {
  id: string;
  expertId: string;
  /** The expert's own name for the account; may be empty. */
  label: string;
  createdAt: Date;
  lastUsedAt: Date | null;
}
