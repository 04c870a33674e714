export const MESSAGE = {
  id: 'newQuestion_t1',
  expertId: 'expert',
  type: 'newQuestion',
  refId: 't1',
  title: 'New paid question',
  body: 'Neema paid.',
};

export const REMINDER = {
  dueAt: new Date('2027-01-05T16:00:00Z'),
  message: { ...MESSAGE, id: 'reminder_1', type: 'questionReminder' },
};
