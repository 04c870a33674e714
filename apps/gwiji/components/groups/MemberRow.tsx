import { isRenewing, type AcceptedMembership, type RenewalState } from '@gwiji/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GAP, type ColorName } from '../../constants/theme';
import { useDateFormatter } from '../../hooks/common/useDateFormatter';
import { IconAction } from '../common/IconAction';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';
import { UserAvatar } from '../common/UserAvatar';

// No-break spaces keep a date on one line.
const DAY_PATTERN = 'D\u00A0MMM';
export const MEMBERSHIP_DATE_PATTERN = `${DAY_PATTERN}\u00A0YYYY`;

const RENEWAL_COLORS: Record<RenewalState, ColorName> = {
  scheduled: 'success',
  pending: 'accentText',
  failed: 'danger',
  cancelled: 'textSecondary',
  stopped: 'textSecondary',
};

interface MemberRowProps {
  member: AcceptedMembership;
  areRenewalsStopped: boolean;
  onOpen(member: AcceptedMembership): void;
  onRemove(member: AcceptedMembership): void;
}

export const MemberRow = memo(function MemberRow({
  member,
  areRenewalsStopped,
  onOpen,
  onRemove,
}: MemberRowProps) {
  const { t } = useTranslation();
  const { formatPattern } = useDateFormatter();
  // The server records `stopped` only on the renewal day.
  const renewalState = areRenewalsStopped && isRenewing(member) ? 'stopped' : member.renewalState;
  const datePattern = member.state === 'active' ? DAY_PATTERN : MEMBERSHIP_DATE_PATTERN;

  return (
    <View style={styles.row}>
      <Touchable onPress={() => onOpen(member)} style={styles.member}>
        <UserAvatar name={member.studentName} photoUrl={member.studentPhotoUrl} size={40} />
        <View style={styles.text}>
          <ThemedText variant="bodyStrong" numberOfLines={2}>
            {member.studentName}
          </ThemedText>
          <View style={styles.details}>
            <ThemedText variant="detail" color="textSecondary">
              {t('groups.members.paidUntil', {
                date: formatPattern(member.paidUntil, datePattern),
              })}
            </ThemedText>
            <ThemedText variant="detailStrong" color={RENEWAL_COLORS[renewalState]}>
              {t(`groups.members.renewalStates.${renewalState}`)}
            </ThemedText>
          </View>
        </View>
      </Touchable>
      {member.state === 'active' && (
        <IconAction
          icon="account-remove-outline"
          label={t('groups.remove.action', { name: member.studentName })}
          onPress={() => onRemove(member)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -GAP },
  member: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingVertical: 10 },
  text: { flex: 1, marginLeft: GAP },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
