import type { ErrorCode, RefundReason } from '@gwiji/domain';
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

export const en = {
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
  } satisfies Record<ErrorCode, string>,
  refundReasons: {
    ...threads.refundReasons,
  } satisfies Record<RefundReason, string>,
};
