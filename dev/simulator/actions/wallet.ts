export const walletActions = {};
