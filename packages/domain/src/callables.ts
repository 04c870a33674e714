import type { AccountCallables } from './accounts';
import type { AuthCallables } from './auth';
import type { CallCallables } from './calls';
import type { EmptyRequest } from './common';
import type { GroupCallables } from './groups';
import type { MediaCallables } from './media';
import type { ProfileCallables } from './profiles';
import type { ThreadCallables } from './threads';
import type { WalletCallables } from './wallet';

export interface DeadlineCallables {
  getServerTime: { request: EmptyRequest; response: { serverTimeMs: number } };
}

/** Request and response types of every callable function, by function name. */
export type Callables = AuthCallables &
  MediaCallables &
  ProfileCallables &
  AccountCallables &
  CallCallables &
  DeadlineCallables &
  GroupCallables &
  WalletCallables &
  ThreadCallables;

export type CallableName = keyof Callables;
export type CallableRequest<Name extends CallableName> = Callables[Name]['request'];
export type CallableResponse<Name extends CallableName> = Callables[Name]['response'];
