export interface WithdrawalFeeBand {
  minAmountTzs: number;
  feeTzs: number;
}

/** The `config/platform` document. */
export interface PlatformConfig {
  feeBasisPoints: number;
  withdrawalFeeBands: WithdrawalFeeBand[];
  supportPhone: string | null;
  supportEmail: string | null;
  termsUrl: string | null;
  privacyUrl: string | null;
}

/** Values of the fields that `config/platform` omits. */
export const DEFAULT_PLATFORM_CONFIG: PlatformConfig = {
  feeBasisPoints: 1_500,
  withdrawalFeeBands: [],
  supportPhone: null,
  supportEmail: null,
  termsUrl: null,
  privacyUrl: null,
};
