import { accountActions } from './accounts';
import { callActions } from './calls';
import { chatActions } from './chat';
import { expertActions } from './experts';
import { groupActions } from './groups';
import { inspectionActions } from './inspection';
import { notificationActions } from './notifications';
import { paymentActions } from './payments';
import { questionActions } from './questions';
import { reviewActions } from './reviews';
import { studentActions } from './students';
import { walletActions } from './wallet';

export const ACTIONS = {
  ...reviewActions,
  ...questionActions,
  ...chatActions,
  ...callActions,
  ...groupActions,
  ...paymentActions,
  ...accountActions,
  ...notificationActions,
  ...walletActions,
  ...studentActions,
  ...expertActions,
  ...inspectionActions,
};
