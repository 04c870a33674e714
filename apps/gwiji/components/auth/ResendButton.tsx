import { getSecondsUntil, SECOND_MS } from '@gwiji/domain';
import { useTranslation } from 'react-i18next';
import type { AsyncAction } from '../../hooks/common/useAsyncAction';
import { useCurrentTime } from '../../hooks/common/useCurrentTime';
import { ThemedButton } from '../common/ThemedButton';

export function ResendButton({ allowedAt, resend }: { allowedAt: Date; resend: AsyncAction }) {
  const { t } = useTranslation();
  const remainingSeconds = getSecondsUntil(allowedAt, useCurrentTime(SECOND_MS));
  return (
    <ThemedButton
      variant="text"
      label={
        remainingSeconds > 0 ? t('auth.resendCountdown', { seconds: remainingSeconds }) : t('auth.resend')
      }
      isDisabled={remainingSeconds > 0}
      isLoading={resend.isRunning}
      onPress={resend.runAction}
    />
  );
}
