import { useTranslation } from 'react-i18next';
import { useMembership } from '../../hooks/groups/useMembers';
import { BottomSheet, type SheetProps } from '../common/BottomSheet';
import { ErrorMessage } from '../common/ErrorMessage';
import { NextPageIndicator } from '../common/LoadPlaceholder';
import { ThemedText } from '../common/ThemedText';
import { RemoveMemberSheet } from './RemoveMemberSheet';

/** Removal that starts at a message. It loads the sender's membership, because two members can share a name. */
export function RemoveSenderSheet({ membershipId, onDismiss }: SheetProps & { membershipId: string }) {
  const { t } = useTranslation();
  const { document: membership, errorCode } = useMembership(membershipId);
  if (membership?.state === 'active') return <RemoveMemberSheet member={membership} onDismiss={onDismiss} />;

  return (
    <BottomSheet title={membership?.studentName ?? t('groups.remove.title')} onDismiss={onDismiss}>
      {membership ? (
        <ThemedText color="textSecondary">{t('errors.membershipNotActive')}</ThemedText>
      ) : (
        <ErrorMessage error={errorCode} />
      )}
      <NextPageIndicator isLoading={!membership && !errorCode} />
    </BottomSheet>
  );
}
