// This Swahili is model-written; no Tanzanian speaker has reviewed it.
import type { en } from '../en';
import { accounts } from './accounts';
import { auth } from './auth';
import { availability } from './availability';
import { calls } from './calls';
import { chat } from './chat';
import { common } from './common';
import { earnings } from './earnings';
import { groups } from './groups';
import { inbox } from './inbox';
import { media } from './media';
import { notifications } from './notifications';
import { payments } from './payments';
import { profile } from './profile';
import { settings } from './settings';
import { threads } from './threads';
import { verification } from './verification';
import { wallet } from './wallet';

export const sw: typeof en = {
  auth,
  availability,
  chat,
  common,
  earnings,
  inbox,
  media,
  payments,
  profile,
  settings,
  threads,
  verification,
  accounts,
  calls,
  groups,
  notifications,
  wallet,
  errors: {
    ...auth.errors,
    ...availability.errors,
    ...chat.errors,
    ...common.errors,
    ...media.errors,
    ...payments.errors,
    ...profile.errors,
    ...accounts.errors,
    ...calls.errors,
    ...groups.errors,
    ...wallet.errors,
    ...threads.errors,
  },
  refundReasons: {
    ...calls.refundReasons,
    ...groups.refundReasons,
    ...threads.refundReasons,
  },
};
