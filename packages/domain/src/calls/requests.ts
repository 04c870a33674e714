import { z } from 'zod';
import { createRangeSchema, documentIdSchema, type IntegerRange } from '../common';
import { purchaseRequestSchema, type PurchaseResponse } from '../payments';
import type { CallState } from './documents';

const MAX_BOOKED_MINUTES = 120;
export const MAX_BOOKING_LEAD_DAYS = 30;
export const EXTENSION_MINUTES: IntegerRange = { min: 1, max: 30 };

export const bookCallRequestSchema = purchaseRequestSchema.extend({
  expertId: documentIdSchema,
  minutes: z.int().positive().max(MAX_BOOKED_MINUTES, 'callTooLong'),
  /** Omitted for a call that starts now. */
  scheduledAt: z.iso.datetime({ offset: true }).nullish(),
});
export type BookCallRequest = z.output<typeof bookCallRequestSchema>;

export const callRequestSchema = z.object({ callId: documentIdSchema });
export type CallRequest = z.output<typeof callRequestSchema>;

export const recordHeartbeatRequestSchema = callRequestSchema.extend({ isMediaConnected: z.boolean() });
export type RecordHeartbeatRequest = z.output<typeof recordHeartbeatRequestSchema>;

export const requestExtensionRequestSchema = purchaseRequestSchema.extend({
  callId: documentIdSchema,
  minutes: createRangeSchema(EXTENSION_MINUTES, 'extensionOutOfRange'),
});
export type RequestExtensionRequest = z.output<typeof requestExtensionRequestSchema>;

export const respondToExtensionRequestSchema = z.object({
  extensionId: documentIdSchema,
  decision: z.enum(['accepted', 'declined']),
});
export type RespondToExtensionRequest = z.output<typeof respondToExtensionRequestSchema>;

export interface CallStatus {
  state: CallState;
  /** Unix time at which the server answered. */
  serverTimeMs: number;
}

export interface IceServer {
  urls: string[];
  username: string;
  credential: string;
}

export interface CallCallables {
  bookCall: { request: BookCallRequest; response: PurchaseResponse };
  initiateCall: { request: CallRequest; response: CallStatus };
  acceptCall: { request: CallRequest; response: CallStatus };
  rejectCall: { request: CallRequest; response: CallStatus };
  recordHeartbeat: { request: RecordHeartbeatRequest; response: CallStatus };
  endCall: { request: CallRequest; response: CallStatus };
  requestExtension: { request: RequestExtensionRequest; response: PurchaseResponse };
  respondToExtension: { request: RespondToExtensionRequest; response: void };
  getIceServers: { request: CallRequest; response: { iceServers: IceServer[] } };
}
