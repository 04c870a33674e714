import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Mipangilio',
  sections: { rates: 'Bei na muda', app: 'Programu', account: 'Akaunti' },
  pause: 'Sitisha maombi mapya',
  pauseDetail: 'Kazi ulizonazo zinaendelea',
  ratesTitle: 'Bei zako',
  ratesBody: 'Bei mpya zinahusu maswali na simu mpya pekee.',
  language: 'Lugha',
  theme: 'Mandhari',
  themes: { dark: 'Giza', light: 'Mwanga' },
  accountMenu: 'Msaada na akaunti',
  support: {
    title: 'Wasiliana na msaada',
    body: 'Tunasaidia kuhusu uthibitisho, malipo na akaunti yako.',
    unavailable: 'Mawasiliano yetu hayapatikani. Kagua mtandao wako kisha ufungue tena.',
    call: 'Tupigie',
    email: 'Tutumie barua pepe',
  },
  signOut: {
    action: 'Toka',
    title: 'Utoke kwenye Gwiji?',
    body: 'Rasimu na nakala zitafutwa kwenye simu hii. Pochi yako na ujumbe uliotumwa viko salama.',
    confirm: 'Ndiyo, toka',
    unsentBody_one: 'Ujumbe {{count}} haujatumwa. Ukitoka sasa, utapotea.',
    unsentBody_other: 'Jumbe {{count}} hazijatumwa. Ukitoka sasa, zitapotea.',
    discard: 'Futa na utoke',
    wait: 'Subiri utumaji',
  },
};
