export type ChatRoutes = Record<never, never>;

export const chatScreens = <></>;
