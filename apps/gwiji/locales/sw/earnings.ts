import type { earnings as english } from '../en/earnings';

export const earnings: typeof english = {
  title: 'Mapato',
  periods: { week: 'Siku 7', month: 'Siku 30', year: 'Miezi 12' },
  netEarnings: 'Mapato halisi',
  comparisons: {
    week: 'kuliko siku 7 za awali',
    month: 'kuliko siku 30 za awali',
    year: 'kuliko miezi 12 ya awali',
  },
  barLabel: '{{date}}: mapato halisi {{amount}}',
  barBreakdown: 'Jumla\u00A0{{gross}} · Ada\u00A0{{fee}}',
  axisThousands: '{{value}}k',
  axisMillions: '{{value}}M',
  sources: { question: 'Maswali', call: 'Simu', group: 'Vikundi' },
  emptyTitle: 'Hakuna mapato kipindi hiki',
  emptyBody: 'Mapato ya maswali, simu na vikundi hujumlishwa hapa.',
};
