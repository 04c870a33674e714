export type WalletRoutes = Record<never, never>;

export const walletScreens = <></>;
