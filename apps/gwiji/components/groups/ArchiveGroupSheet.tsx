import type { Group } from '@gwiji/domain';
import { useTranslation } from 'react-i18next';
import { useArchiveGroup } from '../../hooks/groups/useGroupActions';
import { useJoinRequests } from '../../hooks/groups/useJoinRequests';
import { formatRefundTotals } from '../../lib/groups/refundTotals';
import type { SheetProps } from '../common/BottomSheet';
import { DestructiveActionSheet } from '../common/DestructiveActionSheet';
import { TintedBanner } from '../common/TintedBanner';

function RefundNotice({ group: { id, requestCount } }: { group: Group }) {
  const { t } = useTranslation();
  const requests = useJoinRequests(id).list.items;
  return (
    <TintedBanner
      icon="arrow-u-left-top"
      color="accentText"
      title={t('groups.requestCount', { count: requestCount })}
    >
      {requests?.length === requestCount
        ? t('groups.archive.refundTotals', formatRefundTotals(requests))
        : t('groups.archive.refunds')}
    </TintedBanner>
  );
}

export function ArchiveGroupSheet({ group, onDismiss }: SheetProps & { group: Group }) {
  const { t } = useTranslation();
  const archiving = useArchiveGroup(group.id);
  return (
    <DestructiveActionSheet
      title={t('groups.archive.title')}
      body={t('groups.archive.body')}
      confirmLabel={t('groups.archive.action')}
      action={archiving}
      onDismiss={onDismiss}
    >
      {group.requestCount > 0 && <RefundNotice group={group} />}
    </DestructiveActionSheet>
  );
}
