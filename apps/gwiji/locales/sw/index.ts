// This Swahili is model-written; no Tanzanian speaker has reviewed it.
import type { en } from '../en';
import { auth } from './auth';
import { availability } from './availability';
import { chat } from './chat';
import { common } from './common';
import { inbox } from './inbox';
import { media } from './media';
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
  inbox,
  media,
  payments,
  profile,
  settings,
  threads,
  verification,
  wallet,
  errors: {
    ...auth.errors,
    ...availability.errors,
    ...chat.errors,
    ...common.errors,
    ...media.errors,
    ...payments.errors,
    ...profile.errors,
    ...threads.errors,
  },
  refundReasons: {
    ...threads.refundReasons,
  },
};
