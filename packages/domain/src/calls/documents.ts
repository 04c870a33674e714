export type CallRefundReason = never;
