import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { GlobalOptions } from 'firebase-functions/options';
import type { EmailSender } from './emailSender';
import type { MediaStore } from './mediaStore';
import type { PaymentsGateway } from './paymentsGateway';
import type { PushSender } from './pushSender';
import type { GetSetting, SecretName } from './settings';
import type { SmsSender } from './smsSender';

export interface Clock {
  getNow(): Date;
}

export const systemClock: Clock = { getNow: () => new Date() };

/** Everything outside the process that handlers use. Each entry point builds one. */
export interface ServerServices {
  firestore: Firestore;
  auth: Auth;
  clock: Clock;
  paymentsGateway: PaymentsGateway;
  emailSender: EmailSender;
  smsSender: SmsSender;
  pushSender: PushSender;
  mediaStore: MediaStore;
  getSetting: GetSetting;
  /** Returns the deployment options of a function that reads `secretNames`. */
  getFunctionOptions(secretNames?: SecretName[]): Pick<GlobalOptions, 'region' | 'secrets'>;
}
