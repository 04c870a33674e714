import { chatActions } from './chat';
import { expertActions } from './experts';
import { inspectionActions } from './inspection';
import { paymentActions } from './payments';
import { questionActions } from './questions';
import { reviewActions } from './reviews';
import { studentActions } from './students';

export const ACTIONS = {
  ...reviewActions,
  ...questionActions,
  ...chatActions,
  ...paymentActions,
  ...studentActions,
  ...expertActions,
  ...inspectionActions,
};
