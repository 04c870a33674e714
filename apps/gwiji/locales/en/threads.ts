import { REPLY_WINDOW_HOURS } from '@gwiji/domain';

export const threads = {
  reply: 'Reply',
  states: {
    awaitingReply: 'Waiting for you',
    active: 'In progress',
    answered: 'Answered',
    declined: 'Refund on its way',
    refunded: 'Refunded',
  },
  payment: {
    paid: 'Paid <amount>{{gross}}</amount> · you received <amount>{{net}}</amount>',
    declined: '<amount>{{gross}}</amount> is on its way back to the student',
    refunded: '<amount>{{gross}}</amount> was refunded to the student',
    deadline: 'Refunded if unanswered: {{deadline}}',
  },
  decline: {
    action: 'Decline',
    title: 'Decline this question?',
    body: '{{name}} gets {{gross}} back, and {{net}} leaves your wallet.',
    reason: 'Reason for the student',
    reasons: { outsideField: 'Outside my field', noTime: 'No time now', unclear: 'The question is unclear' },
    confirm: 'Decline and refund',
  },
  close: {
    action: 'Close',
    title: 'Close this thread?',
    bodies: {
      question: 'You keep {{net}}. You and {{name}} can still read the thread, but nobody can write in it.',
      conversation: 'You and {{name}} can still read the thread, but nobody can write in it.',
    },
    confirm: 'Mark as answered',
  },
  blockers: {
    queuedMessage: 'Wait until your message has been sent.',
    failedMessage: 'A message was not sent. Retry or delete it first.',
    draft: 'You have a message that is not sent yet. Send or clear it first.',
    offline: 'Connect to the internet to do this.',
  },
  outcomes: {
    answered: { title: 'This thread is closed', body: 'It stays in your history.' },
    questionDeclined: { title: 'You declined this question', body: 'Your reason: {{reason}}' },
    questionExpired: {
      title: 'The time to reply ran out',
      body: `A question with no reply is refunded after ${REPLY_WINDOW_HOURS} hours.`,
    },
  },
  refundReasons: { questionDeclined: 'Question declined', questionExpired: 'No reply in time' },
  errors: {
    threadAlreadyReplied: 'You have replied, so this question cannot be declined.',
    threadNotReplied: 'Reply before you close this thread.',
    threadFinished: 'This thread has already ended.',
    threadNotDeclinable: 'Only a paid question can be declined.',
  },
};
