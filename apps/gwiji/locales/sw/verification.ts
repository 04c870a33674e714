import type { verification as english } from '../en/verification';

export const verification: typeof english = {
  title: 'Uthibitisho',
  badge: 'Mtaalamu aliyethibitishwa',
  reviewerNote: 'Maelezo ya mkaguzi',
  locked: 'Maswali, simu na vikundi vitafunguka ukithibitishwa.',
  salesStopped: 'Maombi mapya yamesimama. Kazi ulizonazo na pochi vinaendelea.',
  statuses: {
    draft: {
      label: 'Rasimu',
      title: 'Kamilisha wasifu wako',
      body: 'Ulichojaza kimehifadhiwa kwenye simu hii.',
      action: 'Endelea na wasifu wangu',
    },
    submitted: {
      label: 'Umewasilishwa',
      title: 'Umewasilishwa kwa ukaguzi',
      body: 'Timu yetu inakagua sifa na utambulisho wako. Matokeo yataonekana hapa.',
      action: 'Tazama wasifu wangu',
    },
    inPerson: {
      label: 'Ukaguzi wa ana kwa ana',
      title: 'Ukaguzi wa ana kwa ana umepangwa',
      body: 'Kwa fani inayodhibitiwa, tunakutana nawe mara moja kabla hujaanza.',
      action: 'Tazama wasifu wangu',
    },
    verified: {
      label: 'Imethibitishwa',
      title: 'Umethibitishwa',
      body: 'Wanafunzi sasa wanaona beji yako na wanaweza kulipia msaada wako.',
      action: 'Nenda kwenye Kikasha',
    },
    rejected: {
      label: 'Haujaidhinishwa',
      title: 'Bado haujaidhinishwa',
      body: 'Soma maelezo, rekebisha wasifu wako kisha uuwasilishe tena.',
      action: 'Hariri na uwasilishe tena',
    },
  },
  timeline: {
    submit: 'Wasilisha wasifu wako',
    submitDetail: 'Hatua nne fupi',
    submitted: 'Wasifu umewasilishwa',
    review: 'Ukaguzi wa hati',
    reviewDetail: 'Sifa na utambulisho',
    reviewFailed: 'Marekebisho yanahitajika',
    inPerson: 'Ukaguzi wa ana kwa ana',
    inPersonDetail: 'Tutapanga tarehe na mahali',
    approvalDetail: 'Wanafunzi wanaweza kukupata',
  },
};
