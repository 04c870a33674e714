export const earnings = {
  title: 'Earnings',
  periods: { week: '7 days', month: '30 days', year: '12 months' },
  netEarnings: 'Net earnings',
  comparisons: {
    week: 'from the 7 days before',
    month: 'from the 30 days before',
    year: 'from the 12 months before',
  },
  barLabel: '{{date}}: {{amount}} net',
  barBreakdown: 'Gross\u00A0{{gross}} · Fee\u00A0{{fee}}',
  axisThousands: '{{value}}k',
  axisMillions: '{{value}}M',
  sources: { question: 'Questions', call: 'Calls', group: 'Groups' },
  emptyTitle: 'No earnings in this period',
  emptyBody: 'Paid questions, calls and groups add up here.',
};
