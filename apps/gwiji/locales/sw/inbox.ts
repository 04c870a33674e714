import type { inbox as english } from '../en/inbox';

export const inbox: typeof english = {
  title: 'Kikasha',
  paid: {
    title: 'Yaliyolipiwa',
    emptyTitle: 'Bado hakuna maswali mapya',
    emptyBody: 'Mwanafunzi akilipia swali, litaonekana hapa na malipo yataingia kwenye pochi yako papo hapo.',
  },
  conversations: {
    title: 'Mazungumzo',
    emptyTitle: 'Bado hakuna mazungumzo',
    emptyBody: 'Bado hakuna swali hapa. Swali huhamia hapa ukishalijibu.',
  },
  history: {
    title: 'Historia',
    emptyTitle: 'Hakuna mazungumzo yaliyokamilika',
    emptyBody: 'Maswali yaliyojibiwa na yaliyorejeshewa pesa hubaki hapa uyasome.',
  },
  hoursLeft: 'Bado saa {{hours}}',
  minutesLeft: 'Bado dak {{minutes}}',
  unreadCount_one: 'Ujumbe {{count}} haujasomwa',
  unreadCount_other: 'Jumbe {{count}} hazijasomwa',
  openUntil: 'Wazi hadi {{time}}',
  bookingStatuses: {
    open: { label: 'Wazi', body: 'Wanafunzi wanaweza kukuuliza na kuweka miadi sasa.' },
    closed: { label: 'Imefungwa', body: 'Wanafunzi hawawezi kukutumia maswali mapya kwa sasa.' },
    paused: {
      label: 'Imesitishwa',
      body: 'Hutapata maswali, simu wala wanachama wapya hadi uondoe sitisho.',
    },
  },
};
