import type { ExpertStatus } from '@gwiji/domain';
import type { ColorName } from '../../constants/theme';
import type { IconName } from '../common/ThemedIcon';

export const STATUS_APPEARANCE: Record<ExpertStatus, { icon: IconName; color: ColorName }> = {
  draft: { icon: 'account-edit-outline', color: 'accentText' },
  submitted: { icon: 'file-search-outline', color: 'accentText' },
  inPerson: { icon: 'calendar-account', color: 'info' },
  verified: { icon: 'check-decagram', color: 'info' },
  rejected: { icon: 'file-alert-outline', color: 'danger' },
};
