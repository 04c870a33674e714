import { parseSignInCode } from '@gwiji/domain';
import { Router } from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { createSignedJsonParser } from './signedJson';

/** An SMS, e-mail or push message that the functions sent. */
export interface SentMessage {
  to: string;
  text: string;
  sentAt: Date;
}

export function findLastCodeMessage(sentMessages: SentMessage[], address: string): SentMessage | undefined {
  return sentMessages.findLast(({ to, text }) => to === address && parseSignInCode(text).ok);
}

export function createSmsRouter(sentMessages: SentMessage[]): Router {
  return Router().post('/', createSignedJsonParser('SMS_SECRET'), ({ body }, response) => {
    sentMessages.push({ to: body.to, text: body.text, sentAt: new Date() });
    response.sendStatus(202);
  });
}

export function createSmtpServer(sentMessages: SentMessage[]): SMTPServer {
  return new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ text = '' }) => {
        for (const { address } of envelope.rcptTo)
          sentMessages.push({ to: address, text: text.trim(), sentAt: new Date() });
        callback();
      }, callback);
    },
  });
}
