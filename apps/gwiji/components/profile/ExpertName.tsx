import type { Expert } from '@gwiji/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ThemedIcon } from '../common/ThemedIcon';
import { ThemedText, type ThemedTextProps } from '../common/ThemedText';

/** The display name, with the badge while the expert is verified. */
export function ExpertName({ expert, ...textProps }: ThemedTextProps & { expert: Expert }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <ThemedText style={styles.name} {...textProps}>
        {expert.displayName}
      </ThemedText>
      {expert.status === 'verified' && (
        <ThemedIcon name="check-decagram" color="info" size={18} label={t('verification.badge')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 5 },
  name: { flexShrink: 1 },
});
