import { z } from 'zod';
import { DAY_MS } from '../common';

export const MAX_SIGNAL_PAYLOAD_LENGTH = 32_000;
/** A signal's `expiresAt` is the call's `serverStartAt` plus this, so it does not depend on a device clock. */
export const SIGNAL_LIFETIME_MS = DAY_MS;

const signalMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('join') }),
  z.object({ type: z.literal('offer'), offerNumber: z.int(), sdp: z.string() }),
  z.object({ type: z.literal('answer'), offerNumber: z.int(), sdp: z.string() }),
  z.object({
    type: z.literal('candidate'),
    candidate: z.string(),
    sdpMid: z.string().nullish(),
    sdpMLineIndex: z.int().nullish(),
  }),
  z.object({ type: z.literal('restart') }),
  z.object({ type: z.literal('media'), isCameraOn: z.boolean(), isAudioOnly: z.boolean() }),
]);
export type SignalMessage = z.output<typeof signalMessageSchema>;

/** The JSON `payload` of a `calls/{id}/signals` document. An app takes a new peer id each time it joins. */
export const callSignalSchema = z.object({
  fromPeerId: z.string(),
  /** Null while the sender knows no peer. */
  toPeerId: z.string().nullable(),
  message: signalMessageSchema,
});
export type CallSignal = z.output<typeof callSignalSchema>;
