import { formatTzs, sumCallPayments, type OpenExtension } from '@gwiji/domain';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/app/useRuntime';
import { useExtensionResponse } from '../../hooks/calls/useCallActions';
import { getFirstName } from '../../lib/chat/names';
import { ErrorMessage } from '../common/ErrorMessage';
import { ThemedButton } from '../common/ThemedButton';
import { ThemedText } from '../common/ThemedText';
import { ButtonRow } from './ButtonRow';
import { CallCard } from './CallCard';

export function ExtensionCard({ extension, studentName }: { extension: OpenExtension; studentName: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { id: extensionId, minutes, payment } = extension;
  const accepting = useExtensionResponse({ extensionId, decision: 'accepted' });
  const declining = useExtensionResponse({ extensionId, decision: 'declined' });

  return (
    <CallCard
      icon="timer-plus-outline"
      color="accentText"
      title={t('calls.extension.title', { name: getFirstName(studentName), count: minutes })}
      body={
        payment ? (
          <ThemedText variant="detail" color="success">
            {t('calls.incoming.paid', { net: formatTzs(sumCallPayments([payment]).netTzs) })}
          </ThemedText>
        ) : (
          t('calls.extension.awaitingPayment')
        )
      }
    >
      <ErrorMessage error={accepting.error ?? declining.error} />
      <ButtonRow>
        <ThemedButton
          variant="secondary"
          label={t('calls.extension.decline')}
          isDisabled={!isOnline || accepting.isRunning}
          isLoading={declining.isRunning}
          onPress={declining.runAction}
        />
        <ThemedButton
          label={t('calls.extension.accept', { minutes })}
          isDisabled={!isOnline || !payment || declining.isRunning}
          isLoading={accepting.isRunning}
          onPress={accepting.runAction}
        />
      </ButtonRow>
    </CallCard>
  );
}
