import {
  formatTzs,
  JOIN_RESPONSE_WINDOW_HOURS,
  REPLY_WINDOW_HOURS,
  toEastAfricaTime,
  type Call,
  type Group,
  type Locale,
  type Membership,
  type Thread,
  type WithdrawalTxn,
} from '@gwiji/domain';

/** A lock screen shows these, so they hold no message content, reviewer's note or account number. */
export interface NotificationText {
  title: string;
  body: string;
  /** Holds nothing that a student wrote, not even a name, because it arrives as an SMS from Gwiji. */
  fallbackText?: string;
}

function formatCallTime({ scheduledAt }: Call): string {
  return toEastAfricaTime(scheduledAt).format('DD/MM/YYYY, HH:mm');
}

const en = {
  newQuestion: ({ studentName, priceTzs }: Thread) => ({
    title: 'New paid question',
    body: `${studentName} paid ${formatTzs(priceTzs)}. Reply within ${REPLY_WINDOW_HOURS} hours.`,
    fallbackText: `A student has paid you for a question. Open Gwiji and reply within ${REPLY_WINDOW_HOURS} hours, or it is refunded.`,
  }),
  threadMessage: ({ studentName }: Thread) => ({
    title: 'New message',
    body: `${studentName} sent you a message.`,
  }),
  newBooking: (call: Call) => ({
    title: 'New call booking',
    body: `${call.studentName} booked ${call.bookedMinutes} minutes for ${formatCallTime(call)}.`,
    fallbackText: `A student has booked a ${call.bookedMinutes}-minute video call for ${formatCallTime(call)} EAT. Have Gwiji open then to answer it.`,
  }),
  incomingCall: ({ studentName }: Call) => ({
    title: 'Incoming video call',
    body: `${studentName} is calling. Tap to answer.`,
  }),
  missedCall: ({ studentName }: Call) => ({
    title: 'Missed video call',
    body: `You missed the call from ${studentName}, so it is refunded.`,
  }),
  joinRequest: ({ studentName }: Membership, { name }: Group) => ({
    title: 'New join request',
    body: `${studentName} paid to join ${name}. Answer within ${JOIN_RESPONSE_WINDOW_HOURS} hours.`,
  }),
  newMember: ({ studentName }: Membership, { name }: Group) => ({
    title: 'New group member',
    body: `${studentName} joined ${name}.`,
  }),
  groupMessage: ({ name }: Group) => ({ title: name, body: 'There are new messages in your group.' }),
  withdrawalResult: {
    completed: ({ breakdown }: WithdrawalTxn) => ({
      title: 'Withdrawal completed',
      body: `${formatTzs(breakdown.netTzs)} has been sent to you.`,
    }),
    failed: ({ breakdown }: WithdrawalTxn) => ({
      title: 'Withdrawal failed',
      body: `${formatTzs(breakdown.grossTzs)} is back in your wallet.`,
    }),
  },
  verificationResult: {
    inPerson: { title: 'In-person check scheduled', body: 'Tap to see the date and place.' },
    verified: { title: 'You are verified', body: 'Students can now find you and pay for your help.' },
    rejected: { title: 'Your profile is not approved yet', body: 'Tap to read the note from the reviewer.' },
  },
};
export type NotificationTexts = typeof en;

const sw: NotificationTexts = {
  newQuestion: ({ studentName, priceTzs }) => ({
    title: 'Swali jipya lililolipiwa',
    body: `${studentName} amelipa ${formatTzs(priceTzs)}. Jibu ndani ya saa ${REPLY_WINDOW_HOURS}.`,
    fallbackText: `Mwanafunzi amelipia swali. Fungua Gwiji ujibu ndani ya saa ${REPLY_WINDOW_HOURS}, la sivyo atarejeshewa pesa.`,
  }),
  threadMessage: ({ studentName }) => ({ title: 'Ujumbe mpya', body: `${studentName} amekutumia ujumbe.` }),
  newBooking: (call) => ({
    title: 'Miadi mpya ya simu',
    body: `${call.studentName} ameweka miadi ya dakika ${call.bookedMinutes} tarehe ${formatCallTime(call)}.`,
    fallbackText: `Mwanafunzi ameweka miadi ya simu ya video ya dakika ${call.bookedMinutes} tarehe ${formatCallTime(call)} EAT. Fungua Gwiji wakati huo ili uipokee.`,
  }),
  incomingCall: ({ studentName }) => ({
    title: 'Simu ya video inaingia',
    body: `${studentName} anapiga. Gusa ili upokee.`,
  }),
  missedCall: ({ studentName }) => ({
    title: 'Simu ya video haikupokelewa',
    body: `Hukupokea simu ya ${studentName}, kwa hiyo anarejeshewa pesa.`,
  }),
  joinRequest: ({ studentName }, { name }) => ({
    title: 'Ombi jipya la kujiunga',
    body: `${studentName} amelipa ili ajiunge na ${name}. Jibu ndani ya saa ${JOIN_RESPONSE_WINDOW_HOURS}.`,
  }),
  newMember: ({ studentName }, { name }) => ({
    title: 'Mwanachama mpya',
    body: `${studentName} amejiunga na ${name}.`,
  }),
  groupMessage: ({ name }) => ({ title: name, body: 'Kuna ujumbe mpya kwenye kikundi chako.' }),
  withdrawalResult: {
    completed: ({ breakdown }) => ({
      title: 'Utoaji wa pesa umekamilika',
      body: `Umetumiwa ${formatTzs(breakdown.netTzs)}.`,
    }),
    failed: ({ breakdown }) => ({
      title: 'Utoaji wa pesa umeshindikana',
      body: `${formatTzs(breakdown.grossTzs)} zimerudi kwenye pochi yako.`,
    }),
  },
  verificationResult: {
    inPerson: { title: 'Ukaguzi wa ana kwa ana umepangwa', body: 'Gusa uone tarehe na mahali.' },
    verified: { title: 'Umethibitishwa', body: 'Sasa wanafunzi wanaweza kukupata na kulipia msaada wako.' },
    rejected: { title: 'Wasifu wako bado haujakubaliwa', body: 'Gusa usome maelezo ya mkaguzi.' },
  },
};

export const NOTIFICATION_TEXTS: Record<Locale, NotificationTexts> = { en, sw };
