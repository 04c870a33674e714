import { formatInteger, MAX_MESSAGE_LENGTH } from '@gwiji/domain';
import type { chat as english } from '../en/chat';

export const chat: typeof english = {
  send: 'Tuma',
  retry: 'Jaribu tena',
  noMessages: 'Bado hakuna ujumbe',
  ownPreview: 'Wewe: {{text}}',
  delivery: {
    queued: 'Unasubiri kutumwa',
    failed: 'Haujatumwa',
    sent: 'Imetumwa',
    delivered: 'Imewasilishwa',
    read: 'Imesomwa',
  },
  deleteUnsent: {
    title: 'Ufute ujumbe huu?',
    body: 'Haukutumwa, na hutaweza kuurudisha.',
    confirm: 'Futa ujumbe',
  },
  errors: {
    messageEmpty: 'Andika ujumbe kwanza.',
    messageTooLong: `Ujumbe unaweza kuwa na hadi herufi ${formatInteger(MAX_MESSAGE_LENGTH)}. Utume kwa sehemu.`,
    messageRefused: 'Haujatumwa: mazungumzo yaliisha kabla ujumbe haujafika.',
    localStorageFailed: 'Simu yako imeshindwa kuhifadhi. Futa baadhi ya vitu kisha ujaribu tena.',
  },
};
