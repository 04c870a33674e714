export const notifications = {
  title: 'Notifications',
  allow: 'Allow notifications',
  needsConnection: 'Connect to the internet to change these.',
  permissions: {
    granted: { label: 'On', title: 'Allowed on this phone', body: 'Message text is never shown.' },
    requestable: {
      label: 'Off',
      title: 'Do not miss paid work',
      body: 'Let Gwiji tell you when a student pays or calls.',
    },
    blocked: {
      label: 'Off',
      title: 'Blocked on this phone',
      body: 'You may miss paid questions and calls. Allow notifications for Gwiji in your phone’s settings.',
    },
  },
  sections: {
    paidWork: 'Questions and calls',
    reminders: 'Reminders',
    groups: 'Groups',
    account: 'Account',
    phone: 'This phone',
  },
  preferences: {
    questions: { title: 'New questions', detail: 'A student pays for a question' },
    threadMessages: { title: 'Messages', detail: 'A student writes in a thread' },
    bookings: { title: 'Call bookings', detail: 'A student books a video call' },
    incomingCalls: { title: 'Incoming calls', detail: 'A student calls, or you miss a call' },
    callReminders: { title: 'Before a call', detail: '{{first}} and {{second}} minutes before it starts' },
    deadlineReminders: {
      title: 'Before a refund',
      detail: '{{first}} and {{second}} hours before an unanswered question or join request is refunded',
    },
    contactFallback: {
      title: 'SMS or e-mail backup',
      detail:
        'When a new question or booking has not reached the app in {{minutes}} minutes. At most {{limit}} a day.',
    },
    joinRequests: { title: 'Join requests', detail: 'A student pays to join a group' },
    newMembers: { title: 'New members', detail: 'A student becomes a member' },
    groupMessages: { title: 'Group messages', detail: 'Except in groups that you mute' },
    withdrawals: { title: 'Withdrawals', detail: 'A withdrawal completes or fails' },
    verification: { title: 'Verification', detail: 'The result of a profile review' },
  },
  sound: { title: 'Sound and vibration', detail: 'Change them in your phone’s settings' },
  exactAlarms: { title: 'On-time reminders', detail: 'Allow alarms for Gwiji, or reminders can be late' },
  channels: {
    calls: 'Incoming calls',
    paidWork: 'Paid work',
    messages: 'Messages',
    groups: 'Groups',
    reminders: 'Reminders',
    account: 'Wallet and account',
  },
  reminders: {
    callReminder: {
      title: 'Video call at {{time}}',
      body: '{{studentName}} will call you. Keep Gwiji open to answer.',
    },
    questionReminder: {
      title: 'Reply before {{time}}',
      body: 'After that, the question from {{studentName}} is refunded.',
    },
    joinRequestReminder: {
      title: 'Answer before {{time}}',
      body: 'After that, the join request from {{studentName}} is refunded.',
    },
  },
};
