export type GroupRefundReason = never;
