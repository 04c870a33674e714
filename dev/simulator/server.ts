import { once } from 'node:events';
import { join } from 'node:path';
import express, { type ErrorRequestHandler } from 'express';
import { z } from 'zod';
import { LOOPBACK_HOST, type Ports } from '../environment';
import { getListenHost } from '../stackAddresses';
import type { SimulatorContext } from './context';
import { createControlRouter } from './routes/control';
import { createMediaRouter } from './routes/media';
import { createPaymentRouter } from './routes/payments';
import { createPushRouter } from './routes/push';
import { createSmsRouter, createSmtpServer } from './routes/sentMessages';

const sendErrorResponse: ErrorRequestHandler = (error, _request, response, _next) => {
  response.status(400).json({
    message: error instanceof z.ZodError ? z.prettifyError(error) : error.message,
    errorCode: error.details?.errorCode ?? error.errorCode ?? error.code,
  });
};

/** Serves the control page and plays the payment service, the SMS and push routes, the SMTP server and the bucket. */
export async function startSimulator(context: SimulatorContext, ports: Ports): Promise<void> {
  const httpServer = express()
    .use('/payments', createPaymentRouter(context.gateway))
    .use('/sms', createSmsRouter(context.sentMessages))
    .use('/push', createPushRouter(context))
    .use('/media', createMediaRouter())
    .use('/control', createControlRouter(context))
    .use(express.static(join(import.meta.dirname, 'page')))
    .use(sendErrorResponse)
    .listen(ports.simulator, getListenHost());
  // Closing an idle connection races with a client that reuses it.
  httpServer.keepAliveTimeout = 0;

  const smtpServer = createSmtpServer(context.sentMessages).listen(ports.smtp, LOOPBACK_HOST);
  await Promise.all([once(httpServer, 'listening'), once(smtpServer, 'listening')]);
}
