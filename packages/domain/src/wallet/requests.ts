export type WalletCallables = Record<never, never>;
