import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/app/useRuntime';
import type { AsyncAction } from '../../hooks/common/useAsyncAction';
import { ErrorMessage } from './ErrorMessage';
import { ThemedButton } from './ThemedButton';
import { ThemedText } from './ThemedText';

interface OnlineActionButtonProps {
  label: string;
  onPress(): unknown;
  action: Pick<AsyncAction, 'isRunning' | 'error'>;
  isDisabled?: boolean;
}

/** The submit button of a request to the server, with its progress, its error and its offline state. */
export function OnlineActionButton({ label, onPress, action, isDisabled }: OnlineActionButtonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <>
      {isOnline ? (
        <ErrorMessage error={action.error} />
      ) : (
        <ThemedText variant="detail" color="textSecondary" align="center">
          {t('common.needsConnection')}
        </ThemedText>
      )}
      <ThemedButton
        label={label}
        onPress={onPress}
        isLoading={action.isRunning}
        isDisabled={isDisabled || !isOnline}
      />
    </>
  );
}
