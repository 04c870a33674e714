export const WALLET_ERROR_CODES = [] as const;
