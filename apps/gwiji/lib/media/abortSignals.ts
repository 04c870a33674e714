/** Callables take no signal, so a cancelled transfer stops waiting for its URL through this. */
export function rejectOnAbort<T>(promise: Promise<T>, signal: AbortSignal): Promise<T> {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = () => reject(new Error('The signal was aborted.'));
    if (signal.aborted) rejectAsAborted();
    signal.addEventListener('abort', rejectAsAborted);
    promise.then(resolve, reject);
  });
}
