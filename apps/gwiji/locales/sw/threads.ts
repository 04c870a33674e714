import { REPLY_WINDOW_HOURS } from '@gwiji/domain';
import type { threads as english } from '../en/threads';

export const threads: typeof english = {
  reply: 'Jibu',
  states: {
    awaitingReply: 'Linakusubiri',
    active: 'Yanaendelea',
    answered: 'Limejibiwa',
    declined: 'Marejesho yanasubiri',
    refunded: 'Pesa imerejeshwa',
  },
  payment: {
    paid: 'Amelipa <amount>{{gross}}</amount> · umepokea <amount>{{net}}</amount>',
    declined: '<amount>{{gross}}</amount> inarejeshwa kwa mwanafunzi',
    refunded: '<amount>{{gross}}</amount> imerejeshwa kwa mwanafunzi',
    deadline: 'Usipojibu itarejeshwa: {{deadline}}',
  },
  decline: {
    action: 'Kataa',
    title: 'Ukatae swali hili?',
    body: '{{name}} atarejeshewa {{gross}}, na {{net}} itatoka kwenye pochi yako.',
    reason: 'Sababu kwa mwanafunzi',
    reasons: { outsideField: 'Si fani yangu', noTime: 'Sina muda sasa', unclear: 'Swali halieleweki' },
    confirm: 'Kataa na urejeshe pesa',
  },
  close: {
    action: 'Funga',
    title: 'Ufunge mazungumzo haya?',
    bodies: {
      question: 'Unabaki na {{net}}. Wewe na {{name}} mtaweza kuyasoma, lakini hakuna atakayeweza kuandika.',
      conversation: 'Wewe na {{name}} mtaweza kuyasoma, lakini hakuna atakayeweza kuandika.',
    },
    confirm: 'Weka kuwa limejibiwa',
  },
  blockers: {
    queuedMessage: 'Subiri hadi ujumbe wako utumwe.',
    failedMessage: 'Kuna ujumbe ulioshindwa kutumwa. Utume tena au uufute kwanza.',
    draft: 'Una ujumbe ambao bado hujautuma. Utume au uufute kwanza.',
    offline: 'Unganisha mtandao ili kufanya hivi.',
  },
  outcomes: {
    answered: { title: 'Mazungumzo haya yamefungwa', body: 'Yanabaki kwenye historia yako.' },
    questionDeclined: { title: 'Ulikataa swali hili', body: 'Sababu yako: {{reason}}' },
    questionExpired: {
      title: 'Muda wa kujibu umeisha',
      body: `Swali lisilojibiwa hurejeshewa pesa baada ya saa ${REPLY_WINDOW_HOURS}.`,
    },
  },
  refundReasons: { questionDeclined: 'Swali limekataliwa', questionExpired: 'Halikujibiwa kwa wakati' },
  errors: {
    threadAlreadyReplied: 'Umeshajibu, hivyo swali hili haliwezi kukataliwa.',
    threadNotReplied: 'Jibu kabla ya kufunga mazungumzo haya.',
    threadFinished: 'Mazungumzo haya yameshaisha.',
    threadNotDeclinable: 'Ni swali lililolipiwa pekee linaloweza kukataliwa.',
  },
};
