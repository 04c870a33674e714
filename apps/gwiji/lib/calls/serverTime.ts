/** Estimates the server's time from its answers and a monotonic clock. It never reads the device's date. */
export class ServerTimeEstimator {
  private offsetMs: number | null = null;

  /**
   * An answer is late by its time in transit, so the greatest offset is the most accurate, and the estimate
   * never runs backwards or ahead of the server.
   */
  addSample(serverTimeMs: number): void {
    this.offsetMs = Math.max(this.offsetMs ?? -Infinity, serverTimeMs - performance.now());
  }

  /** Returns null before the first sample. */
  getNow(): Date | null {
    return this.offsetMs === null ? null : new Date(this.offsetMs + performance.now());
  }
}
