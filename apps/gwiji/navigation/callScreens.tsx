export type CallRoutes = { CallSummary: { callId: string } };

export const callScreens = <></>;
