import { formatTzs, type LiveCall } from '@gwiji/domain';
import { useTranslation } from 'react-i18next';
import { useEndCall } from '../../hooks/calls/useCallActions';
import { useHangUpAmounts } from '../../hooks/calls/useHangUpAmounts';
import type { SheetProps } from '../common/BottomSheet';
import { ConfirmationSheet } from '../common/ConfirmationSheet';

interface EndCallSheetProps extends SheetProps {
  call: LiveCall;
  isReconnecting: boolean;
  onLeave(): void;
}

export function EndCallSheet({ call, isReconnecting, onLeave, onDismiss }: EndCallSheetProps) {
  const { t } = useTranslation();
  const ending = useEndCall(call.id);
  const { refundTzs, netTzs } = useHangUpAmounts(call);
  const sheetProps = {
    title: t('calls.end.title'),
    cancelLabel: t('calls.end.stay'),
    isDestructive: true,
    onDismiss,
  };

  if (isReconnecting) {
    return (
      <ConfirmationSheet
        {...sheetProps}
        body={t('calls.end.leaveBody')}
        confirmLabel={t('calls.end.leave')}
        onConfirm={onLeave}
      />
    );
  }
  return (
    <ConfirmationSheet
      {...sheetProps}
      body={t(refundTzs > 0 ? 'calls.end.refundBody' : 'calls.end.noRefundBody', {
        name: call.studentName,
        refund: formatTzs(refundTzs),
        net: formatTzs(netTzs),
      })}
      confirmLabel={t('calls.end.confirm')}
      isRunning={ending.isRunning}
      error={ending.error}
      onConfirm={ending.runAction}
    />
  );
}
