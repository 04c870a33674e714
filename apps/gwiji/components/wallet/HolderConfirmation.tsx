import type { SavePayoutMethodResponse } from '@gwiji/domain';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePayoutMethodActions } from '../../hooks/wallet/usePayoutMethods';
import { formatDestination } from '../../lib/wallet/descriptions';
import { ErrorMessage } from '../common/ErrorMessage';
import { ScrollContent } from '../common/ScrollContent';
import { StateMessage } from '../common/StateMessage';
import { SurfaceCard } from '../common/SurfaceCard';
import { ThemedButton } from '../common/ThemedButton';
import { ThemedText } from '../common/ThemedText';

interface HolderConfirmationProps {
  method: SavePayoutMethodResponse;
  onConfirm(): void;
  /** Called after the rejected method was deleted. */
  onRejected(): void;
}

export function HolderConfirmation({ method, onConfirm, onRejected }: HolderConfirmationProps) {
  const { t } = useTranslation();
  const { deleting } = usePayoutMethodActions(method.payoutMethodId, onRejected);
  const navigation = useNavigation();
  const isConfirmedRef = useRef(false);

  // Back rejects the holder. After a failed deletion it leaves the screen, which would otherwise trap an offline expert.
  usePreventRemove(true, ({ data }) => {
    if (isConfirmedRef.current || deleting.error) navigation.dispatch(data.action);
    else void deleting.runAction();
  });

  function confirmHolder(): void {
    isConfirmedRef.current = true;
    onConfirm();
  }

  return (
    <ScrollContent
      footer={
        <>
          <ErrorMessage error={deleting.error} />
          <ThemedButton
            label={t('wallet.methods.confirm')}
            isDisabled={deleting.isRunning}
            onPress={confirmHolder}
          />
          <ThemedButton
            variant="secondary"
            label={t('wallet.methods.reject')}
            isLoading={deleting.isRunning}
            onPress={deleting.runAction}
          />
        </>
      }
    >
      <View>
        <StateMessage
          icon="account-check-outline"
          title={t('wallet.methods.confirmTitle')}
          body={t('wallet.methods.confirmBody')}
        />
      </View>
      <SurfaceCard style={styles.holderCard}>
        <ThemedText variant="title" align="center">
          {method.holderName}
        </ThemedText>
        <ThemedText color="textSecondary" align="center">
          {formatDestination(method, t)}
        </ThemedText>
      </SurfaceCard>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ holderCard: { gap: 4, paddingVertical: 24 } });
