import {
  formatInteger,
  formatTzs,
  GROUP_PRICE_TZS,
  MAX_GROUP_COUNT,
  MAX_GROUP_DESCRIPTION_LENGTH,
  MEMBER_CAP,
} from '@gwiji/domain';
import type { groups as english } from '../en/groups';

export const groups: typeof english = {
  title: 'Vikundi',
  refundReasons: {
    requestRejected: 'Ombi la kujiunga limekataliwa',
    requestExpired: 'Ombi la kujiunga halikujibiwa',
    groupArchived: 'Kikundi kimefungwa',
  },
  errors: {
    groupNameRequired: 'Kipe kikundi jina.',
    groupSubjectRequired: 'Andika somo unalofundisha hapa.',
    groupDescriptionRequired: 'Waeleze wanafunzi watakachopata.',
    groupDescriptionTooLong: `Tumia hadi herufi ${formatInteger(MAX_GROUP_DESCRIPTION_LENGTH)}.`,
    groupPriceOutOfRange: `Chagua bei kuanzia ${formatTzs(GROUP_PRICE_TZS.min)} hadi ${formatTzs(GROUP_PRICE_TZS.max)}.`,
    memberCapOutOfRange: `Chagua wanachama ${MEMBER_CAP.min} hadi ${MEMBER_CAP.max}.`,
    memberCapBelowOccupancy: 'Kikomo hakiwezi kuwa chini ya jumla ya wanachama na maombi ya kujiunga.',
    groupLimitReached: `Unaweza kuendesha hadi vikundi ${MAX_GROUP_COUNT}. Funga kimoja ili uunde kingine.`,
    groupArchived: 'Kikundi hiki kimefungwa.',
    groupFull: 'Kikundi hiki kimejaa.',
    membershipExists: 'Mwanafunzi huyu ameshajiunga au ameshaomba kujiunga.',
    membershipRevoked: 'Mwanachama aliyeondolewa hawezi kujiunga tena na kikundi hiki.',
    membershipNotActive: 'Mwanafunzi huyu si mwanachama tena.',
  },
};
