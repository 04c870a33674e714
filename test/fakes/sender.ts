/** An EmailSender or SmsSender that records its messages. */
export class FakeSender {
  messages = [];

  async send(message) {
    this.messages.push(message);
  }
}
