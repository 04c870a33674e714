import type { wallet as english } from '../en/wallet';

export const wallet: typeof english = {
  errors: {},
  title: 'Pochi',
  balance: 'Salio',
  emptyTitle: 'Bado hakuna miamala',
  emptyBody: 'Kila malipo yataonekana hapa mara mwanafunzi anapolipa.',
  refundTo: 'Marejesho kwa {{name}}',
  sources: { question: 'Swali la kulipia', call: 'Simu ya video', group: 'Kikundi' },
};
