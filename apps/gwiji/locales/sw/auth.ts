import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@gwiji/domain';
import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  audience: 'KWA WATAALAMU',
  headline: 'Shiriki ujuzi wako.',
  headlineAccent: 'Lipwa leo.',
  benefits: {
    questions: 'Jibu maswali yaliyolipiwa',
    calls: 'Pokea simu, ulipwe kwa dakika',
    withdrawals: 'Toa pesa kwenda simu wakati wowote',
  },
  phone: {
    tab: 'Simu',
    label: 'Namba ya simu',
    placeholder: '7XX XXX XXX',
    sentTo: 'Tumeutuma kwa SMS kwenda',
  },
  email: {
    tab: 'Barua pepe',
    label: 'Anwani ya barua pepe',
    placeholder: 'jina@example.com',
    sentTo: 'Tumeutuma kwa barua pepe kwenda',
  },
  sendCode: 'Tuma msimbo',
  legalNotice: 'Kwa kuendelea unakubali <terms>Masharti</terms> na <privacy>Sera ya Faragha</privacy>.',
  codeTitle: 'Weka msimbo wako',
  codeLabel: `Msimbo wa tarakimu ${SIGN_IN_CODE_LENGTH}`,
  codeHint: `Msimbo unatumika kwa dakika ${SIGN_IN_CODE_LIFETIME_MINUTES}.`,
  signIn: 'Ingia',
  resend: 'Tuma msimbo mpya',
  resendCountdown: 'Msimbo mpya baada ya sek {{seconds}}',
  errors: {
    contactRequired: 'Weka namba yako ya simu au barua pepe.',
    emailInvalid: 'Weka barua pepe kama jina@example.com.',
    phoneInvalid: 'Weka namba ya simu kama 0754 123 456.',
    phoneNotTanzanian: 'Ni namba za simu za Tanzania (+255) pekee zinazokubalika hapa.',
    codeInvalid: `Weka tarakimu ${SIGN_IN_CODE_LENGTH} za msimbo wako.`,
    codeIncorrect: 'Msimbo huo si sahihi. Majaribio yaliyobaki: {{remainingAttemptCount}}.',
    codeExpired: 'Msimbo huo umeisha muda. Omba mpya.',
    codeDeliveryFailed: 'Tumeshindwa kutuma msimbo. Jaribu tena.',
    contactLocked: 'Umekosea msimbo mara nyingi. Jaribu tena baada ya dakika {{retryAfterMinutes}}.',
    resendTooSoon: 'Subiri sekunde {{retryAfterSeconds}} kabla ya kuomba msimbo mpya.',
    sendLimitReached: 'Misimbo mingi mno imeombwa. Jaribu tena baada ya dakika {{retryAfterMinutes}}.',
  },
};
