import type { Role } from '@gwiji/domain';
import { Mutex } from 'async-mutex';
import type { ServerServices } from '../../functions/src/services/serverServices';
import { FakePaymentsGateway } from '../../test/fakes/paymentsGateway';
import { createDevServices } from '../functions/devServices';
import { PushEventQueue } from '../pushEvents';
import type { SentMessage } from './routes/sentMessages';
import { signInClient, type SimulatedClient } from './simulatedClient';

export interface SimulatorContext {
  /** Admin access, for set-up that no client can do and for moving stored timestamps. */
  services: ServerServices;
  gateway: FakePaymentsGateway;
  sentMessages: SentMessage[];
  pushEvents: PushEventQueue;
  /** Held by each deadline run, and by a seed while its backdated records would otherwise expire. */
  deadlineMutex: Mutex;
  /** Returns a signed-in client, to which the security rules and role checks apply. */
  getClient(uid: string, role: Role): Promise<SimulatedClient>;
}

export function createSimulatorContext(): SimulatorContext {
  const services = createDevServices();
  const clients = new Map<string, Promise<SimulatedClient>>();

  return {
    services,
    gateway: new FakePaymentsGateway(),
    sentMessages: [],
    pushEvents: new PushEventQueue(),
    deadlineMutex: new Mutex(),
    getClient(uid, role) {
      const client = clients.get(uid) ?? services.auth.createCustomToken(uid, { role }).then(signInClient);
      clients.set(uid, client);
      return client;
    },
  };
}
