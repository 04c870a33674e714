export const inbox = {
  title: 'Inbox',
  paid: {
    title: 'Paid threads',
    emptyTitle: 'No new questions yet',
    emptyBody:
      'When a student pays for a question, it appears here and the money reaches your wallet at once.',
  },
  conversations: {
    title: 'Conversations',
    emptyTitle: 'No conversations yet',
    emptyBody: 'No questions have arrived here yet. A question moves here when you reply to it.',
  },
  history: {
    title: 'History',
    emptyTitle: 'No finished threads',
    emptyBody: 'Answered and refunded questions stay here for you to read.',
  },
  hoursLeft: '{{hours}} h left to reply',
  minutesLeft: '{{minutes}} min left to reply',
  unreadCount_one: '{{count}} unread message',
  unreadCount_other: '{{count}} unread messages',
  openUntil: 'Open until {{time}}',
  bookingStatuses: {
    open: { label: 'Open', body: 'Students can ask you and book you now.' },
    closed: { label: 'Closed', body: 'Students cannot send you new questions right now.' },
    paused: {
      label: 'Paused',
      body: 'You get no new questions, calls or members until you turn the pause off.',
    },
  },
};
