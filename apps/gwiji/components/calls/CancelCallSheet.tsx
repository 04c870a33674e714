import { formatTzs, type Call } from '@gwiji/domain';
import { useTranslation } from 'react-i18next';
import { useCancelCall } from '../../hooks/calls/useCallActions';
import type { SheetProps } from '../common/BottomSheet';
import { ConfirmationSheet } from '../common/ConfirmationSheet';

export function CancelCallSheet({ call, onDismiss }: SheetProps & { call: Call }) {
  const { t } = useTranslation();
  const cancelling = useCancelCall(call.id);
  return (
    <ConfirmationSheet
      title={t('calls.cancel.title')}
      body={t('calls.cancel.body', {
        name: call.studentName,
        refund: formatTzs(call.grossTzs),
        net: formatTzs(call.netTzs),
      })}
      confirmLabel={t('calls.cancel.confirm')}
      cancelLabel={t('calls.cancel.keep')}
      isDestructive
      isRunning={cancelling.isRunning}
      error={cancelling.error}
      requiresConnection
      onConfirm={async () => (await cancelling.runAction()) && onDismiss()}
      onDismiss={onDismiss}
    />
  );
}
