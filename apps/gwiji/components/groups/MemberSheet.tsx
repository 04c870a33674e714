import { formatTzs, type AcceptedMembership } from '@gwiji/domain';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../hooks/common/useDateFormatter';
import { StudentSafetyRows } from '../accounts/StudentSafetyRows';
import { BottomSheet, type SheetProps } from '../common/BottomSheet';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/SurfaceCard';
import { ThemedText } from '../common/ThemedText';
import { MEMBERSHIP_DATE_PATTERN } from './MemberRow';

export function MemberSheet({ member, onDismiss }: SheetProps & { member: AcceptedMembership }) {
  const { t } = useTranslation();
  const { formatPattern } = useDateFormatter();
  const facts = [
    { label: t('groups.member.joined'), value: formatPattern(member.acceptedAt, MEMBERSHIP_DATE_PATTERN) },
    { label: t('groups.member.paidUntil'), value: formatPattern(member.paidUntil, MEMBERSHIP_DATE_PATTERN) },
    { label: t('groups.form.price'), value: formatTzs(member.priceTzs) },
  ];

  return (
    <BottomSheet title={member.studentName} onDismiss={onDismiss}>
      <RowGroup>
        {facts.map(({ label, value }) => (
          <ListRow
            key={label}
            title={label}
            titleVariant="body"
            titleColor="textSecondary"
            trailing={<ThemedText variant="bodyStrong">{value}</ThemedText>}
          />
        ))}
      </RowGroup>
      <StudentSafetyRows student={member} source="groups" sourceId={member.groupId} onDismiss={onDismiss} />
    </BottomSheet>
  );
}
