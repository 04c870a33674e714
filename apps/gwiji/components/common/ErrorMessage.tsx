import { isErrorCode, type DomainError } from '@gwiji/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';

/** A DomainError, or the error code that a schema issue carries as its message. */
export type DisplayedError = DomainError | string | null | undefined;

export function ErrorMessage({ error }: { error: DisplayedError }) {
  const { t } = useTranslation();
  if (!error) return null;

  const { errorCode, parameters } = typeof error === 'string' ? { errorCode: error, parameters: {} } : error;
  return (
    <View accessible role="alert" aria-live="polite" style={styles.row}>
      <View style={styles.icon}>
        <ThemedIcon name="alert-circle-outline" size={15} color="danger" />
      </View>
      <ThemedText variant="detail" color="danger" style={styles.text}>
        {t(`errors.${isErrorCode(errorCode) ? errorCode : 'invalidRequest'}`, { replace: parameters })}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 5 },
  icon: { paddingTop: 1 },
  text: { flexShrink: 1 },
});
