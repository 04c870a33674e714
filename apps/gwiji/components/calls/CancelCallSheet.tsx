import { formatTzs, type Call } from '@gwiji/domain';
import { useTranslation } from 'react-i18next';
import { useCancelCall } from '../../hooks/calls/useCallActions';
import type { SheetProps } from '../common/BottomSheet';
import { DestructiveActionSheet } from '../common/DestructiveActionSheet';

export function CancelCallSheet({ call, onDismiss }: SheetProps & { call: Call }) {
  const { t } = useTranslation();
  const cancelling = useCancelCall(call.id);
  return (
    <DestructiveActionSheet
      title={t('calls.cancel.title')}
      body={t('calls.cancel.body', {
        name: call.studentName,
        refund: formatTzs(call.grossTzs),
        net: formatTzs(call.netTzs),
      })}
      confirmLabel={t('calls.cancel.confirm')}
      cancelLabel={t('calls.cancel.keep')}
      action={cancelling}
      onDismiss={onDismiss}
    />
  );
}
