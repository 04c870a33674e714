import { subscribe } from 'node:diagnostics_channel';
import type { ServerResponse } from 'node:http';

/**
 * Makes the emulator open a new connection for each request. It tells its single worker over IPC which
 * function to run next; on a reused connection the request can overtake that message and run the wrong one.
 */
export function disableKeepAlive(): void {
  subscribe('http.server.request.start', (message) => {
    (message as { response: ServerResponse }).response.setHeader('connection', 'close');
  });
}
