export class FakeClock {
  constructor(private now) {}

  getNow() {
    return this.now;
  }

  setNow(instant) {
    this.now = new Date(instant);
  }

  advanceTime(durationMs) {
    this.setNow(this.now.getTime() + durationMs);
  }
}
