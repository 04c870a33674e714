import { Transform } from 'node:stream';

/** A compression flag and a four-byte length precede each gRPC message. */
const HEADER_BYTES = 5;
const MAX_MESSAGE_BYTES = 1_024 * 1_024;
// A frame times out in ticks, not elapsed time: while a render blocks the event loop, no bytes are read.
const TICK_INTERVAL_MS = 50;
const MAX_INCOMPLETE_TICK_COUNT = 6;

/** Returns a stream that passes whole gRPC frames and fails on a malformed or truncated one. */
export function createFrameValidator() {
  let pendingBytes = Buffer.alloc(0);
  let timer;

  return new Transform({
    transform(chunk, _encoding, callback) {
      clearInterval(timer);
      pendingBytes = Buffer.concat([pendingBytes, chunk]);
      while (pendingBytes.length >= HEADER_BYTES) {
        const messageBytes = pendingBytes.readUInt32BE(1);
        if (pendingBytes[0] !== 0 || messageBytes === 0 || messageBytes > MAX_MESSAGE_BYTES) {
          return callback(new Error(`Invalid gRPC frame header with length ${messageBytes}.`));
        }
        if (pendingBytes.length < HEADER_BYTES + messageBytes) break;
        this.push(pendingBytes.subarray(0, HEADER_BYTES + messageBytes));
        pendingBytes = pendingBytes.subarray(HEADER_BYTES + messageBytes);
      }
      if (pendingBytes.length > 0) {
        let tickCount = 0;
        timer = setInterval(() => {
          tickCount += 1;
          if (tickCount === MAX_INCOMPLETE_TICK_COUNT) this.destroy(new Error('Truncated gRPC frame.'));
        }, TICK_INTERVAL_MS);
      }
      callback();
    },
    destroy(error, callback) {
      clearInterval(timer);
      callback(error);
    },
  });
}
