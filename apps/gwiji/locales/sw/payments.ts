import type { payments as english } from '../en/payments';

export const payments: typeof english = {
  errors: {
    expertNotVerified: 'Hili linahitaji wasifu uliothibitishwa.',
    bookingsPaused: 'Maombi mapya yamesitishwa.',
    outsideAvailability: 'Muda huo uko nje ya muda wa kazi.',
    studentBlocked: 'Mwanafunzi huyu amezuiwa.',
    priceChanged: 'Bei imebadilika. Ikague kisha ujaribu tena.',
    requestIdReused: 'Ombi hili lilishatumwa na taarifa tofauti. Anza upya.',
  },
};
