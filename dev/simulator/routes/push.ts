import cors from 'cors';
import { Router } from 'express';
import type { PushRequest } from '../../../functions/src/services/pushSender';
import type { SimulatorContext } from '../context';
import { createSignedJsonParser } from './signedJson';

/** Plays the platform's push route. The app's fake PushService collects the events of its token. */
export function createPushRouter({ pushEvents, sentMessages }: SimulatorContext): Router {
  return Router()
    .post('/', createSignedJsonParser('PUSH_SECRET'), (request, response) => {
      const { token, message }: PushRequest = request.body;
      pushEvents.addEvent(token, { kind: 'message', message });
      sentMessages.push({ to: 'Push', text: `${message.title}: ${message.body}`, sentAt: new Date() });
      response.sendStatus(202);
    })
    .post('/events/:token', cors(), ({ params }, response) => {
      response.json(pushEvents.takeEvents(params.token));
    });
}
