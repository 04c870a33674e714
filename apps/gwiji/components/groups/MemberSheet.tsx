import type { AcceptedMembership } from '@gwiji/domain';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../hooks/common/useDateFormatter';
import { StudentSafetyRows } from '../accounts/StudentSafetyRows';
import { BottomSheet, type SheetProps } from '../common/BottomSheet';
import { RowGroup } from '../common/SurfaceCard';
import { AmountRow, ValueRow } from '../wallet/ValueRow';
import { MEMBERSHIP_DATE_PATTERN } from './MemberRow';

export function MemberSheet({ member, onDismiss }: SheetProps & { member: AcceptedMembership }) {
  const { t } = useTranslation();
  const { formatPattern } = useDateFormatter();
  const formatDate = (date: Date) => formatPattern(date, MEMBERSHIP_DATE_PATTERN);

  return (
    <BottomSheet title={member.studentName} onDismiss={onDismiss}>
      <RowGroup>
        <ValueRow label={t('groups.member.joined')} value={formatDate(member.acceptedAt)} />
        <ValueRow label={t('groups.member.paidUntil')} value={formatDate(member.paidUntil)} />
        <AmountRow label={t('groups.form.price')} amountTzs={member.priceTzs} />
      </RowGroup>
      <StudentSafetyRows student={member} source="groups" sourceId={member.groupId} onDismiss={onDismiss} />
    </BottomSheet>
  );
}
