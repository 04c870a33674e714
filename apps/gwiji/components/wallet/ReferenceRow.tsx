import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { logFailure } from '../../lib/errors';
import { IconAction } from '../common/IconAction';
import { ThemedText } from '../common/ThemedText';

export function ReferenceRow({ reference }: { reference: string }) {
  const { t } = useTranslation();
  const [isCopied, setIsCopied] = useState(false);
  const label = t(isCopied ? 'wallet.receipt.referenceCopied' : 'wallet.receipt.reference');
  useAnnouncement(label, { skipsInitialText: true });
  const copyReference = () =>
    setStringAsync(reference).then(setIsCopied, logFailure('Copying the reference'));

  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <ThemedText aria-live="polite" color="textSecondary">
          {label}
        </ThemedText>
        <ThemedText variant="detail">{reference}</ThemedText>
      </View>
      <IconAction
        icon={isCopied ? 'check' : 'content-copy'}
        color={isCopied ? 'success' : 'textSecondary'}
        label={t('wallet.receipt.copyReference')}
        onPress={copyReference}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -GAP, paddingVertical: 8 },
  text: { flex: 1 },
});
