import { formatTzs, type AcceptedMembership } from '@gwiji/domain';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../hooks/common/useDateFormatter';
import { useRemoveMember } from '../../hooks/groups/useGroupActions';
import type { SheetProps } from '../common/BottomSheet';
import { DestructiveActionSheet } from '../common/DestructiveActionSheet';
import { TintedBanner } from '../common/TintedBanner';
import { MEMBERSHIP_DATE_PATTERN } from './MemberRow';

export function RemoveMemberSheet({ member, onDismiss }: SheetProps & { member: AcceptedMembership }) {
  const { t } = useTranslation();
  const { formatPattern } = useDateFormatter();
  const removal = useRemoveMember(member.id);

  return (
    <DestructiveActionSheet
      title={t('groups.remove.title')}
      body={t('groups.remove.body', { name: member.studentName })}
      confirmLabel={t('groups.remove.confirm')}
      action={removal}
      onDismiss={onDismiss}
    >
      <TintedBanner icon="cash-off" color="accentText" title={t('groups.remove.noRefund')}>
        {t('groups.remove.payment', {
          price: formatTzs(member.priceTzs),
          date: formatPattern(member.paidUntil, MEMBERSHIP_DATE_PATTERN),
        })}
      </TintedBanner>
    </DestructiveActionSheet>
  );
}
