import type { earnings as english } from '../en/earnings';

export const earnings: typeof english = {
  title: 'Mapato',
  periods: { week: 'Siku 7', month: 'Siku 30', year: 'Miezi 12' },
  netEarnings: 'Mapato halisi',
  change: '{{change}} ukilinganisha na kipindi kilichopita ({{period}})',
  barLabel: '{{date}}: mapato halisi {{amount}}',
  barBreakdown: 'Jumla {{gross}} · Ada {{fee}}',
  previousBar: 'Kabla',
  nextBar: 'Baada',
  axisThousands: '{{value}}k',
  axisMillions: '{{value}}M',
  sources: { question: 'Maswali', call: 'Simu', group: 'Vikundi' },
  emptyTitle: 'Hakuna mapato kipindi hiki',
  emptyBody: 'Mapato ya maswali, simu na vikundi hujumlishwa hapa.',
};
