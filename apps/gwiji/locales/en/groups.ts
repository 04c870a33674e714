import {
  formatInteger,
  formatTzs,
  GROUP_PRICE_TZS,
  MAX_GROUP_COUNT,
  MAX_GROUP_DESCRIPTION_LENGTH,
  MEMBER_CAP,
} from '@gwiji/domain';

export const groups = {
  title: 'Groups',
  refundReasons: {
    requestRejected: 'Join request rejected',
    requestExpired: 'Join request not answered',
    groupArchived: 'Group archived',
  },
  errors: {
    groupNameRequired: 'Give the group a name.',
    groupSubjectRequired: 'Enter the subject that you teach here.',
    groupDescriptionRequired: 'Tell students what they get.',
    groupDescriptionTooLong: `Use up to ${formatInteger(MAX_GROUP_DESCRIPTION_LENGTH)} characters.`,
    groupPriceOutOfRange: `Choose a price from ${formatTzs(GROUP_PRICE_TZS.min)} to ${formatTzs(GROUP_PRICE_TZS.max)}.`,
    memberCapOutOfRange: `Choose from ${MEMBER_CAP.min} to ${MEMBER_CAP.max} members.`,
    memberCapBelowOccupancy: 'The limit cannot be lower than your members and join requests together.',
    groupLimitReached: `You can run up to ${MAX_GROUP_COUNT} groups. Archive one to create another.`,
    groupArchived: 'This group is archived.',
    groupFull: 'This group is full.',
    membershipExists: 'This student has already joined or asked to join.',
    membershipRevoked: 'A removed member cannot join this group again.',
    membershipNotActive: 'This student is no longer a member.',
  },
};
