import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  title: 'Arifa',
  allow: 'Ruhusu arifa',
  needsConnection: 'Unganisha mtandao ili uzibadilishe.',
  permissions: {
    granted: {
      label: 'Zimewashwa',
      title: 'Zimeruhusiwa kwenye simu hii',
      body: 'Arifa hazionyeshi alichoandika mwanafunzi.',
    },
    requestable: {
      label: 'Zimezimwa',
      title: 'Usikose kazi iliyolipiwa',
      body: 'Ruhusu Gwiji ikujulishe mwanafunzi akilipa au akipiga simu.',
    },
    blocked: {
      label: 'Zimezimwa',
      title: 'Zimezuiwa kwenye simu hii',
      body: 'Unaweza kukosa maswali na simu zilizolipiwa. Ruhusu arifa za Gwiji kwenye mipangilio ya simu.',
    },
  },
  sections: {
    paidWork: 'Maswali na simu',
    reminders: 'Vikumbusho',
    groups: 'Vikundi',
    account: 'Akaunti',
    phone: 'Simu hii',
  },
  preferences: {
    questions: { title: 'Maswali mapya', detail: 'Mwanafunzi akilipia swali' },
    threadMessages: { title: 'Ujumbe', detail: 'Mwanafunzi akikuandikia' },
    bookings: { title: 'Miadi ya simu', detail: 'Mwanafunzi akiweka miadi ya simu' },
    incomingCalls: { title: 'Simu zinazoingia', detail: 'Ukipigiwa au ukikosa simu' },
    callReminders: { title: 'Kabla ya simu', detail: 'Dakika {{first}} na {{second}} kabla haijaanza' },
    deadlineReminders: {
      title: 'Kabla ya marejesho',
      detail: 'Zikibaki saa {{first}} na {{second}} za kujibu swali au ombi la kujiunga',
    },
    contactFallback: {
      title: 'SMS au barua pepe',
      detail:
        'Swali jipya au miadi isipofika kwenye programu ndani ya dakika {{minutes}}. Hazizidi {{limit}} kwa siku.',
    },
    joinRequests: { title: 'Maombi ya kujiunga', detail: 'Mwanafunzi akilipia kikundi' },
    newMembers: { title: 'Wanachama wapya', detail: 'Mwanafunzi akiwa mwanachama' },
    groupMessages: { title: 'Ujumbe wa vikundi', detail: 'Isipokuwa vikundi ulivyonyamazisha' },
    withdrawals: { title: 'Utoaji wa pesa', detail: 'Ukikamilika au ukishindikana' },
    verification: { title: 'Uthibitisho', detail: 'Matokeo ya ukaguzi wa wasifu' },
  },
  sound: { title: 'Sauti na mtetemo', detail: 'Badilisha kwenye mipangilio ya simu' },
  exactAlarms: {
    title: 'Vikumbusho kwa wakati',
    detail: 'Ruhusu kengele za Gwiji ili vikumbusho visichelewe',
  },
  channels: {
    calls: 'Simu zinazoingia',
    paidWork: 'Kazi zilizolipiwa',
    messages: 'Ujumbe',
    groups: 'Vikundi',
    reminders: 'Vikumbusho',
    account: 'Pochi na akaunti',
  },
  reminders: {
    callReminder: {
      title: 'Simu ya video {{time}}',
      body: '{{studentName}} atakupigia. Acha Gwiji wazi ili upokee.',
    },
    questionReminder: {
      title: 'Jibu swali kabla ya {{time}}',
      body: 'Baada ya hapo, {{studentName}} atarejeshewa pesa.',
    },
    joinRequestReminder: {
      title: 'Jibu ombi la kujiunga kabla ya {{time}}',
      body: 'Baada ya hapo, {{studentName}} atarejeshewa pesa.',
    },
  },
};
