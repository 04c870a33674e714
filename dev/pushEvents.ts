import type { PushMessage } from '@gwiji/domain';

/** A remote message arrives (`message`), or the user taps it (`open`). */
export interface PushEvent {
  kind: 'message' | 'open';
  message: PushMessage;
}

/** The events that the simulator holds for each device until its fake PushService collects them. */
export class PushEventQueue {
  private readonly eventsByToken = new Map<string, PushEvent[]>();

  addEvent(token: string, event: PushEvent): void {
    this.eventsByToken.set(token, [...this.takeEvents(token), event]);
  }

  takeEvents(token: string): PushEvent[] {
    const events = this.eventsByToken.get(token) ?? [];
    this.eventsByToken.delete(token);
    return events;
  }
}
