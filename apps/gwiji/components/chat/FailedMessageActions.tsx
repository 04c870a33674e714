import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFailedMessageActions } from '../../hooks/chat/useFailedMessageActions';
import type { OutboxEntry } from '../../lib/outbox/outboxEntries';
import { ChipGroup, ChoiceChip } from '../common/ChoiceChip';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { ErrorMessage } from '../common/ErrorMessage';

export function FailedMessageActions({
  entry,
  hasChatEnded,
}: {
  entry: OutboxEntry;
  hasChatEnded?: boolean;
}) {
  const { t } = useTranslation();
  const { retry, deletion } = useFailedMessageActions(entry);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  return (
    <View style={styles.container}>
      <ErrorMessage error={hasChatEnded ? 'messageRefused' : (retry.error ?? entry.errorCode)} />
      <ChipGroup>
        <ChoiceChip
          icon="trash-can-outline"
          label={t('common.delete')}
          onPress={() => setIsConfirmingDeletion(true)}
        />
        {!hasChatEnded && <ChoiceChip icon="refresh" label={t('chat.retry')} onPress={retry.runAction} />}
      </ChipGroup>
      {isConfirmingDeletion && (
        <ConfirmationSheet
          title={t('chat.deleteUnsent.title')}
          body={t('chat.deleteUnsent.body')}
          confirmLabel={t('chat.deleteUnsent.confirm')}
          isDestructive
          error={deletion.error}
          onConfirm={deletion.runAction}
          onDismiss={() => setIsConfirmingDeletion(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '82%', alignSelf: 'flex-end', alignItems: 'flex-end', marginTop: 4 },
});
