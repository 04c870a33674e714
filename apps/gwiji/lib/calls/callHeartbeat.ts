import { HEARTBEAT_INTERVAL_MS, isCallFinished, MAX_HEARTBEAT_GAP_MS, type CallStatus } from '@gwiji/domain';
import { createStore } from 'zustand/vanilla';
import { ServerTimeEstimator } from './serverTime';

const TICK_INTERVAL_MS = 250;

export interface HeartbeatState {
  /** Null until the server has answered. */
  serverNow: Date | null;
  /** Server time of the latest answer. */
  acknowledgedAt: Date | null;
  /** `timedOut`: the server has not answered for the longest allowed gap, so it has ended the call. */
  phase: 'running' | 'finished' | 'timedOut';
}

/** Reports to the server during a ringing or live call, and keeps the server time from its answers. */
export class CallHeartbeat {
  readonly store = createStore<HeartbeatState>(() => ({
    serverNow: null,
    acknowledgedAt: null,
    phase: 'running',
  }));
  private readonly serverTime = new ServerTimeEstimator();
  private isMediaConnected = false;
  private lastAnswerMonotonicMs = performance.now();

  constructor(private readonly recordHeartbeat: (isMediaConnected: boolean) => Promise<CallStatus>) {}

  /** Returns a function that stops the heartbeats. */
  startSending(): () => void {
    this.sendNow();
    const heartbeatTimer = setInterval(() => this.sendNow(), HEARTBEAT_INTERVAL_MS);
    const tickTimer = setInterval(() => this.handleTick(), TICK_INTERVAL_MS);
    return () => {
      clearInterval(heartbeatTimer);
      clearInterval(tickTimer);
    };
  }

  sendNow(): void {
    this.recordHeartbeat(this.isMediaConnected).then(
      (status) => this.applyStatus(status),
      // The next heartbeat is the retry, and the age of `acknowledgedAt` shows the failure.
      () => undefined,
    );
  }

  /** A call that ends before media is reported is refunded, so a connection is reported at once. */
  setMediaConnected(isMediaConnected: boolean): void {
    this.isMediaConnected = isMediaConnected;
    if (isMediaConnected) this.sendNow();
  }

  /** Takes the answer of any call function. */
  applyStatus(status: CallStatus): void {
    this.serverTime.addSample(status.serverTimeMs);
    this.lastAnswerMonotonicMs = performance.now();
    const serverNow = this.serverTime.getNow();
    this.store.setState({ serverNow, acknowledgedAt: serverNow });
    if (isCallFinished(status)) this.store.setState({ phase: 'finished' });
  }

  private handleTick(): void {
    this.store.setState({ serverNow: this.serverTime.getNow() });
    if (performance.now() - this.lastAnswerMonotonicMs > MAX_HEARTBEAT_GAP_MS) {
      this.store.setState({ phase: 'timedOut' });
    }
  }
}
