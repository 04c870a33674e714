export const wallet = {
  errors: {},
  title: 'Wallet',
  balance: 'Balance',
  emptyTitle: 'No transactions yet',
  emptyBody: 'Each payment appears here as soon as a student pays.',
  refundTo: 'Refund to {{name}}',
  sources: { question: 'Paid question', call: 'Video call', group: 'Group' },
};
